// A price must be exact, and PP-OCR drops zeros and small labels in a line of mixed text. So the amount, and the
// words before it, are each read again on their own.
import { partOf } from "./frames.js";
import { horizontalStrip, tightened } from "./strips.js";
import { evidence, textOf } from "./words.js";

const AMOUNT = /[¥￥][\d,，.]*\d[\dO]*|\d[\d,.O]*(?:円|yen)/;
/** More letters than this before an amount are no label, and more after it make it part of a notice. */
const [LONGEST_LEAD, LONGEST_TAIL] = [8, 7];

const digitCount = (text) => text.replace(/\D/g, "").length;

async function readPart(frame, from, to, { picture, read }) {
  const letters = await read(horizontalStrip(picture, frame, 1.1));
  return letters.map((letter) => ({ ...letter, at: from + letter.at * (to - from) }));
}

async function rereadAmount(letters, from, to, context) {
  const again = await readPart(partOf(context.line, from, to), from, to, context);
  const amount = AMOUNT.exec(textOf(again));
  const isFuller = amount && digitCount(amount[0]) >= digitCount(textOf(letters));
  return isFuller ? again.slice(amount.index, amount.index + amount[0].length) : letters;
}

async function rereadLead(letters, to, context) {
  const { picture, line } = context;
  const whole = partOf(line, 0, to);
  const frame = tightened(picture, whole);
  const isSmallerType = frame.height < 0.8 * line.height && whole.width > 0.6 * line.height;
  if (!isSmallerType || letters.length > LONGEST_LEAD) return letters;
  const again = await readPart(frame, 0, to, context);
  return evidence(again) > evidence(letters) ? again : letters;
}

/** `read(strip)` gives a strip's letters. */
export async function withAmountReread(picture, line, read) {
  const { letters } = line;
  const amount = AMOUNT.exec(textOf(letters));
  if (!amount) return line;
  const [start, end] = [amount.index, amount.index + amount[0].length];
  const letterWidth = line.size / line.width;
  const from = Math.max(
    letters[start].at - 0.5 * letterWidth,
    (letters[start].at + (letters[start - 1]?.at ?? -1)) / 2,
  );
  const to = letters[end - 1].at + 0.7 * letterWidth;
  const standsAlone =
    from < letterWidth && end >= letters.length - 1 && /\d0/.test(amount[0]) && !/[¥￥]\D/.test(amount[0]);
  if (standsAlone || letters.length - end > LONGEST_TAIL) return line;

  const context = { picture, line, read };
  const lead = from > 0 ? await rereadLead(letters.slice(0, start), from, context) : letters.slice(0, start);
  const price = await rereadAmount(letters.slice(start, end), from, to, context);
  return { ...line, letters: [...lead, ...price, ...letters.slice(end)] };
}
