// Pixels to lines. A line is a frame (frames.js) with its `text`, a `confidence` from 0 to 1, and `vertical`.
import { withAmountReread } from "./amounts.js";
import { findFrames, overlap } from "./detect.js";
import { withEnds } from "./ends.js";
import { looksKorean, SECOND_READERS, withSecondReading } from "./secondReader.js";
import { horizontalStrip, starkStrip, verticalStrip } from "./strips.js";
import { confidenceOf, evidence, spacedText } from "./words.js";

const VERTICAL_RATIO = 1.45;
const SURE = 0.8;
const CLEARLY_BETTER = 0.3;
/** Lines longer than this many heights are mostly blurbs and notices, and are narrowed to read faster. */
const LONG_LINE = 9;
const TITLE_HEIGHT = 0.022;
const SQUEEZE = { usual: 0.9, long: 0.75, second: 1.1 };
const PROGRESS = { started: 0.1, found: 0.3, read: 0.9 };

const better = (a, b) => (evidence(b.letters) > evidence(a.letters) + CLEARLY_BETTER ? b : a);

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

async function readFrame(picture, found, read) {
  const vertical = found.height >= VERTICAL_RATIO * found.width;
  const frame = withEnds(picture, found, vertical);
  if (vertical) return readColumn(picture, frame, read);
  return withAmountReread(picture, await readRow(picture, frame, read), read);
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
export async function readLines(picture, lang, { paddle, tesseract }, onProgress) {
  async function eachWithProgress(items, from, to, work) {
    const results = [];
    for (const item of items) {
      onProgress(from + ((to - from) * results.length) / items.length);
      results.push(await work(item));
    }
    return results;
  }

  onProgress(PROGRESS.started);
  const { close, far } = await findFrames(picture, paddle);
  const read = ({ strip }) => paddle.read(strip, lang === "ja");
  const all = await eachWithProgress([...close, ...far], PROGRESS.found, PROGRESS.read, (frame) =>
    readFrame(picture, frame, read),
  );
  let lines = all.slice(close.length).reduce(withFarLine, all.slice(0, close.length));

  const reader = SECOND_READERS[lang] ?? ((await looksKorean(picture, lines, tesseract)) && SECOND_READERS.ko);
  if (reader)
    lines = await eachWithProgress(lines, PROGRESS.read, 1, (line) =>
      withSecondReading(picture, line, reader, tesseract),
    );
  onProgress(1);
  return lines.map(finished).filter(({ text }) => text);
}
