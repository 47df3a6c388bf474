/** A circle's carts, oldest hold first. The one with no `heldAt` is open. */
export async function listCarts(tx, circleId) {
  const rows = await tx.all("SELECT heldAt, body FROM carts WHERE circleId = ? ORDER BY heldAt", [circleId]);
  return rows.map(({ heldAt, body }) => ({ heldAt, cart: JSON.parse(body) }));
}

export const removeCart = (tx, id) => tx.run("DELETE FROM carts WHERE id = ?", [id]);

/** Keeps a cart for after a crash. A cart that has become a sale is never stored again. */
export function putCart(tx, circleId, cart, heldAt = null) {
  if (cart.lines.length === 0) return removeCart(tx, cart.id);
  return tx.run(
    `INSERT OR REPLACE INTO carts (id, circleId, heldAt, body)
     SELECT ?, ?, ?, ? WHERE NOT EXISTS (SELECT 1 FROM sales WHERE id = ?)`,
    [cart.id, circleId, heldAt, JSON.stringify(cart), cart.id],
  );
}
