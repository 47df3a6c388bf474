import { emptyCart, saleFromCart } from "../../core/cart.js";
import { loadBooth } from "../../src/data/booth.js";
import { createOwnCircle } from "../../src/data/circles.js";
import { saveItem } from "../../src/data/items.js";
import { completeSale } from "../../src/data/sales.js";

export const TEST_DEVICE_ID = "00000000-0000-4000-8000-000000000001";

/** Onboards a circle with the given items, and returns it with their ids. */
export const setUpBooth = (db, items = []) =>
  db.write(async (tx) => {
    const circle = await createOwnCircle(tx, { name: "星屑書房", eventName: "COMITIA" });
    const itemIds = [];
    for (const item of items) itemIds.push(await saveItem(tx, { circleId: circle.id, ...item }));
    return { circle, itemIds };
  });

/** The sale that the Register would make of `{itemId: qty}` in the active event. */
export async function draftSale(db, quantities, { deviceId = TEST_DEVICE_ID, at = db.now(), ...cart } = {}) {
  const { circle, event, items } = await db.read(loadBooth);
  const lines = Object.entries(quantities).map(([itemId, qty]) => ({ itemId, qty, price: null }));
  return saleFromCart({ ...emptyCart(db.newId()), lines, ...cart }, { items, circle, eventId: event.id, deviceId, at });
}

export async function sell(db, quantities, options) {
  const sale = await draftSale(db, quantities, options);
  await db.write((tx) => completeSale(tx, sale));
  return sale;
}

export const stockOf = async (db, itemId) => (await db.read(loadBooth)).items.get(itemId).stock;
