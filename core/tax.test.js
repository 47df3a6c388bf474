import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { LIMITS } from "./limits.js";
import { TAX_MODES, totalLines } from "./tax.js";

const line = (unitPrice, qty = 1, taxRate = 1000) => ({ unitPrice, qty, taxRate });

for (const [taxMode, lines, tax, total] of [
  ["included", [line(500, 2)], 90, 1000],
  ["excluded", [line(500)], 50, 550],
  ["included", [line(6000)], 545, 6000],
  ["excluded", [line(105, 3)], 31, 346],
  ["included", [line(500), line(500), line(500)], 136, 1500],
  ["included", [line(330)], 30, 330],
  ["included", [line(66000)], 6000, 66000],
  ["excluded", [line(750, 1, 920)], 69, 819],
  ["excluded", [line(0), line(500, 1, 0)], 0, 500],
]) {
  test(`${taxMode} ${JSON.stringify(lines.map(Object.values))} has tax ${tax} and total ${total}`, () => {
    const totals = totalLines(lines, taxMode);
    assert.deepEqual([totals.tax, totals.total], [tax, total]);
  });
}

test("each rate is floored by itself", () => {
  assert.deepEqual(totalLines([line(40000, 1, 800), line(60000)], "included").taxes, [
    { rate: 1000, amount: 60000, tax: 5454 },
    { rate: 800, amount: 40000, tax: 2962 },
  ]);
});

const anyLines = fc.array(
  fc.record({
    unitPrice: fc.integer({ min: 0, max: LIMITS.price }),
    qty: fc.integer({ min: 1, max: LIMITS.qty }),
    taxRate: fc.oneof(fc.constantFrom(800, 1000), fc.integer({ min: 0, max: LIMITS.taxRate })),
  }),
  { maxLength: 12 },
);

test("each rate's tax is the greatest whole yen that does not exceed the exact tax", () => {
  const property = fc.property(anyLines, fc.constantFrom(...TAX_MODES), (lines, taxMode) => {
    const { subtotal, tax, total, taxes } = totalLines(lines, taxMode);
    let [exactSubtotal, exactTax] = [0n, 0n];
    assert.equal(taxes.length, new Set(lines.map(({ taxRate }) => taxRate)).size);
    for (const entry of taxes) {
      const amount = lines
        .filter(({ taxRate }) => taxRate === entry.rate)
        .reduce((sum, { unitPrice, qty }) => sum + BigInt(unitPrice) * BigInt(qty), 0n);
      const divisor = 10_000n + (taxMode === "included" ? BigInt(entry.rate) : 0n);
      const remainder = amount * BigInt(entry.rate) - BigInt(entry.tax) * divisor;
      assert.ok(remainder >= 0n && remainder < divisor);
      exactSubtotal += amount;
      exactTax += BigInt(entry.tax);
    }
    assert.deepEqual([subtotal, tax, total].map(BigInt), [
      exactSubtotal,
      exactTax,
      exactSubtotal + (taxMode === "excluded" ? exactTax : 0n),
    ]);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
