// Pixels to lines. A line is a frame (frames.js) with its `text`, a `confidence` from 0 to 1, and `vertical`.
import { withAmountReread } from "./amounts.js";
import { findFrames, overlap } from "./detect.js";
import { withEnds } from "./ends.js";
import { greyStrip, horizontalStrip, starkStrip, verticalStrip } from "./strips.js";
import { confidenceOf, evidence, spacedText, textOf } from "./words.js";

/** PP-OCR has no Hangul and few accents, so Tesseract gives a second reading. */
const SECOND_READERS = {
  ko: { language: "kor", needed: /\p{Script=Hangul}/u },
  fr: { language: "fra", needed: /[À-ÿœ«»’']/ },
};
const VERTICAL_RATIO = 1.45;
const SURE = 0.85;
const CLEARLY_BETTER = 0.3;
/** Lines longer than this many heights are mostly blurbs and notices, and are narrowed to read faster. */
const LONG_LINE = 9;
const TITLE_HEIGHT = 0.022;
const SQUEEZE = { usual: 0.95, long: 0.82, second: 1.1 };
const PROGRESS = { started: 0.1, found: 0.3 };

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

const better = (a, b) => (evidence(b.letters) > evidence(a.letters) + CLEARLY_BETTER ? b : a);

async function readStrip({ strip, ink }, lang, { paddle, tesseract }) {
  const second = SECOND_READERS[lang];
  const [others, letters] = await Promise.all([
    second && tesseract.read(greyStrip(ink), second.language),
    paddle.read(strip, lang === "ja"),
  ]);
  return second ? secondOpinion(letters, others, second) : letters;
}

async function readRow(picture, frame, read) {
  const attempt = async (strip) => ({ ...frame, size: strip.size, vertical: false, letters: await read(strip) });
  const isLong = frame.width > LONG_LINE * frame.height;
  const line = await attempt(horizontalStrip(picture, frame, isLong ? SQUEEZE.long : SQUEEZE.usual));
  const isProminent = !isLong && frame.width > 1.5 * frame.height && frame.height > TITLE_HEIGHT * picture.height;
  if (!isProminent || confidenceOf(line.letters) >= SURE) return line;
  const roomier = horizontalStrip(picture, { ...frame, height: frame.height * 1.2 }, SQUEEZE.second);
  return better(line, await attempt(starkStrip(roomier)));
}

async function readColumn(picture, frame, read) {
  const attempt = async (strip) => ({ ...frame, size: strip.size, vertical: true, letters: await read(strip) });
  const column = await attempt(verticalStrip(picture, frame));
  if (confidenceOf(column.letters) >= SURE) return column;
  // Latin text in a column lies on its side.
  const turned = { ...frame, width: frame.height, height: frame.width, angle: frame.angle + Math.PI / 2 };
  return better(column, await attempt(horizontalStrip(picture, turned)));
}

async function readFrame(picture, found, lang, engines) {
  const read = (strip) => readStrip(strip, lang, engines);
  const vertical = found.height >= VERTICAL_RATIO * found.width;
  const frame = withEnds(picture, found, vertical);
  if (vertical) return readColumn(picture, frame, read);
  const line = await readRow(picture, frame, read);
  return lang in SECOND_READERS ? line : withAmountReread(picture, line, read);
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
    lines.push(await readFrame(picture, frame, lang, engines));
  }
  onProgress(1);
  return lines
    .slice(close.length)
    .reduce(withFarLine, lines.slice(0, close.length))
    .map(finished)
    .filter(({ text }) => text);
}
