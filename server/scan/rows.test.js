import assert from "node:assert/strict";
import { it } from "node:test";
import { readRows } from "./rows.js";

const read = (rows) => readRows(JSON.stringify({ rows }));

it("never turns a missing or impossible price into 0", () => {
  const rows = [0, null, undefined, -500, 1.5, "500", 1e9].map((price, index) => ({ name: `本${index}`, price }));
  assert.deepEqual(
    read(rows).map(({ price }) => price),
    [0, null, null, null, null, null, null],
  );
});

it("makes each name fit an item", () => {
  const names = [" 夜の\n図書館\0 ", "🌸".repeat(81), "\ud83c"];
  assert.deepEqual(
    read(names.map((name) => ({ name, price: 1 }))).map(({ name }) => name),
    ["夜の 図書館", "🌸".repeat(80), "\ufffd"],
  );
});

it("drops nameless and repeated rows, and keeps one name at two prices", () => {
  const [paper, digital] = [
    { name: "本", price: 500 },
    { name: "本", price: 300 },
  ];
  assert.deepEqual(read([paper, null, { name: "", price: 1 }, digital, { ...paper, extra: 1 }]), [paper, digital]);
});

it("keeps at most 200 rows", () => {
  assert.equal(read(Array.from({ length: 300 }, (_, price) => ({ name: "本", price }))).length, 200);
});
