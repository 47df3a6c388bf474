const SUMS = ["count", "items", "total", "cash"];

/** `version` rises with every change, so that a device can tell which of two answers is newer. */
const NO_TOTALS = { version: 0, count: 0, items: 0, total: 0, cash: 0 };

/** Adds each `{sale, sign, change}` to its event's totals, which therefore cost the same however many sales exist. */
export function addToTotals(trx, entries) {
  const rows = new Map();
  for (const { sale, sign, change } of entries) {
    const key = sale.circleId + sale.eventId;
    const row = rows.get(key) ?? { circle_id: sale.circleId, event_id: sale.eventId, ...NO_TOTALS };
    row.version = change;
    row.count += sign;
    row.items += sign * sale.itemCount;
    row.total += sign * sale.total;
    if (sale.method === "cash") row.cash += sign * sale.total;
    rows.set(key, row);
  }
  const sums = SUMS.map((column) => [column, trx.raw(`event_totals.${column} + excluded.${column}`)]);
  return trx("event_totals")
    .insert([...rows.values()])
    .onConflict(["circle_id", "event_id"])
    .merge({ version: trx.ref("excluded.version"), ...Object.fromEntries(sums) });
}

/** Gives `totalsOf(circleId, eventId)` for the `[circleId, eventId]` pairs. */
export async function loadTotals(db, pairs) {
  const rows = await db("event_totals").whereIn(["circle_id", "event_id"], pairs);
  const found = new Map(rows.map(({ circle_id, event_id, ...totals }) => [circle_id + event_id, totals]));
  return (circleId, eventId) => found.get(circleId + eventId) ?? NO_TOTALS;
}
