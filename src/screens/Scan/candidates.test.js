import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { LIMITS } from "../../../core/limits.js";
import { setUpBooth } from "../../../test/support/booth.js";
import { openTestDatabase } from "../../../test/support/sqlite.js";
import { loadItems } from "../../data/items.js";
import { fillFrom, matchOf, reviewSchema, saveChanges, toCandidate, toCandidates } from "./candidates.js";
import { placeCrop } from "./geometry.js";
import { toShelf } from "./matching.js";

const at = (x, y) => ({ x, y, width: 0.1, height: 0.05 });
const line = (text, price = null, box = at(0, 0)) => ({ text, price, box });
const row = (name, price, typed) => ({ ...toCandidate({ name, price }), ...typed });
const shelf = toShelf([
  { id: "stars", name: "星空の図書館" },
  { id: "cats", name: "Cat Diary Vol.2" },
  { id: "set", name: "新刊セット", components: [] },
  { id: "gone", name: "絶版", deleted: true },
]);
const check = (...rows) => reviewSchema(shelf).safeParse({ rows });

test("an unread price stays empty, a free item is 0, and incomplete or repeated rows start unticked", () => {
  const rows = [
    ["本", 500],
    ["紙", 0],
    ["札", null],
    ["", 300],
    ["『本』", 500],
    ["本", 300],
  ];
  const candidates = toCandidates({ rows: rows.map(([name, price]) => ({ name, price })), lines: [] });
  assert.deepEqual(
    candidates.map(({ price }) => price),
    ["500", "0", "", "300", "500", "300"],
  );
  assert.deepEqual(
    candidates.map(({ ticked }) => ticked),
    [true, true, false, false, false, true],
  );
});

test("a price's crop is the nearest line with that price", () => {
  const lines = [line("500円", 500, at(0.8, 0.8)), line("300円", 300, at(0.1, 0.15)), line("500円", 500, at(0.1, 0.3))];
  assert.deepEqual(toCandidate({ name: "本", price: 500, box: at(0.1, 0.1) }, lines).boxes.price, at(0.1, 0.3));
  assert.equal(toCandidate({ name: "本", box: at(0.1, 0.1) }, [line("本")]).boxes.price, null);
});

test("tapped text fills a name, lengthens it, or fills a price, and never makes a price up", () => {
  const book = row("星空の", 500);
  assert.deepEqual(fillFrom(book, "name", line("月")).alternatives, ["星空の"]);
  assert.equal(fillFrom(book, "more", line("図書館")).name, "星空の図書館");
  assert.equal(fillFrom(row("Cat", 500), "more", line("Diary")).name, "Cat Diary");
  assert.equal(fillFrom(book, "price", line("無配", 0)).price, "0");
  assert.equal(fillFrom(book, "price", line("B5 28P")), null);
  assert.equal(fillFrom(book, "name", line("既刊 300円", 300)).price, "500");
  assert.equal(fillFrom(toCandidate(), "name", line("既刊 300円", 300)).price, "300");
  const { name, price } = fillFrom(book, "name", line("¥1,000", 1000));
  assert.deepEqual([name, price], ["星空の", "1000"]);
});

test("the same name updates an item, a similar one only offers to, and another volume does neither", () => {
  const match = (name, typed) => {
    const found = matchOf(row(name, 0, typed), shelf);
    return found && [found.item.id, found.update];
  };
  assert.deepEqual(match("『星空の 図書館』"), ["stars", true]);
  assert.deepEqual(match("ＣＡＴ diary vol.２"), ["cats", true]);
  assert.deepEqual(match("星空の図書舘"), ["stars", false]);
  assert.deepEqual(match("星空の図書舘", { updates: { stars: true } }), ["stars", true]);
  assert.deepEqual(match("星空の図書館", { updates: { stars: false } }), ["stars", false]);
  for (const name of ["Cat Diary Vol.3", "星空の図書館2", "絶版", ""]) assert.equal(match(name), null);
});

test("only ticked rows are checked and saved, and stock changes only when typed", () => {
  const { data } = check(
    row("新刊", null, { price: "１，０００円", stock: "２０" }),
    row("星空の図書館", 600),
    row("Cat Diary Vol.2", 700, { stock: "0" }),
    row("新刊セット", 1500, { stock: "9" }),
    row("", null, { ticked: false }),
  );
  assert.deepEqual(data.changes, [
    { name: "新刊", price: 1000, stock: 20 },
    { id: "stars", price: 600 },
    { id: "cats", price: 700, stock: 0 },
    { id: "set", price: 1500 },
  ]);
});

test("a missing or mistyped price, and a second update of one item, are errors on their rows", () => {
  const errors = (...rows) => check(...rows).error.issues.map(({ path, message }) => `${path.join(".")} ${message}`);
  assert.deepEqual(errors(row("本", null), row("本", 0, { price: "5oo" })), [
    "rows.0.price required",
    "rows.1.price notNumber",
  ]);
  assert.deepEqual(errors(row("星空の図書館", 500), row("星空の図書館", 300)), ["rows.1.name updatedTwice"]);
});

test("a save that fails part-way changes nothing", async () => {
  const db = await openTestDatabase();
  const full = Array.from({ length: LIMITS.items - 1 }, (_, index) => ({ name: `本${index}`, price: 100 }));
  const { circle, itemIds } = await setUpBooth(db, full);
  const changes = [
    { id: itemIds[0], price: 900 },
    { name: "A", price: 1 },
    { name: "B", price: 2 },
  ];
  await assert.rejects(
    db.write((tx) => saveChanges(tx, circle.id, changes)),
    { code: "tooManyItems" },
  );
  const items = await db.read((tx) => loadItems(tx, circle.id));
  assert.deepEqual([items.size, items.get(itemIds[0]).price], [full.length, 100]);
});

test("a crop always shows the whole of its box", () => {
  const share = fc.integer({ min: 1, max: 50 }).map((percent) => percent / 100);
  const side = fc.integer({ min: 50, max: 2000 });
  const frame = { width: 200, height: 64 };
  const boxes = fc.record({ x: share, y: share, width: share, height: share });
  const shows = (picture, box) => {
    const { left, top, width, height } = placeCrop(picture, box, frame);
    const [x, y] = [left + box.x * width, top + box.y * height];
    return (
      x >= 0 && y >= 0 && x + box.width * width < frame.width + 0.01 && y + box.height * height < frame.height + 0.01
    );
  };
  fc.assert(fc.property(fc.record({ width: side, height: side }), boxes, shows), { seed: 4 });
});
