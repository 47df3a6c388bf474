import { enqueue, enqueueSnapshot } from "./outbox.js";

const HEARD = `(SELECT value ->> 'id' AS id, value ->> 'status' AS status FROM json_each(?)) AS heard`;

/** What open reservations hold across a circle's events, as `{itemId, qty}`. A set appears as itself. */
export const reservedLines = (tx, circleId) =>
  tx.all(
    `SELECT itemId, sum(qty) AS qty
     FROM events
     JOIN reservations ON reservations.eventId = events.id AND status = 'open'
     JOIN reservation_lines ON reservationId = reservations.id
     WHERE circleId = ? GROUP BY itemId`,
    [circleId],
  );

/** An event's reservations by number, each with its `{itemId, qty}` lines. */
export async function listReservations(tx, eventId) {
  const rows = await tx.all(
    `SELECT *, (
       SELECT json_group_array(json_object('itemId', itemId, 'qty', qty))
       FROM reservation_lines WHERE reservationId = id
     ) AS lines
     FROM reservations WHERE eventId = ? ORDER BY receptionNo`,
    [eventId],
  );
  return rows.map((row) => ({ ...row, lines: JSON.parse(row.lines) }));
}

export const eventsWithOpenReservations = async (tx) =>
  (await tx.all("SELECT DISTINCT eventId FROM reservations WHERE status = 'open'")).map(({ eventId }) => eventId);

export const listStatuses = (tx, ids) =>
  tx.all("SELECT id, status FROM reservations WHERE id IN (SELECT value FROM json_each(?))", [JSON.stringify(ids)]);

/** Cancels those of the reservations that are still open. */
export const cancelReservations = (tx, ids) =>
  tx.run(
    "UPDATE reservations SET status = 'cancelled' WHERE status = 'open' AND id IN (SELECT value FROM json_each(?))",
    [JSON.stringify(ids)],
  );

/**
 * Stores reservations as the server has them. This device decides pickups and cancellations, so the server's status
 * counts only for one that is open here, as after restoring an older backup. Any other difference is sent back.
 */
export async function mergeReservations(tx, eventId, reservations) {
  const json = JSON.stringify(reservations);
  await tx.run(
    `INSERT INTO reservations (id, eventId, receptionNo, nickname, status, createdAt)
     SELECT value ->> 'id', ?, value ->> 'receptionNo', value ->> 'nickname', value ->> 'status', value ->> 'createdAt'
     FROM json_each(?) WHERE true ON CONFLICT DO NOTHING`,
    [eventId, json],
  );
  await tx.run(
    `INSERT INTO reservation_lines (reservationId, itemId, qty)
     SELECT entry.value ->> 'id', line.value ->> 'itemId', line.value ->> 'qty'
     FROM json_each(?) AS entry, json_each(entry.value, '$.lines') AS line WHERE true ON CONFLICT DO NOTHING`,
    [json],
  );
  // A voided pickup that the server has yet to hear of stays open.
  await tx.run(
    `UPDATE reservations SET status = heard.status FROM ${HEARD}
     WHERE reservations.id = heard.id AND reservations.status = 'open' AND heard.status <> 'open'
       AND (heard.status = 'cancelled' OR NOT EXISTS (SELECT 1 FROM outbox WHERE kind = 'reservation' AND key = heard.id))`,
    [json],
  );
  await tx.run(
    `UPDATE reservations SET status = 'picked' FROM ${HEARD}
     WHERE reservations.id = heard.id AND reservations.status <> 'picked'
       AND EXISTS (SELECT 1 FROM sales WHERE reservationId = heard.id AND NOT voided)`,
    [json],
  );
  const differing = await tx.all(
    `SELECT id FROM ${HEARD} JOIN reservations USING (id) WHERE reservations.status <> heard.status`,
    [json],
  );
  if (differing.length === 0) return;
  await enqueue(
    tx,
    "reservation",
    differing.map(({ id }) => id),
  );
  await enqueueSnapshot(tx);
}
