// Joins the lines of a name that wraps, or of a blurb, into one block.
import { gapX, gapY, hull, inFlow, misalignment, sameRow } from "./boxes.js";
import { colourGap, setAlike } from "./type.js";
import { kindOf } from "./wording.js";

const JOINABLE = ["title", "prose", "aside", "pairing"];
const UNCLOSED = /[「『【《][^」』】》]*$/;
const CLOSED = /[」』】》]$/;

function continues(last, next, textSoFar) {
  const [a, b] = [last, next].map(({ box }) => inFlow(box, last.vertical));
  const open = UNCLOSED.test(textSoFar);
  const closes = open && CLOSED.test(next.text) && !/[「『【《]/.test(next.text);
  const size = Math.min(last.size, next.size);
  if (
    next.beside ||
    last.beside ||
    !(closes || setAlike(last, next, open ? 1.5 : 1.28)) ||
    (!closes && colourGap(last.ground, next.ground) > 60 + 200 * last.clutter)
  )
    return false;
  // 新刊 above セット is one name, though 新刊 alone is a badge.
  const joinable =
    [last, next].every(({ kind }) => JOINABLE.includes(kind)) || (last.kind === "badge" && /^セット/.test(next.text));
  if (!open && (!joinable || CLOSED.test(last.text))) return false;
  if (sameRow(a, b)) return b.left > a.left && gapX(a, b) < 0.5 * size;
  return b.top > a.top && gapY(a, b) < 0.55 * size && gapX(a, b) < 0 && misalignment(a, b) < 2 * size;
}

function joinText(lines) {
  const spaced = /[\p{Script=Latin}\p{Script=Hangul},]/u;
  return lines
    .map(({ text }) => text)
    .reduce((all, text) => all + (spaced.test(all.at(-1)) && spaced.test(text[0]) ? " " : "") + text);
}

/** Each block is like its first line, with the `text`, `box` and `kind` of the whole, and its `lines`. */
export function joinBlocks(texts) {
  const order = ({ box, vertical }) => inFlow(box, vertical).top + inFlow(box, vertical).left / 20;
  const waiting = new Set([...texts].sort((a, b) => order(a) - order(b)));
  const blocks = [];
  for (const first of waiting) {
    const lines = [first];
    waiting.delete(first);
    for (const next of waiting) {
      if (!continues(lines.at(-1), next, joinText(lines))) continue;
      lines.push(next);
      waiting.delete(next);
    }
    const text = joinText(lines);
    const kind = lines.length > 3 ? "prose" : lines.length > 1 ? kindOf(text) : first.kind;
    blocks.push({
      ...first,
      text,
      kind,
      lines,
      box: hull(lines.map(({ box }) => box)),
      size: Math.max(...lines.map(({ size }) => size)),
    });
  }
  return blocks;
}
