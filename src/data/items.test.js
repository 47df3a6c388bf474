import assert from "node:assert/strict";
import { test } from "node:test";
import { available, isAdult, onHand, overdrawnItems } from "../../core/stock.js";
import { sell, setUpBooth, stockOf } from "../../test/support/booth.js";
import { dumpTables, openTestDatabase } from "../../test/support/sqlite.js";
import { loadBooth } from "./booth.js";
import { deleteItem, saveItem } from "./items.js";
import { getSale } from "./sales.js";

async function boothWithSet() {
  const db = await openTestDatabase();
  const { circle, itemIds } = await setUpBooth(db, [
    { name: "本", price: 500, stock: 10, adult: true },
    { name: "栞", price: 100, stock: 7 },
  ]);
  const [book, mark] = itemIds;
  const save = (item) => db.write((tx) => saveItem(tx, { circleId: circle.id, ...item }));
  const components = [
    { itemId: book, qty: 1 },
    { itemId: mark, qty: 2 },
  ];
  const set = await save({ name: "セット", price: 600, components });
  return { db, save, book, mark, set, load: async () => (await db.read(loadBooth)).items };
}

test("a set has as many as its scarcest component makes, and its contents' age mark", async () => {
  const { load, set, mark } = await boothWithSet();
  const items = await load();
  assert.deepEqual([onHand(items.get(set), items), available(items.get(set), items)], [3, 3]);
  assert.equal(isAdult(items.get(set), items), true);
  const lines = [
    { itemId: set, qty: 3 },
    { itemId: mark, qty: 2 },
  ];
  assert.deepEqual(overdrawnItems(lines, items, false), [items.get(mark)]);
});

test("a change that would mix or nest a set, or delete part of one, is refused whole", async () => {
  const { db, save, book, mark, set } = await boothWithSet();
  const before = await dumpTables(db);
  await assert.rejects(save({ id: mark, taxRate: 800 }), { code: "setMixed", params: { name: "セット" } });
  await assert.rejects(save({ id: mark, consignment: true }), { code: "setMixed" });
  await assert.rejects(save({ name: "大", price: 1, components: [{ itemId: set, qty: 1 }] }), { code: "setNested" });
  await assert.rejects(save({ id: mark, components: [{ itemId: book, qty: 1 }] }), { code: "setNested" });
  await assert.rejects(
    db.write((tx) => deleteItem(tx, book)),
    { code: "itemInSet" },
  );
  assert.deepEqual(await dumpTables(db), before);
});

test("a set of one item follows that item's rate", async () => {
  const { save, load, mark, set } = await boothWithSet();
  await save({ id: set, components: [{ itemId: mark, qty: 3 }] });
  await save({ id: mark, taxRate: 800 });
  assert.equal((await load()).get(set).taxRate, 800);
});

test("an edit without stock keeps it, even below zero", async () => {
  const { db, save, book } = await boothWithSet();
  await sell(db, { [book]: 12 });
  await save({ id: book, price: 600 });
  assert.equal(await stockOf(db, book), -2);
});

test("a deleted item keeps its sales' names and drops its picture", async () => {
  const { db, save, load, set } = await boothWithSet();
  await save({ id: set, image: "data:image/jpeg;base64,AA==" });
  const { id } = await sell(db, { [set]: 1 });
  await db.write((tx) => deleteItem(tx, set));
  assert.equal((await load()).get(set).deleted, true);
  assert.equal((await db.read((tx) => getSale(tx, id))).lines[0].nameSnapshot, "セット");
  assert.deepEqual((await dumpTables(db)).images, []);
});
