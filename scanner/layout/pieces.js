// Cuts each line into its prices and the text around them.
import { distance, gapX, gapY, median, misalignment, sameRow } from "./boxes.js";
import { findPrices, tidy } from "./prices.js";
import { setAlike } from "./type.js";
import { isVariant, kindOf, letterCount, priceLabelLetters, withoutPriceLabel } from "./wording.js";

const advance = (text) => [...text].reduce((sum, letter) => sum + (letter < "\u2000" ? 0.58 : 1), 0);

/** The part of a line's box that holds the letters from `start` to `end`. */
function slice({ text, box, vertical }, start, end) {
  const [from, to] = vertical ? ["top", "bottom"] : ["left", "right"];
  const at = (index) => box[from] + ((box[to] - box[from]) * advance(text.slice(0, index))) / advance(text);
  return { ...box, [from]: at(start), [to]: at(end) };
}

// What follows a price is usually its unit or tax note.
const AFTERWORD = /^[\s!/(]*(?:税込み?|[1一]?[枚冊個部点本回]|です|each|均一)?[\s!)]*/i;

function cutLine(line) {
  const prices = findPrices(line.text);
  const textPiece = (text, start, end, extra) => ({
    ...line,
    text,
    box: slice(line, start, end),
    kind: kindOf(text),
    ...extra,
  });
  if (prices.length === 0) return { tags: [], texts: [textPiece(line.text.trim(), 0, line.text.length)] };

  const [tags, texts] = [[], []];
  prices.forEach(({ start, end, ...price }, index) => {
    const from = prices[index - 1]?.end ?? 0;
    const tag = { ...line, ...price, box: slice(line, start, end) };
    const lead = withoutPriceLabel(line.text.slice(from, start).replace(from > 0 ? AFTERWORD : "", ""));
    if (isVariant(lead))
      Object.assign(tag, { variant: lead.replace(/^[※・]|[:\s]+$/g, ""), box: slice(line, from, end) });
    else if (letterCount(lead) > 1) texts.push(textPiece(lead, from, start, { beside: tag }));
    else tag.box = slice(line, from, end);
    tags.push(tag);
  });

  const { start, end, free } = prices.at(-1);
  const rest = line.text.slice(end).replace(AFTERWORD, "");
  if (isVariant(rest)) tags.at(-1).variant ??= rest.replace(/[()]/g, "");
  // "無配ペーパー" is a name and its own price.
  else if (letterCount(rest) > 1)
    texts.push(
      textPiece(free && !/^\s/.test(line.text.slice(end)) ? line.text.slice(start) : rest, end, line.text.length, {
        beside: tags.at(-1),
      }),
    );
  return { tags, texts };
}

/** A label, a variant or a 各 that was found as a line of its own belongs to the price on its right. */
function attachLabel(tag, texts) {
  const label = texts.find(({ box, text, size, kind }) => {
    const gap = sameRow(box, tag.box) && box.left < tag.box.left ? gapX(box, tag.box) / tag.size : Infinity;
    return isVariant(text)
      ? gap < 3
      : gap < 1 &&
          (kind === "label" || priceLabelLetters(text) > (size < 0.8 * tag.size || text.startsWith("会") ? 0 : 1));
  });
  if (!label) return;
  label.kind = "label";
  tag.box = { ...tag.box, left: label.box.left };
  if (isVariant(label.text)) tag.variant ??= label.text;
  tag.shared ||= /各$/.test(label.text);
}

/** The reader often loses a bullet, so a line set like the bulleted one next to it is taken as part of the list. */
function completeLists(texts) {
  const bullets = texts.filter(({ kind }) => kind === "bullet");
  const adjoins = (text, bullet) =>
    setAlike(text, bullet, 1.15) &&
    gapY(text.box, bullet.box) < text.size &&
    misalignment(text.box, bullet.box) < 1.5 * text.size &&
    text.weight < 1.25 * bullet.weight;
  for (const text of texts)
    if (text.kind === "title" && bullets.some((bullet) => adjoins(text, bullet))) text.kind = "bullet";
}

/** `tags` are the prices that the menu asks, and `texts` everything else, each with its `kind`. `measure` adds how a piece is set. */
export function cutIntoPieces(lines, measure) {
  const pieces = lines.map((line) => cutLine({ ...line, text: tidy(line.text) }));
  const [found, texts] = [
    pieces.flatMap(({ tags }) => tags).map(measure),
    pieces.flatMap((piece) => piece.texts).map(measure),
  ];
  // A number with no mark is a price only if it is set like one: as large as other prices, or larger than most text.
  const markedSize = median(found.filter(({ marked }) => marked).map(({ size }) => size)) ?? 0;
  const leastSize = Math.min(0.6 * markedSize, median(texts.map(({ size }) => size)) ?? 0);
  const replaced = (tag) =>
    tag.struck &&
    found.some(
      (other) => other.price > 0 && other.price < tag.price && distance(other.box, tag.box) < 2.5 * other.size,
    );
  const tags = found.filter((tag) => (tag.marked || tag.size > leastSize) && !replaced(tag));
  for (const tag of tags) attachLabel(tag, texts);
  completeLists(texts);
  return { tags, texts };
}
