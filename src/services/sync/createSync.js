import { createStore } from "zustand/vanilla";
import { AppError } from "../../../core/errors.js";
import { getOwnCircle } from "../../data/circles.js";
import { getActiveSession, updateTotals } from "../../data/shareSessions.js";
import { getSyncState } from "../../data/syncState.js";
import { pullReservations, pushPages } from "./reservations.js";
import { pullSales, pushSales } from "./sales.js";
import { createSession, joinSession, pullSession, pushLeaves, removeMember } from "./sessions.js";
import { pushSnapshot } from "./snapshot.js";

/** What a round can fetch. Every round sends the whole outbox. */
const EVERYTHING = ["session", "sales", "reservations"];

const ORIGIN = { origin: "sync" };

/** The database for one piece of work, which fails after a restore: replies to older requests no longer apply. */
function withinEpoch(db, epoch) {
  const guarded = (task) => async (tx) => {
    if ((await getSyncState(tx)).epoch !== epoch) throw new AppError("syncInterrupted");
    return task(tx);
  };
  return { ...db, read: (task) => db.read(guarded(task)), write: (task) => db.write(guarded(task), ORIGIN) };
}

/**
 * One device's dealings with the server, one piece at a time. The database is never held across a request.
 * `status` is a store of `{error, rounds}`, where `error` says why the last round stopped, or is null.
 */
export function createSync({ db, http, onNotice = () => {} }) {
  const status = createStore(() => ({ error: null, rounds: 0 }));
  let queue = Promise.resolve();
  let nextRound = null;
  let wanted = new Set();
  let pulledEpoch = null;

  function inTurn(work) {
    const result = queue.then(async () => {
      const state = await db.read(async (tx) => ({
        ...(await getSyncState(tx)),
        circleId: (await getOwnCircle(tx))?.id,
      }));
      return work({ ...state, db: withinEpoch(db, state.epoch), http, onNotice });
    });
    queue = result.catch(() => {});
    return result;
  }

  async function round(link, asked) {
    const parts = link.linked && pulledEpoch !== link.epoch ? new Set(EVERYTHING) : asked;
    await pushSales(link);
    await pushLeaves(link);
    if (parts.has("session") && (link.linked || (await link.db.read(getActiveSession)))) await pullSession(link);
    if (!link.linked) return;

    // Closing a page waits for nothing. Stock is published only after a full pull, and a page opens only on that stock.
    await pushPages(link, { published: false });
    if (parts.has("sales")) await pullSales(link);
    if (parts.has("reservations")) await pullReservations(link);
    pulledEpoch = link.epoch;
    await pushSnapshot(link);
    await pushPages(link, { published: true });
  }

  /** Sends the outbox and fetches `parts`. Calls made while a round waits share it. Gives its error, or null. */
  function run(parts = EVERYTHING) {
    for (const part of parts) wanted.add(part);
    nextRound ??= queue.then(async () => {
      const asked = wanted;
      [wanted, nextRound] = [new Set(), null];
      const error = await inTurn((link) => round(link, asked)).then(
        () => null,
        (failure) => failure,
      );
      if (error) for (const part of asked) wanted.add(part);
      if (error?.code === "circle_elsewhere") pulledEpoch = null;
      status.setState(({ rounds }) => ({ error, rounds: rounds + 1 }));
      return error;
    });
    return nextRound;
  }

  return {
    status,
    run,
    createSession: () => inTurn(createSession),
    joinSession: (form) => inTurn((link) => joinSession(link, form)),
    removeMember: (id) => inTurn((link) => removeMember(link, id)),

    /** Acts on a message from the socket of `session`. */
    async hear(session, { type, member, totals }) {
      if (member && member.id !== session.id) onNotice(type, member);
      if (type === "totals") await db.write((tx) => updateTotals(tx, session.remoteId, totals), ORIGIN);
      const byRole = session.role === "owner" ? { totals: ["sales"], items: null } : { totals: null };
      const parts = type in byRole ? byRole[type] : EVERYTHING;
      if (parts) await run(parts);
    },
  };
}
