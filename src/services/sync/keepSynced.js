import { OUTBOX_TABLES } from "../../data/outbox.js";
import { getActiveSession } from "../../data/shareSessions.js";
import { getSyncState } from "../../data/syncState.js";
import { eventsOnShow } from "./snapshot.js";

const WATCHED = [...OUTBOX_TABLES, "share_sessions", "sync_state"];

const DELAYS = {
  /** Lets the Register finish drawing, and gathers a burst of changes into one round. */
  afterChange: 300,
  firstRetry: 2_000,
  longestRetry: 30_000,
  /** While sharing or published. A crowded hall is connected but dead, so a quiet socket proves nothing. */
  live: 60_000,
  /** Afterwards, when only a helper's late upload can still arrive. */
  idle: 180_000,
};

const readActivity = async (tx) => ({
  ...(await getSyncState(tx)),
  session: await getActiveSession(tx),
  onShow: (await eventsOnShow(tx)).size > 0,
});

/**
 * Runs rounds after local changes, after failures and on a jittered timer, and keeps a socket open during a session.
 * `listen(onMessage)` opens one and gives a function that closes it. Gives a function that stops everything.
 */
export function keepSynced({ db, sync, listen, onError }) {
  let flush = null;
  let poll = null;
  let failures = 0;
  let socket = null;
  let stopped = false;

  function follow(session) {
    if (socket?.id === session?.id) return;
    socket?.close();
    socket = session && { id: session.id, close: listen((message) => sync.hear(session, message).catch(onError)) };
  }

  function delayOf({ linked, session, onShow }, error) {
    const movedAway = error?.code === "circle_elsewhere";
    failures = error && !movedAway ? failures + 1 : 0;
    if (failures > 0) return Math.min(DELAYS.firstRetry * 2 ** (failures - 1), DELAYS.longestRetry);
    if (session || (onShow && !movedAway)) return DELAYS.live;
    return linked ? DELAYS.idle : null;
  }

  // A pending poll is only ever brought forward, or a steady run of sales would put it off for good.
  function pollWithin(delay) {
    const at = Date.now() + delay * (0.5 + Math.random() / 2);
    if (poll?.at <= at) return;
    clearTimeout(poll?.timer);
    const timer = setTimeout(() => {
      poll = null;
      sync.run();
    }, at - Date.now());
    poll = { at, timer };
  }

  async function afterRound({ error }) {
    const activity = await db.read(readActivity);
    if (stopped) return;
    follow(activity.session);
    const delay = delayOf(activity, error);
    if (delay !== null) pollWithin(delay);
  }

  function afterChange({ tables }) {
    if (!WATCHED.some((table) => tables.has(table))) return;
    flush ??= setTimeout(() => {
      flush = null;
      sync.run([]);
    }, DELAYS.afterChange);
  }

  const subscriptions = [db.subscribe(afterChange), sync.status.subscribe((state) => afterRound(state).catch(onError))];
  sync.run();

  return function stop() {
    stopped = true;
    subscriptions.forEach((unsubscribe) => unsubscribe());
    [flush, poll?.timer].forEach(clearTimeout);
    follow(null);
  };
}
