// Pixels to lines. A line is a frame (frames.js) with its `text`, a `confidence` from 0 to 1, and `vertical`.
import { findFrames, overlap } from "./detect.js";
import { partOf } from "./frames.js";
import { greyStrip, horizontalStrip, verticalStrip } from "./strips.js";
import { confidenceOf, spacedText, textOf } from "./words.js";

/** PP-OCR has no Hangul and few accents, so Tesseract gives a second reading. */
const SECOND_READERS = {
  ko: { language: "kor", needed: /\p{Script=Hangul}/u },
  fr: { language: "fra", needed: /[À-ÿœ«»’']/ },
};
const VERTICAL_RATIO = 1.45;
const SURE = 0.85;
const PROGRESS = { started: 0.1, found: 0.3 };

/** About how many more letters were read rightly than wrongly. */
const evidence = (letters) =>
  letters.reduce((sum, { text, confidence }) => sum + (text === " " ? 0 : 2 * confidence - 1), 0);

/** Tesseract's words, but with PP-OCR's amount, since PP-OCR reads digits better. */
function secondOpinion(first, second, { needed }) {
  if (!needed.test(textOf(second)) || confidenceOf(second) < 0.6) return first;
  const amountIn = (letters) => /¥?\d[\d,. ]*00/.exec(textOf(letters).replace("￥", "¥"));
  const [amount, rival] = [amountIn(first), amountIn(second)];
  if (!amount) return /^[AB]\d/.test(textOf(first)) ? [...first.slice(0, 2), ...second.slice(2)] : second;
  if (!rival) return first;
  const better = first.slice(amount.index, amount.index + amount[0].length);
  return [...second.slice(0, rival.index), ...better, ...second.slice(rival.index + rival[0].length)];
}

async function readFrame(picture, frame, lang, { paddle, tesseract }) {
  const read = async ({ strip, ink, size }, vertical) => {
    const second = SECOND_READERS[lang];
    const reading = second && tesseract.read(greyStrip(ink), second.language);
    const letters = await paddle.read(strip, lang === "ja");
    return { ...frame, size, vertical, letters: second ? secondOpinion(letters, await reading, second) : letters };
  };
  const better = (a, b) => (evidence(b.letters) > evidence(a.letters) + 0.3 ? b : a);

  if (frame.height < VERTICAL_RATIO * frame.width) {
    const line = await read(horizontalStrip(picture, frame, frame.width > 10 * frame.height ? 0.85 : 1), false);
    const worthAnotherLook =
      confidenceOf(line.letters) < SURE && frame.height > 0.025 * picture.height && frame.width < 10 * frame.height;
    if (!worthAnotherLook) return line;
    const wider = { ...frame, width: frame.width + frame.height * 0.3, height: frame.height * 1.15 };
    return better(line, { ...line, letters: (await read(horizontalStrip(picture, wider, 0.85), false)).letters });
  }
  const column = await read(verticalStrip(picture, frame), true);
  if (confidenceOf(column.letters) >= SURE) return column;
  // Latin text on a spine or in a column lies on its side.
  const turned = { ...frame, width: frame.height, height: frame.width, angle: frame.angle + Math.PI / 2 };
  return better(column, await read(horizontalStrip(picture, turned), true));
}

/** In a line of mixed text PP-OCR can drop a zero, so an amount is read once more on its own. */
async function withAmountReread(picture, line, lang, { paddle }) {
  const amount = /[¥￥][\d,.]+|\d[\d,.]*円/.exec(textOf(line.letters));
  const roundAlready = /[1-9],?\d?00(?!\d)/.test(amount?.[0]) && confidenceOf(line.letters) > SURE;
  if (!amount || line.vertical || roundAlready || lang !== "ja" || line.letters.length - amount[0].length < 2)
    return line;
  const [start, end] = [amount.index, amount.index + amount[0].length];
  const margin = (0.6 * line.size) / line.width;
  const [from, to] = [line.letters[start].at - margin, line.letters[end - 1].at + margin];
  const letters = await paddle.read(horizontalStrip(picture, partOf(line, from, to)).strip, true);
  const again = /[¥￥][\d,.]+0|\d[\d,.]*0円/.exec(textOf(letters));
  if (!again || again[0].length < amount[0].length) return line;
  const placed = letters
    .slice(again.index, again.index + again[0].length)
    .map((letter) => ({ ...letter, at: from + letter.at * (to - from) }));
  return { ...line, letters: [...line.letters.slice(0, start), ...placed, ...line.letters.slice(end)] };
}

/** A far line takes the place of the close lines under it when it reads better than they do together. */
function withFarLine(lines, far) {
  const pieces = lines.filter(
    (line) => overlap(line, far) > 0.5 * Math.min(line.width * line.height, far.width * far.height),
  );
  const gain = evidence(far.letters) - evidence(pieces.flatMap(({ letters }) => letters));
  const wins = confidenceOf(far.letters) > 0.7 && gain > (pieces.length > 1 ? -0.3 : 0.3);
  return wins ? [...lines.filter((line) => !pieces.includes(line)), far] : lines;
}

function finished({ letters, size, ...line }) {
  const length = line.vertical ? letters.length : line.width / size;
  return { ...line, text: spacedText(letters, length), confidence: confidenceOf(letters) };
}

/** Finds and reads every line of text in a picture. `onProgress` hears values from 0 to 1. */
export async function readLines(picture, lang, engines, onProgress) {
  onProgress(PROGRESS.started);
  const { close, far } = await findFrames(picture, engines.paddle);
  const frames = [...close, ...far];
  const lines = [];
  for (const frame of frames) {
    onProgress(PROGRESS.found + ((1 - PROGRESS.found) * lines.length) / frames.length);
    lines.push(await withAmountReread(picture, await readFrame(picture, frame, lang, engines), lang, engines));
  }
  onProgress(1);
  return lines
    .slice(close.length)
    .reduce(withFarLine, lines.slice(0, close.length))
    .map(finished)
    .filter(({ text }) => text);
}
