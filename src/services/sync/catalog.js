import { toSnapshotCircle, toSnapshotItem } from "../../../core/sharing.js";
import { getCircle, putHelpedCircle } from "../../data/circles.js";
import { getEvent, putEvent } from "../../data/events.js";
import { loadItems, putItem } from "../../data/items.js";
import { selectSales } from "../../data/sales.js";

const differ = (shape, a, b) => !a || JSON.stringify(shape(a)) !== JSON.stringify(shape(b));

/** Copies taken by this device's sales that the server has yet to count, by item. */
async function unsentMoves(tx, circleId) {
  const clause =
    "WHERE id IN (SELECT key FROM outbox WHERE kind = 'sale' AND NOT refused) AND +circleId = ? AND NOT voided";
  const taken = new Map();
  for (const { moves } of await selectSales(tx, clause, [circleId])) {
    for (const { itemId, qty } of moves) taken.set(itemId, (taken.get(itemId) ?? 0) + qty);
  }
  return taken;
}

/** Makes a helper's copy of the owner's booth current. Each write reloads the Register, so only changes are written. */
export async function applyCatalog(tx, { event, catalog: { circle, items } }) {
  if (differ(toSnapshotCircle, await getCircle(tx, circle.id), circle)) await putHelpedCircle(tx, circle);
  if (differ(({ name, date }) => [name, date], await getEvent(tx, event.id), event)) await putEvent(tx, event);
  const cached = await loadItems(tx, circle.id);
  const taken = await unsentMoves(tx, circle.id);
  for (const listed of items) {
    const item = { ...listed, circleId: circle.id, stock: listed.stock - (taken.get(listed.id) ?? 0) };
    if (differ(toSnapshotItem, cached.get(item.id), item)) await putItem(tx, item);
    cached.delete(item.id);
  }
  for (const gone of cached.values()) if (!gone.deleted) await putItem(tx, { ...gone, deleted: true });
}
