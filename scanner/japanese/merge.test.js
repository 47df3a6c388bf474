import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { decodeLetters } from "../read/decode.js";
import { ALPHABET, GAP, NARROW_LETTER, OTHER_KANJI } from "./alphabet.js";
import { japaneseMerger } from "./merge.js";
import { settleTwins } from "./twins.js";

const PADDLE = ["", ..."0157A月本书無无"];
const merge = japaneseMerger(PADDLE);

function chancesOf(size, entries) {
  const chances = new Float32Array(size);
  for (const [output, chance] of entries) chances[output] = chance;
  chances[0] += 1 - chances.reduce((a, b) => a + b);
  return chances;
}

/** Each cell is four steps wide: what PP-OCR thinks of it, and what the layer does. */
function read(...cells) {
  const spread = (size, entries) => [[], entries, [], []].map((step) => chancesOf(size, step));
  const steps = cells.flatMap(([paddle]) =>
    spread(
      PADDLE.length,
      Object.entries(paddle).map(([text, chance]) => [PADDLE.indexOf(text), chance]),
    ),
  );
  const layer = cells.flatMap(([, seen]) =>
    spread(ALPHABET.length, [[typeof seen === "string" ? ALPHABET.indexOf(seen) : seen, 0.99]]),
  );
  return merge(decodeLetters(steps, PADDLE), steps, layer)
    .map(({ text }) => text)
    .join("");
}
const digit = (text) => [{ [text]: 0.99 }, NARROW_LETTER];

test("the layer names what PP-OCR lacks, and PP-OCR the rest", () => {
  assert.equal(
    read([{}, "の"], [{ 本: 0.99 }, OTHER_KANJI], digit(5), digit(0), digit(0), [{ 月: 0.8 }, "円"]),
    "の本500円",
  );
  assert.equal(read([{ A: 0.99 }, GAP]), "A");
});

test("a Japanese kanji beats its simplified form, unless it has no chance at all", () => {
  assert.equal(read([{ 无: 0.95, 無: 0.04 }, OTHER_KANJI]), "無");
  assert.equal(read([{ 书: 0.999 }, OTHER_KANJI]), "书");
});

test("a digit that PP-OCR saw but dropped, or that passed for kana, is restored", () => {
  assert.equal(read([{}, "は"], [{ 1: 0.2 }, NARROW_LETTER], [{}, "つ"]), "は1つ");
  assert.equal(read([{ 7: 0.4 }, "ワ"], digit(0), digit(0), [{}, "円"]), "700円");
});

test("no digit is made up where PP-OCR saw none", () => {
  assert.equal(read([{}, "ワ"], digit(0), digit(0), [{}, "円"]), "ワ00円");
});

test("look-alike letters follow their neighbours", () => {
  const cases = {
    新刊セツ卜: "新刊セット",
    ポス卜力一ド: "ポストカード",
    モノク口: "モノクロ",
    入ロの話: "入口の話",
    ぉやすみ: "おやすみ",
    ファイル: "ファイル",
    ー〇〇〇円: "一〇〇〇円",
    ねこの一週間: "ねこの一週間",
    パン一筋: "パン一筋",
  };
  for (const [misread, right] of Object.entries(cases)) assert.equal(settleTwins(misread), right);
});

test("settling look-alikes keeps every letter's place", () => {
  const text = fc.string({ unit: fc.constantFrom(..."一ー力カ口卜トセツぁゃャ〇円し-あ本 1") });
  fc.assert(
    fc.property(text, (letters) => settleTwins(letters).length === letters.length),
    { seed: 1 },
  );
});
