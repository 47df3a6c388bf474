import { AppError } from "../../../core/errors.js";
import { getActiveEvent, getEvent, setActiveEvent } from "../../data/events.js";
import { acknowledge, enqueue, enqueueUnsynced, isQueued, waiting } from "../../data/outbox.js";
import {
  closeSession,
  getActiveSession,
  getSession,
  leaveSession,
  openSession,
  updateSession,
  updateTotals,
} from "../../data/shareSessions.js";
import { linkCircle } from "../../data/syncState.js";
import { applyCatalog } from "./catalog.js";
import { pullReservations } from "./reservations.js";
import { keepEvent, pullSales } from "./sales.js";
import { pushSnapshot } from "./snapshot.js";

export async function pushLeaves({ db, http }) {
  for (const row of await db.read((tx) => waiting(tx, "leave"))) {
    const at = await db.read(async (tx) => (await getSession(tx, row.key))?.leftAt ?? tx.now());
    await http.post("/sessions/leave", { id: row.key, at });
    await db.write((tx) => acknowledge(tx, [row]));
  }
}

async function enter(tx, view) {
  const { event, role } = view;
  await (role === "owner" ? linkCircle(tx) : applyCatalog(tx, view));
  await keepEvent(tx, event);
  if ((await getEvent(tx, event.id)).circleId !== event.circleId) throw new AppError("own_session");
  await openSession(tx, view);
  if (role === "member") await setActiveEvent(tx, event.id);
  await enqueueUnsynced(tx, event.id);
}

/** Makes this device's session match the server's `view`. True if that ended the session that it was in. */
async function applyView(tx, view, { joining }) {
  const local = await getActiveSession(tx);
  if (local && local.id === view?.id) {
    await updateSession(tx, view);
    await updateTotals(tx, view.remoteId, view.totals);
    if (view.catalog) await applyCatalog(tx, view);
    return false;
  }
  if (local) await (local.role === "member" ? leaveSession(tx) : closeSession(tx));
  if (view && !(await isQueued(tx, "leave", view.id))) {
    // A join that seemed to fail must not switch the Register to another circle later, behind the seller's back.
    await (view.role === "owner" || joining ? enter(tx, view) : enqueue(tx, "leave", [view.id]));
  }
  return Boolean(local);
}

async function apply({ db, onNotice }, view, { joining = false } = {}) {
  if (await db.write((tx) => applyView(tx, view, { joining }))) onNotice("ended");
}

export const pullSession = async (link) => apply(link, (await link.http.get("/sessions/current")).data.session);

/** Clears away whatever an earlier attempt with a lost reply left on the server. */
async function settle(link) {
  await pullSession(link);
  await pushLeaves(link);
}

/** Shares the active event. The passphrase appears only once the server has the items that a helper will need. */
export async function createSession(link) {
  const { db, http } = link;
  await settle(link);
  const { session } = (await http.post("/sessions", { id: db.newId(), event: await db.read(getActiveEvent) })).data;
  await db.write(linkCircle);
  await pullSales(link);
  await pullReservations(link);
  await pushSnapshot(link, { forced: true });
  await apply(link, session);
}

export async function joinSession(link, { passphrase, name }) {
  const { db, http, circleId } = link;
  await settle(link);
  const { session } = (await http.post("/sessions/join", { id: db.newId(), passphrase, name, circleId })).data;
  if (!session) throw new AppError("session_not_found");
  await apply(link, session, { joining: true });
}

export const removeMember = async (link, id) =>
  apply(link, (await link.http.delete(`/sessions/members/${id}`)).data.session);
