import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { findFrames, MOST_LINES } from "./detect.js";
import { withEnds } from "./ends.js";
import { readLines } from "./index.js";
import { SECOND_READERS, secondOpinion } from "./secondReader.js";
import { letterCells } from "./strips.js";
import { spacedText, textOf } from "./words.js";

function pictureOf(width, height, isInk = () => false) {
  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  for (let pixel = 0; pixel < width * height; pixel++) {
    if (isInk(pixel % width, Math.floor(pixel / width))) data.fill(0, pixel * 4, pixel * 4 + 3);
  }
  return { width, height, data };
}

const quad = (x, y, width, height) => [
  { x, y },
  { x: x + width, y },
  { x: x + width, y: y + height },
  { x, y: y + height },
];
const lettersOf = (text, confidence = 0.9) =>
  [...text].map((letter, index, all) => ({ text: letter, confidence, at: (index + 0.5) / all.length }));

test("a wide gap is a space, and even letter spacing is not", () => {
  const placed = (text, places) => [...text].map((letter, index) => ({ text: letter, at: places[index] / 10 }));
  assert.equal(spacedText(placed("地図東編", [1, 2, 4, 5]), 10), "地図 東編");
  assert.equal(spacedText(placed("地図東編", [1, 3, 5, 7]), 10), "地図東編");
});

test("a column is cut between its letters, keeping the strokes of 三 together", () => {
  const [solid, gap] = [Array(30).fill(20), Array(3).fill(0)];
  const three = Array.from({ length: 30 }, (_, row) => (row % 13 < 4 ? 28 : 0));
  assert.deepEqual(letterCells([...solid, ...gap, ...three, ...gap, ...solid], 30), [
    [0, 31],
    [32, 64],
    [65, 96],
  ]);
});

test("a frame that cuts through a letter is lengthened past it, but not into a picture", () => {
  const frame = { x: 150, y: 50, width: 100, height: 40, angle: 0 };
  const rightEnd = (isInk) => {
    const { x, width } = withEnds(pictureOf(400, 100, isInk), frame, false);
    return x + width / 2;
  };
  const dash = (x, y) => x > 110 && x < 225 && Math.abs(y - 50) < 4;
  assert.ok(rightEnd(dash) > 225);
  assert.ok(rightEnd((x, y) => dash(x, y) || x > 205) < 210);
});

test("Tesseract gives the Hangul and PP-OCR the amount", () => {
  const merged = (first, second) => textOf(secondOpinion(lettersOf(first), lettersOf(second), SECOND_READERS.ko));
  assert.equal(merged("1,500", "7,500엔"), "1,500엔");
  assert.equal(merged("B5/36", "85/36페이지"), "B5/36페이지");
  assert.equal(merged("Vol.2", "1012"), "Vol.2");
});

test("a page of small print is cut down to its largest lines", async () => {
  const quads = Array.from({ length: 1000 }, (_, index) =>
    quad((index % 10) * 60, (index / 10) * 6, 50, index === 999 ? 12 : 4),
  );
  const { close } = await findFrames(pictureOf(700, 700), { detect: async () => quads });
  assert.equal(close.length, MOST_LINES);
  assert.ok(close[0].height > 2 * close[1].height);
});

test("any frames and readings give finite lines", async () => {
  const frame = fc.tuple(fc.nat(600), fc.nat(600), fc.integer({ min: 1, max: 600 }), fc.integer({ min: 1, max: 600 }));
  const text = fc.string({ unit: fc.constantFrom(..."¥1050円,新刊 a한"), maxLength: 10 });
  const picture = pictureOf(90, 120, (x, y) => (x * y) % 7 < 2);
  const scene = fc.asyncProperty(
    fc.array(frame, { maxLength: 3 }),
    text,
    fc.constantFrom("ja", "ko"),
    async (frames, read, lang) => {
      const paddle = {
        detect: async () => frames.map((sides) => quad(...sides)),
        read: async () => lettersOf(read, 0.7),
      };
      const lines = await readLines(
        picture,
        lang,
        { paddle, tesseract: { read: async () => lettersOf(read) } },
        () => {},
      );
      for (const { x, y, width, height, confidence } of lines)
        assert.ok([x, y, width, height, confidence].every(Number.isFinite));
    },
  );
  await fc.assert(scene, { seed: 1, numRuns: 15 });
});
