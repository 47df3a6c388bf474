const ROWS_PER_STATEMENT = 400;

/** What a circle's open reservations hold across its events, as `{itemId, qty}`. A set appears as itself. */
export const listReservedLines = (db, circleId) =>
  db("reserved_lines").where({ circle_id: circleId }).where("qty", ">", 0).select("item_id as itemId", "qty");

/** Adds `{itemId, qty}` lines to what is held. A negative quantity releases copies. */
export async function holdLines(trx, circleId, lines) {
  const sums = new Map();
  for (const { itemId, qty } of lines) sums.set(itemId, (sums.get(itemId) ?? 0) + qty);
  const rows = [...sums].map(([itemId, qty]) => ({ circle_id: circleId, item_id: itemId, qty }));
  while (rows.length > 0) {
    await trx("reserved_lines")
      .insert(rows.splice(0, ROWS_PER_STATEMENT))
      .onConflict(["circle_id", "item_id"])
      .merge({ qty: trx.raw("reserved_lines.qty + excluded.qty") });
  }
}
