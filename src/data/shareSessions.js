import { getOwnCircle } from "./circles.js";
import { getActiveEvent, getEvent, listEvents, setActiveEvent } from "./events.js";
import { enqueue } from "./outbox.js";

const toSession = (row) =>
  row && { ...row, active: Boolean(row.active), members: JSON.parse(row.members), totals: JSON.parse(row.totals) };

export const getActiveSession = async (tx) => toSession(await tx.get("SELECT * FROM share_sessions WHERE active"));

export const getSession = async (tx, id) => toSession(await tx.get("SELECT * FROM share_sessions WHERE id = ?", [id]));

/** Stores a session as the active one, remembering the event to go back to. */
export async function openSession(tx, { id, remoteId, role, event, passphrase, members, totals }) {
  const home = await getActiveEvent(tx);
  await tx.run("INSERT OR REPLACE INTO share_sessions VALUES (?, ?, ?, ?, ?, ?, NULL, 1, ?, ?, ?)", [
    ...[id, remoteId, role, event.id, passphrase, tx.now(), home.id],
    ...[members, totals].map((value) => JSON.stringify(value)),
  ]);
}

export const updateSession = (tx, { id, passphrase, members }) =>
  tx.run(
    `UPDATE share_sessions SET (passphrase, members) = (heard.phrase, heard.list)
     FROM (SELECT ? AS phrase, ? AS list) AS heard
     WHERE id = ? AND (passphrase, members) IS NOT (heard.phrase, heard.list)`,
    [passphrase, JSON.stringify(members), id],
  );

/** Totals arrive by socket and by request, in any order, so only a higher version is kept. */
export const updateTotals = (tx, remoteId, totals) =>
  tx.run("UPDATE share_sessions SET totals = ? WHERE active AND remoteId = ? AND totals ->> 'version' < ?", [
    JSON.stringify(totals),
    remoteId,
    totals.version,
  ]);

/** Points the Register back at this device's own circle, if it is selling for another. */
export async function returnToOwnBooth(tx, homeEventId = null) {
  const { id: circleId } = await getOwnCircle(tx);
  if ((await getActiveEvent(tx))?.circleId === circleId) return;
  const home = await getEvent(tx, homeEventId);
  await setActiveEvent(tx, (home?.circleId === circleId ? home : (await listEvents(tx, circleId))[0]).id);
}

/** Ends the active session on this device alone, and returns it. Unsent sales stay queued. */
export async function closeSession(tx) {
  const session = await getActiveSession(tx);
  if (!session) return null;
  await tx.run("UPDATE share_sessions SET active = 0, passphrase = NULL, leftAt = ? WHERE active", [tx.now()]);
  await returnToOwnBooth(tx, session.homeEventId);
  return session;
}

/** Leaves at once, signal or not, and tells the server when it can. An owner's leaving ends the session for all. */
export async function leaveSession(tx) {
  const session = await closeSession(tx);
  if (session) await enqueue(tx, "leave", [session.id]);
}
