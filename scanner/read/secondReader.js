// PP-OCR has no Hangul and few accents, so for Korean and French, Tesseract reads each line again.
import { greyStrip, horizontalStrip } from "./strips.js";
import { confidenceOf, textOf } from "./words.js";

export const SECOND_READERS = {
  ko: { language: "kor", needed: /\p{Script=Hangul}/u },
  fr: { language: "fra", needed: /[À-ÿœ«»’']/ },
};
const LEGIBLE = 0.6;
/** Tesseract can report part of a syllable a second time, on its own. */
const LONE_JAMO = /[\u3131-\u318e]/;

/** Tesseract's words, but with PP-OCR's amount and paper size, since PP-OCR reads digits and capitals better. */
export function secondOpinion(first, reading, { needed }) {
  const second = reading.filter(({ text }) => !LONE_JAMO.test(text));
  if (!needed.test(textOf(second)) || confidenceOf(second) < LEGIBLE) return first;
  if (!/\d/.test(textOf(first))) return second.filter(({ text }) => !/\d/.test(text));
  const [amount, rival] = [first, second].map((letters) => /[¥￥]?\d[\d,. ]*00/.exec(textOf(letters)));
  if (!amount) return /^[AB]\d/.test(textOf(first)) ? [...first.slice(0, 2), ...second.slice(2)] : second;
  if (!rival) return first;
  const digits = first.slice(amount.index, amount.index + amount[0].length);
  return [...second.slice(0, rival.index), ...digits, ...second.slice(rival.index + rival[0].length)];
}

const readAgain = (picture, line, { language }, tesseract) =>
  tesseract.read(greyStrip(horizontalStrip(picture, line).ink), language);

export async function withSecondReading(picture, line, reader, tesseract) {
  if (line.vertical) return line;
  return { ...line, letters: secondOpinion(line.letters, await readAgain(picture, line, reader, tesseract), reader) };
}

const SAMPLED_LINES = 4;

/** Whether a menu that read badly is in Korean, though another language was chosen. */
export async function looksKorean(picture, lines, tesseract) {
  const worded = lines.filter(({ width, height, letters }) => width > 2.5 * height && !/\d\d/.test(textOf(letters)));
  const illegible = worded.filter(({ letters }) => confidenceOf(letters) < LEGIBLE + 0.1);
  if (illegible.length < 3 || illegible.length < worded.length / 2) return false;
  let hangulLines = 0;
  for (const line of illegible.slice(0, SAMPLED_LINES)) {
    const letters = await readAgain(picture, line, SECOND_READERS.ko, tesseract);
    if (confidenceOf(letters) > 0.8 && /\p{Script=Hangul}{2}/u.test(textOf(letters))) hangulLines++;
  }
  return hangulLines >= SAMPLED_LINES / 2;
}
