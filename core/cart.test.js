import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { emptyCart, quoteCart, saleFromCart, withLine } from "./cart.js";
import { countedCash, likelyTenders, pressKey } from "./cash.js";
import { businessDate } from "./dates.js";
import { LIMITS } from "./limits.js";

const circle = { id: "circle", taxMode: "excluded", taxRate: 1000 };
const itemsAt = (price, extra) =>
  new Map([["book", { name: "新刊", price, taxRate: null, consignment: false, ...extra }]]);
const cartOf = (qty, extra) => ({ ...withLine(emptyCart("cart"), "book", { qty }), ...extra });
const saleOf = (cart, items = itemsAt(500)) => saleFromCart(cart, { items, circle, at: "2027-01-06T00:00:00.000Z" });

test("change is what was received less the exact total, and a shortfall cannot be completed", () => {
  const inputs = [fc.nat(100_000), fc.integer({ min: 1, max: 99 }), fc.option(fc.nat(2_000_000))];
  const property = fc.property(...inputs, (price, qty, received) => {
    const total = (BigInt(price) * BigInt(qty) * 11n) / 10n;
    const change = received === null ? 0n : BigInt(received) - total;
    const cart = cartOf(qty, { received });
    const quote = quoteCart(cart, itemsAt(price), circle);
    assert.deepEqual([BigInt(quote.total), BigInt(quote.change), quote.payable], [total, change, change >= 0n]);
    if (change < 0n) assert.throws(() => saleOf(cart, itemsAt(price)), { code: "notPayable" });
    else assert.equal(BigInt(saleOf(cart, itemsAt(price)).received), total + change);
  });
  fc.assert(property, { seed: 2, numRuns: 500 });
});

test("an empty Received is the exact amount, but 0 is a number", () => {
  assert.equal(quoteCart(cartOf(1), itemsAt(500), circle).payable, true);
  assert.equal(quoteCart(cartOf(1, { received: 0 }), itemsAt(500), circle).payable, false);
});

test("cashless stores no received amount or change, whatever was typed", () => {
  const { received, change } = saleOf(cartOf(1, { method: "cashless", received: 100 }));
  assert.deepEqual([received, change], [null, null]);
});

test("a deleted item leaves a cart, unless it was reserved", () => {
  const items = itemsAt(500, { deleted: true });
  assert.equal(quoteCart(cartOf(1), items, circle).payable, false);
  assert.equal(quoteCart(cartOf(1, { reservationId: "r" }), items, circle).total, 550);
});

test("a cart past a limit is refused", () => {
  assert.throws(() => cartOf(LIMITS.qty + 1), { code: "cartFull" });
  assert.throws(() => saleOf(cartOf(LIMITS.qty), itemsAt(LIMITS.price)), { code: "totalTooLarge" });
  assert.throws(() => saleOf(cartOf(1, { memo: "あ".repeat(141) })), { code: "memoTooLong" });
  assert.equal(saleOf(cartOf(1, { memo: "🌸".repeat(140) })).memo.length, 280);
});

test("quick tenders fit the total", () => {
  assert.deepEqual(likelyTenders(300), [500, 1000, 5000, 10000]);
  assert.deepEqual(likelyTenders(1000), [1000, 5000, 10000]);
  assert.deepEqual(likelyTenders(1400), [1500, 2000, 5000, 10000]);
  assert.deepEqual(likelyTenders(12_350), [12_500, 13_000, 15_000, 20_000]);
  fc.assert(
    fc.property(fc.nat(1_000_000), (total) => likelyTenders(total).every((amount) => amount >= total)),
    { seed: 3 },
  );
});

test("the pad types, erases to empty and stops at the limit", () => {
  const typed = (...keys) => keys.reduce(pressKey, null);
  assert.equal(typed("1", "0", "00"), 1000);
  assert.equal(typed("0"), 0);
  assert.equal(typed("5", "erase"), null);
  assert.equal(typed(..."9".repeat(12)), LIMITS.amount);
});

test("counted cash sums each denomination", () => {
  assert.equal(countedCash({ 10000: 1, 500: 3, 1: 2 }), 11_502);
});

test("the business date is Japan's", () => {
  assert.deepEqual(["2026-12-30T23:30Z", "2026-12-31T15:30Z"].map(businessDate), ["2026-12-31", "2027-01-01"]);
});
