import { stockMoves } from "../../core/stock.js";
import { lockCircle } from "../devices/queries.js";
import { applyStatuses } from "../reservations/queries.js";
import { listReservedLines } from "../reservations/reservedLines.js";
import { putEvent } from "./events.js";
import { movesAfter } from "./sales.js";

const snapshotOf = (db, circleId) => db("snapshots").where({ circle_id: circleId });

export const hasSnapshot = async (db, circleId) => Boolean(await snapshotOf(db, circleId).first("version"));

/** Items that the new snapshot lacks but reservations still name. A set among them goes on holding its components. */
async function stillReserved(trx, circleId, stored, items) {
  const wanted = new Set((await listReservedLines(trx, circleId)).map(({ itemId }) => itemId));
  for (const { id } of items) wanted.delete(id);
  if (wanted.size === 0) return [];
  return JSON.parse(stored.body).items.flatMap((item) => (wanted.has(item.id) ? { ...item, deleted: true } : []));
}

/** Replaces stock, prices and reservation statuses together, unless the server has this version or a later one. */
export async function applySnapshot(trx, bus, circleId, { version, cursor, circle, events, items, reservations }) {
  await lockCircle(trx, circleId);
  const stored = await snapshotOf(trx, circleId).first();
  if (stored?.version >= version) return { applied: false, version: stored.version };
  for (const event of events) await putEvent(trx, circleId, event);
  await applyStatuses(trx, circleId, reservations);
  const body = JSON.stringify({ circle, items: [...items, ...(await stillReserved(trx, circleId, stored, items))] });
  await trx("snapshots")
    .insert({ circle_id: circleId, version, sales_cursor: cursor, body })
    .onConflict("circle_id")
    .merge();
  await bus.publish(trx, [{ circleId, type: "items" }]);
  return { applied: true, version };
}

/** The owner's last snapshot as `{circle, items, cursor}`, where `items` is a Map by id, or null. */
export async function loadSnapshot(db, circleId) {
  const stored = await snapshotOf(db, circleId).first();
  if (!stored) return null;
  const { circle, items } = JSON.parse(stored.body);
  return { circle, items: new Map(items.map((item) => [item.id, item])), cursor: stored.sales_cursor };
}

/**
 * The snapshot with each item's `stock` cut down to the copies still to be had: less open reservations at all the
 * circle's events, and less helpers' sales that the owner has yet to pull. A void counts once the owner confirms it.
 */
export async function loadFreeStock(db, circleId) {
  const snapshot = await loadSnapshot(db, circleId);
  if (!snapshot) return null;
  const { items, cursor } = snapshot;
  const reserved = stockMoves(await listReservedLines(db, circleId), items);
  for (const { itemId, qty } of [...reserved, ...(await movesAfter(db, circleId, cursor))]) {
    if (items.has(itemId)) items.get(itemId).stock -= qty;
  }
  return snapshot;
}
