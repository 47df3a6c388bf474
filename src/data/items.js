import { AppError } from "../../core/errors.js";
import { LIMITS } from "../../core/limits.js";
import { stockMoves } from "../../core/stock.js";
import { addImage, removeImage } from "./images.js";
import { reservedLines } from "./reservations.js";

const NEW_ITEM = { stock: 0, taxRate: null, consignment: false, adult: false, components: null, imageId: null };

const toItem = (row) => ({
  ...row,
  consignment: Boolean(row.consignment),
  adult: Boolean(row.adult),
  deleted: Boolean(row.deleted),
  components: row.components && JSON.parse(row.components),
  reserved: 0,
});

const getItem = async (tx, id) => toItem(await tx.get("SELECT * FROM items WHERE id = ?", [id]));

/** A circle's items in display order, deleted ones too, as a Map by id. `reserved` includes copies inside sets. */
export async function loadItems(tx, circleId) {
  const rows = await tx.all("SELECT * FROM items WHERE circleId = ? ORDER BY sort", [circleId]);
  const items = new Map(rows.map((row) => [row.id, toItem(row)]));
  const lines = await reservedLines(tx, circleId);
  const sets = lines.filter(({ itemId }) => items.get(itemId)?.components);
  for (const { itemId, qty } of [...stockMoves(lines, items), ...sets]) {
    if (items.has(itemId)) items.get(itemId).reserved = qty;
  }
  return items;
}

/** Writes a whole item as given, with no checks. */
export const putItem = (tx, item) =>
  tx.run(
    `INSERT INTO items (id, circleId, name, price, stock, taxRate, consignment, adult, components, imageId, sort, deleted)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET
       name = excluded.name, price = excluded.price, stock = excluded.stock, taxRate = excluded.taxRate,
       consignment = excluded.consignment, adult = excluded.adult, components = excluded.components,
       imageId = excluded.imageId, sort = excluded.sort, deleted = excluded.deleted
     WHERE circleId = excluded.circleId`,
    [
      ...["id", "circleId", "name", "price", "stock", "taxRate", "consignment", "adult"].map((field) => item[field]),
      item.components && JSON.stringify(item.components),
      item.imageId ?? null,
      item.sort,
      item.deleted ?? false,
    ],
  );

async function setsHolding(tx, itemId) {
  const rows = await tx.all(
    `SELECT items.* FROM items, json_each(components) AS part
     WHERE components IS NOT NULL AND NOT deleted AND part.value ->> 'itemId' = ?`,
    [itemId],
  );
  return rows.map(toItem);
}

/** A set is one line of a sale, so it takes the tax rate and consignment flag that all its components share. */
async function putSet(tx, set) {
  const parts = [];
  for (const { itemId } of set.components) parts.push(await getItem(tx, itemId));
  const [{ taxRate, consignment }] = parts;
  if (parts.some((part) => part.components || part.deleted || part.id === set.id)) {
    throw new AppError("setNested", { name: set.name });
  }
  if (parts.some((part) => part.taxRate !== taxRate || part.consignment !== consignment)) {
    throw new AppError("setMixed", { name: set.name });
  }
  await putItem(tx, { ...set, taxRate, consignment });
}

async function newItem(tx, circleId) {
  const { count, last } = await tx.get(
    "SELECT total(NOT deleted) AS count, coalesce(max(sort), 0) AS last FROM items WHERE circleId = ?",
    [circleId],
  );
  if (count >= LIMITS.items) throw new AppError("tooManyItems", { max: LIMITS.items });
  return { ...NEW_ITEM, id: tx.newId(), circleId, sort: last + 1 };
}

/**
 * Creates an item in `circleId`, or with an `id` changes the given fields of one, and returns its id.
 * Leave `stock` out unless the seller edited it. `image` is a new data URI, or null to remove the picture.
 */
export async function saveItem(tx, { id, circleId, image, ...fields }) {
  const before = id ? await getItem(tx, id) : await newItem(tx, circleId);
  const item = { ...before, ...fields };
  if (image !== undefined) item.imageId = image && (await addImage(tx, image));
  await (item.components ? putSet(tx, item) : putItem(tx, item));
  if (id) for (const set of await setsHolding(tx, id)) await putSet(tx, set);
  if (before.imageId && before.imageId !== item.imageId) await removeImage(tx, before.imageId);
  return item.id;
}

/** Hides an item. Its row stays, since a reservation or a helper's sale that names it may be on its way. */
export async function deleteItem(tx, id) {
  const [set] = await setsHolding(tx, id);
  if (set) throw new AppError("itemInSet", { name: set.name });
  await saveItem(tx, { id, deleted: true, image: null });
}

export async function swapItems(tx, firstId, secondId) {
  const [first, second] = [await getItem(tx, firstId), await getItem(tx, secondId)];
  await putItem(tx, { ...first, sort: second.sort });
  await putItem(tx, { ...second, sort: first.sort });
}

/** Adds each `{itemId, qty}` to the circle's stock, times `sign`. */
export const moveStock = (tx, circleId, moves, sign) =>
  tx.run(
    `UPDATE items SET stock = stock + ? * move.qty
     FROM (SELECT value ->> 'itemId' AS itemId, sum(value ->> 'qty') AS qty FROM json_each(?) GROUP BY 1) AS move
     WHERE id = move.itemId AND circleId = ?`,
    [sign, JSON.stringify(moves), circleId],
  );
