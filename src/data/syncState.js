import { getOwnCircle } from "./circles.js";
import { dequeueAllBut, enqueueSnapshot, enqueueUnsynced } from "./outbox.js";
import { closeSession, getActiveSession, leaveSession, returnToOwnBooth } from "./shareSessions.js";

/** `linked` says that the server may hold sales or reservations of the own circle. */
export async function getSyncState(tx) {
  const { epoch, linkedCircleId } = await tx.get("SELECT * FROM sync_state");
  return { epoch, linked: linkedCircleId !== null };
}

/** From now on, sync looks for the own circle's sales and reservations on the server. */
export async function linkCircle(tx) {
  await tx.run("UPDATE sync_state SET linkedCircleId = (SELECT id FROM circles WHERE own)");
  await enqueueSnapshot(tx);
}

export const getCursor = async (tx, feed) =>
  (await tx.get("SELECT position FROM sync_cursors WHERE feed = ?", [feed]))?.position ?? 0;

export const setCursor = (tx, feed, position) =>
  tx.run("INSERT OR REPLACE INTO sync_cursors VALUES (?, ?)", [feed, position]);

/**
 * The last step of a restore's transaction. Sync starts over from the restored records: it pulls every sale and
 * reservation again before it publishes stock, and finds the owner's session on the server if there is one.
 */
export async function resetSync(tx) {
  const { id } = await getOwnCircle(tx);
  await ((await getActiveSession(tx))?.role === "member" ? leaveSession(tx) : closeSession(tx));
  await returnToOwnBooth(tx);
  await dequeueAllBut(tx, "leave");
  await enqueueUnsynced(tx);
  await tx.run("DELETE FROM sync_cursors");
  const { known } = await tx.get(
    `SELECT EXISTS (SELECT 1 FROM sync_state WHERE linkedCircleId = ?)
       OR EXISTS (SELECT 1 FROM reservation_settings WHERE published OR pageSlug IS NOT NULL)
       OR EXISTS (SELECT 1 FROM sales WHERE circleId = ? AND synced) AS known`,
    [id, id],
  );
  await tx.run("UPDATE sync_state SET epoch = epoch + 1, linkedCircleId = NULL");
  if (known) await linkCircle(tx);
}
