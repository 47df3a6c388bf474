import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { LIMITS } from "../../core/limits.js";
import { findMenu } from "./index.js";

const SIDE = 1000;

/** A line whose top left corner is at `left`, `top`. */
function line(text, left, top, size, vertical = false) {
  const length = [...text].reduce((sum, letter) => sum + (letter < "\u2000" ? 0.58 : 1), 0) * size;
  const [width, height] = vertical ? [size, length] : [length, size];
  return { text, x: left + width / 2, y: top + height / 2, width, height, angle: 0, vertical, confidence: 1 };
}

/** Reads lines set on white, with black `[left, top, width, height]` strokes, as "name price" texts. */
function read(lines, strokes = []) {
  const data = new Uint8ClampedArray(SIDE * SIDE * 4).fill(255);
  for (const [left, top, width, height] of strokes) {
    for (let y = top; y < top + height; y++) data.fill(0, (y * SIDE + left) * 4, (y * SIDE + left + width) * 4);
  }
  return findMenu(lines, { width: SIDE, height: SIDE, data }).rows.map(({ name, price }) => `${name} ${price}`);
}

const HEADER = [line("東A-12b", 40, 20, 90), line("月光堂", 600, 30, 70)];

test("the name is the large wrapped text, not the specs or blurb beside the price, nor the circle", () => {
  const card = [
    line("新刊", 400, 200, 30),
    line("夜明け前の", 400, 240, 56),
    line("図書室", 400, 304, 56),
    line("B5/28P", 400, 380, 24),
    line("ふたりが旅に出るお話です。", 400, 420, 24),
    line("会場頒価 700円", 400, 470, 50),
  ];
  assert.deepEqual(read([...HEADER, ...card]), ["夜明け前の図書室 700"]);
});

test("a name above its picture keeps its own column's price", () => {
  const columns = ["星の本", "月の本", "雲の本"].flatMap((name, index) => [
    line(name, 60 + index * 320, 200, 40),
    line("A5/20P", 60 + index * 320, 700, 22),
    line(`¥${index + 4}00`, 60 + index * 320, 740, 44),
  ]);
  assert.deepEqual(read([...HEADER, ...columns]), ["星の本 400", "月の本 500", "雲の本 600"]);
});

test("each variant is a row, and a set's contents are not", () => {
  const lines = [
    line("新刊セット", 60, 200, 56),
    line("①画集", 60, 280, 26),
    line("②アクリルスタンド", 60, 320, 26),
    line("3000円", 60, 370, 56),
    line("自作CPU入門", 60, 600, 48),
    line("紙 1500円", 60, 680, 40),
    line("電子版のみ 1000円", 60, 730, 40),
  ];
  assert.deepEqual(read(lines), ["新刊セット 3000", "自作CPU入門 紙 1500", "自作CPU入門 電子版のみ 1000"]);
});

test("a shared price gives a row for each name under it", () => {
  const lines = [
    line("缶バッジ", 60, 200, 44),
    line("各300円", 300, 200, 44),
    line("あかね", 80, 500, 30),
    line("しずく", 480, 500, 30),
  ];
  assert.deepEqual(read(lines), ["缶バッジ あかね 300", "缶バッジ しずく 300"]);
});

test("vertical names take the kanji price below them", () => {
  const lines = [
    line("峠の茶屋", 700, 100, 50, true),
    line("五〇〇円", 700, 600, 44, true),
    line("狸夜話", 300, 100, 50, true),
    line("八〇〇円", 300, 600, 44, true),
  ];
  assert.deepEqual(read(lines), ["狸夜話 800", "峠の茶屋 500"]);
});

test("a card's border keeps a price from the nearer name next door", () => {
  const lines = [
    line("星の本", 60, 200, 40),
    line("500円", 300, 560, 40),
    line("月の本", 300, 640, 40),
    line("700円", 300, 900, 40),
  ];
  assert.deepEqual(read(lines, [[0, 620, SIDE, 3]]), ["星の本 500", "月の本 700"]);
});

test("a struck-out price is not a row", () => {
  const lines = [line("星の本", 60, 200, 50), line("1500円", 60, 280, 40), line("1000円", 220, 280, 40)];
  assert.deepEqual(read(lines, [[60, 298, 133, 4]]), ["星の本 1000"]);
});

test("a price that cannot be read is left empty, and keeps its name from its neighbour", () => {
  const lines = [
    line("星の本", 60, 200, 40),
    line("ワ00円", 60, 280, 40),
    line("月の本", 500, 200, 30),
    line("500円", 500, 280, 40),
  ];
  assert.deepEqual(read(lines), ["星の本 null", "月の本 500"]);
});

test("a short name on its price's line is not taken for a label", () => {
  assert.deepEqual(read([line("工場夜景 500円", 60, 200, 40), line("電子工作 800円", 60, 400, 40)]), [
    "工場夜景 500",
    "電子工作 800",
  ]);
});

test("a notice with no items gives no rows", () => {
  assert.deepEqual(
    read([...HEADER, line("ただいま離席中です", 60, 300, 60), line("100円玉が不足しています", 60, 400, 40)]),
    [],
  );
});

test("any lines and boxes give well-formed rows, and no price that the text does not hold", () => {
  const picture = {
    width: 60,
    height: 40,
    data: Uint8ClampedArray.from({ length: 60 * 40 * 4 }, (_, index) => index * 37),
  };
  const word = fc.oneof(
    fc.constantFrom(..."500 円 ¥ 各 無配 新刊 セット 紙 『 』 B5 ① 〇 万 . , - 単品 東A-12b".split(" "), " "),
    fc.string({ unit: "binary", maxLength: 3 }),
  );
  const place = fc.integer({ min: -50, max: 150 });
  const anyLine = fc.record({
    text: fc.array(word, { maxLength: 5 }).map((words) => words.join("")),
    confidence: fc.double({ min: 0, max: 1, noNaN: true }),
    vertical: fc.boolean(),
    angle: fc.double({ min: -3, max: 3, noNaN: true }),
    x: place,
    y: place,
    width: place,
    height: place,
  });
  const property = fc.property(fc.array(anyLine, { maxLength: 25, size: "max" }), (lines) => {
    const { rows } = findMenu(lines, picture);
    for (const { name, price, box } of rows) {
      assert.ok([...name].length <= LIMITS.name);
      assert.ok(price === null || (Number.isInteger(price) && price >= 0 && price <= LIMITS.price));
      assert.ok(Object.values(box).every((value) => value >= 0 && value <= 1));
    }
    if (!lines.some(({ text }) => /[\d〇万¥]|無配/.test(text))) assert.deepEqual(rows, []);
  });
  fc.assert(property, { seed: 4, numRuns: 150 });
});
