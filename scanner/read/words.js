// From a line's letters, each at a place along it, to its text.

/** A gap of this share of a letter between two others is a space. */
const SPACE = 0.42;

export const textOf = (letters) => letters.map(({ text }) => text).join("");
export const confidenceOf = (letters) =>
  letters.reduce((sum, { confidence }) => sum + confidence, 0) / (letters.length || 1);

/** About how many more letters were read rightly than wrongly. */
export const evidence = (letters) =>
  letters.reduce((sum, { text, confidence }) => sum + (text === " " ? 0 : 2 * confidence - 1), 0);

const advance = ({ text }) => (text > "\u2000" ? 1 : 0.6);

/** The text with a space at each wide gap. `length` is the line's, in letter heights. Even letter spacing is no gap. */
export function spacedText(letters, length) {
  const pitches = letters.slice(1).map((letter, index) => {
    const before = letters[index];
    return { apart: (letter.at - before.at) * length, expected: (advance(before) + advance(letter)) / 2 };
  });
  const scales = pitches.map(({ apart, expected }) => apart / expected).sort((a, b) => a - b);
  const scale = Math.max(1, scales[scales.length >> 1] ?? 1);
  const isSpaced = (index) => {
    const { apart, expected } = pitches[index - 1];
    const pair = letters[index - 1].text + letters[index].text;
    // PP-OCR reports the spaces between Latin words and digits itself.
    return (
      apart / scale > expected + SPACE &&
      expected > 0.6 &&
      /^[\p{L}\p{N}]{2}$/u.test(pair) &&
      !/\d[円元엔日]/.test(pair)
    );
  };
  return letters
    .map(({ text }, index) => (index > 0 && isSpaced(index) ? ` ${text}` : text))
    .join("")
    .trim();
}
