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
