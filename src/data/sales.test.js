import assert from "node:assert/strict";
import { test } from "node:test";
import { emptyCart, withLine } from "../../core/cart.js";
import { draftSale, sell, setUpBooth, stockOf, TEST_DEVICE_ID } from "../../test/support/booth.js";
import { dumpTables, faultyDriver, openTestDatabase } from "../../test/support/sqlite.js";
import { listCarts, putCart } from "./carts.js";
import { saveItem } from "./items.js";
import { completeSale, getSale, lastLiveSale, voidSale } from "./sales.js";

async function boothWith(stock, options) {
  const db = await openTestDatabase(options);
  const { circle, itemIds } = await setUpBooth(db, [{ name: "新刊", price: 500, stock }]);
  return { db, circle, book: itemIds[0] };
}

test("a sale is stored whole and takes its stock", async () => {
  const { db, book } = await boothWith(10);
  const sale = await sell(db, { [book]: 2 }, { received: 5000, memo: " 友人 " });
  const stored = await db.read((tx) => getSale(tx, sale.id));
  assert.deepEqual(
    [stored.total, stored.tax, stored.change, stored.memo, stored.taxes],
    [1000, 90, 4000, "友人", [{ rate: 1000, amount: 1000, tax: 90 }]],
  );
  assert.deepEqual(stored.lines, [{ ...sale.lines[0], id: stored.lines[0].id }]);
  assert.equal(await stockOf(db, book), 8);
});

test("completing one cart twice at once makes one sale", async () => {
  const { db, book } = await boothWith(10);
  const sale = await draftSale(db, { [book]: 1 });
  const complete = () => db.write((tx) => completeSale(tx, sale));
  assert.deepEqual(await Promise.all([complete(), complete()]), [true, false]);
  assert.equal(await stockOf(db, book), 9);
});

test("a reservation has one live sale, and can be rung up again after a void", async () => {
  const { db, book } = await boothWith(10);
  const pickup = { reservationId: db.newId() };
  const first = await sell(db, { [book]: 1 }, pickup);
  await assert.rejects(sell(db, { [book]: 1 }, pickup), { code: "alreadyPickedUp" });
  await db.write((tx) => voidSale(tx, first.id));
  await sell(db, { [book]: 1 }, pickup);
  assert.equal(await stockOf(db, book), 9);
});

for (const [stock, afterSale] of [
  [15, 12],
  [1, -2],
]) {
  test(`selling 3 of ${stock} and voiding twice leaves ${stock}`, async () => {
    const { db, book } = await boothWith(stock);
    const { id } = await sell(db, { [book]: 3 });
    assert.equal(await stockOf(db, book), afterSale);
    assert.equal(await db.write((tx) => voidSale(tx, id)), true);
    assert.equal(await db.write((tx) => voidSale(tx, id)), false);
    assert.equal(await stockOf(db, book), stock);
  });
}

test("voiding a set gives back what it took, though the set has changed since", async () => {
  const { db, circle, book } = await boothWith(10);
  const set = await db.write((tx) =>
    saveItem(tx, { circleId: circle.id, name: "セット", price: 900, components: [{ itemId: book, qty: 2 }] }),
  );
  const { id } = await sell(db, { [set]: 2, [book]: 1 });
  assert.equal(await stockOf(db, book), 5);
  await db.write((tx) => saveItem(tx, { id: set, components: [{ itemId: book, qty: 5 }] }));
  await db.write((tx) => voidSale(tx, id));
  assert.equal(await stockOf(db, book), 10);
});

test("undo takes this device's latest live sale, even after the clock went back", async () => {
  const { db, circle, book } = await boothWith(10);
  await sell(db, { [book]: 1 }, { at: "2027-01-06T03:00:00.000Z" });
  const mine = await sell(db, { [book]: 1 }, { at: "2027-01-06T02:00:00.000Z" });
  const voided = await sell(db, { [book]: 1 });
  await db.write((tx) => voidSale(tx, voided.id));
  await sell(db, { [book]: 1 }, { deviceId: db.newId() });
  assert.equal((await db.read((tx) => lastLiveSale(tx, circle.id, TEST_DEVICE_ID))).id, mine.id);
});

test("a late save of a cart does not bring it back after its sale", async () => {
  const { db, circle, book } = await boothWith(10);
  const sale = await sell(db, { [book]: 1 });
  await db.write((tx) => putCart(tx, circle.id, withLine(emptyCart(sale.id), book, { qty: 1 })));
  assert.deepEqual(await db.read((tx) => listCarts(tx, circle.id)), []);
});

test("a failure at any statement of Complete or void leaves all or nothing", async () => {
  const driver = faultyDriver();
  const { db, circle, book } = await boothWith(10, { driver });
  const sale = await draftSale(db, { [book]: 3 });
  await db.write((tx) => putCart(tx, circle.id, withLine(emptyCart(sale.id), book, { qty: 3 })));

  for (const [step, stock] of [
    [(tx) => completeSale(tx, sale), 7],
    [(tx) => voidSale(tx, sale.id), 10],
  ]) {
    const before = await dumpTables(db);
    let failures = 0;
    for (;;) {
      driver.failAt(failures + 1);
      if (await db.write(step).catch(() => false)) break;
      failures++;
      assert.deepEqual(await dumpTables(db), before);
    }
    driver.failAt(0);
    assert.ok(failures >= 5, `only ${failures} statements were tried`);
    assert.equal(await stockOf(db, book), stock);
  }
});
