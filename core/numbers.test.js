import assert from "node:assert/strict";
import { test } from "node:test";
import { formatRate, formatYen, parseRate, parseYen } from "./numbers.js";

test("prices read as people type them", () => {
  const typed = {
    "１，０００": 1000,
    "￥５００": 500,
    "500円": 500,
    " ¥1,000- ": 1000,
    "1 200": 1200,
    "５００ー": 500,
    0: 0,
  };
  for (const [text, amount] of Object.entries(typed)) assert.equal(parseYen(text), amount, text);
});

test("anything that is not plainly a whole amount is refused", () => {
  for (const text of ["5oo", "", "-500", "1.5", "1.000", "1,00", "1e3", "①500", "0x10", "500円引き"]) {
    assert.equal(parseYen(text), null, text);
  }
});

test("rates read and print exactly", () => {
  const typed = { 10: 1000, "９．２％": 920, "5,5": 550, 0.07: 7, 0: 0, 8.125: null, ten: null };
  for (const [text, rate] of Object.entries(typed)) assert.equal(parseRate(text), rate, text);
  for (let rate = 0; rate <= 10_000; rate++) assert.equal(parseRate(formatRate(rate)), rate);
});

test("yen print with separators and a leading sign", () => {
  assert.deepEqual([0, 999, 1234567, -3000].map(formatYen), ["¥0", "¥999", "¥1,234,567", "-¥3,000"]);
});
