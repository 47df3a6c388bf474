import { moveStock } from "./items.js";

/** Changes stock without a sale: a restock adds copies, and every other reason takes them out. */
export async function correctStock(tx, item, { reason, qty }) {
  const sign = reason === "restock" ? 1 : -1;
  await tx.run("INSERT INTO stock_corrections (id, itemId, delta, reason, at) VALUES (?, ?, ?, ?, ?)", [
    tx.newId(),
    item.id,
    sign * qty,
    reason,
    tx.now(),
  ]);
  await moveStock(tx, item.circleId, [{ itemId: item.id, qty }], sign);
}

export const listCorrections = (tx, itemId) =>
  tx.all("SELECT * FROM stock_corrections WHERE itemId = ? ORDER BY at DESC LIMIT 100", [itemId]);
