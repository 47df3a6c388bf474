/** An event's float and count, with its live cash sales on this device (`here`) and on others (`elsewhere`). */
export async function loadCashBox(tx, event, deviceId) {
  const box = await tx.get("SELECT * FROM cash_boxes WHERE eventId = ?", [event.id]);
  const sales = await tx.get(
    `SELECT total(total) FILTER (WHERE deviceId = ?) AS here, total(total) FILTER (WHERE deviceId <> ?) AS elsewhere
     FROM daily_totals WHERE circleId = ? AND eventId = ? AND method = 'cash'`,
    [deviceId, deviceId, event.circleId, event.id],
  );
  return { openingFloat: 0, countedAt: null, ...box, counts: JSON.parse(box?.counts ?? "{}"), ...sales };
}

/** Stores the float and the counts. With no denomination counted, the box is still open. */
export const saveCashBox = (tx, eventId, { openingFloat, counts }) =>
  tx.run("INSERT OR REPLACE INTO cash_boxes (eventId, openingFloat, counts, countedAt) VALUES (?, ?, ?, ?)", [
    eventId,
    openingFloat,
    JSON.stringify(counts),
    Object.keys(counts).length > 0 ? tx.now() : null,
  ]);
