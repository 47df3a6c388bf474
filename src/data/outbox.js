// Triggers add most rows, in the transaction of the change itself: see migrations/001/sync.js.

/** The tables whose changes can alter the outbox, for listeners. */
export const OUTBOX_TABLES = ["outbox", "sales", "items", "circles", "events", "reservations"];

export const enqueue = (tx, kind, keys) =>
  tx.run("INSERT INTO outbox (kind, key) SELECT ?, value FROM json_each(?)", [kind, JSON.stringify(keys)]);

export const enqueueSnapshot = (tx) => enqueue(tx, "snapshot", [""]);

/** Queues a row again with a version above the server's, which an earlier phone may have set. */
export const enqueueAbove = (tx, { kind, key }, version) =>
  tx.run(
    "INSERT INTO outbox (seq, kind, key) SELECT max(?, seq) + 1, ?, ? FROM sqlite_sequence WHERE name = 'outbox'",
    [version, kind, key],
  );

/** Queues the sales that the server lacks: those of an event, or with no event given, all made as a helper. */
export const enqueueUnsynced = (tx, eventId = null) =>
  tx.run(
    `INSERT INTO outbox (kind, key) SELECT 'sale', id FROM sales
     WHERE NOT synced AND ${eventId ? "eventId = ?" : "circleId IN (SELECT id FROM circles WHERE NOT own)"} ORDER BY seq`,
    eventId ? [eventId] : [],
  );

/** Rows waiting to be sent, oldest first. */
export const waiting = (tx, kind, limit = -1) =>
  tx.all("SELECT seq, kind, key FROM outbox WHERE +kind = ? AND NOT refused ORDER BY seq LIMIT ?", [kind, limit]);

export const hasWaiting = async (tx) => Boolean(await tx.get("SELECT 1 FROM outbox WHERE NOT refused"));

export const isQueued = async (tx, kind, key) =>
  Boolean(await tx.get("SELECT 1 FROM outbox WHERE kind = ? AND key = ?", [kind, key]));

const seqsOf = (rows) => JSON.stringify(rows.map(({ seq }) => seq));

/** Removes rows that the server has taken. One that a newer change replaced stays queued. */
export const acknowledge = (tx, rows) =>
  tx.run("DELETE FROM outbox WHERE seq IN (SELECT value FROM json_each(?))", [seqsOf(rows)]);

/** Sets rows aside until they are queued again. */
export const markRefused = (tx, rows) =>
  tx.run("UPDATE outbox SET refused = 1 WHERE seq IN (SELECT value FROM json_each(?))", [seqsOf(rows)]);

export const dequeue = (tx, kind, keys) =>
  tx.run("DELETE FROM outbox WHERE kind = ? AND key IN (SELECT value FROM json_each(?))", [kind, JSON.stringify(keys)]);

export const dequeueAllBut = (tx, kind) => tx.run("DELETE FROM outbox WHERE kind <> ?", [kind]);

/** The sales, and voids, that are meant for the server and have not reached it. Refused ones count. */
export const unsentSaleIds = async (tx) =>
  new Set((await tx.all("SELECT key FROM outbox WHERE kind = 'sale'")).map(({ key }) => key));

export const countUnsentSales = async (tx) =>
  (await tx.get("SELECT count(*) AS count FROM outbox WHERE kind = 'sale'")).count;

export const countRefusedSales = async (tx) =>
  (await tx.get("SELECT count(*) AS count FROM outbox WHERE kind = 'sale' AND refused")).count;
