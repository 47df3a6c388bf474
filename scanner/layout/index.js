// Turns recognised lines into menu rows. docs/scanning.md describes the steps.
import { LIMITS } from "../../core/limits.js";
import { joinBlocks } from "./blocks.js";
import { hull, inReadingOrder } from "./boxes.js";
import { findCards } from "./cards.js";
import { judgeNames } from "./names.js";
import { pairUp } from "./pairing.js";
import { cutIntoPieces } from "./pieces.js";
import { findPrices, tidy } from "./prices.js";
import { namesSharing } from "./sharedPrices.js";
import { straighten } from "./sheet.js";
import { measureType } from "./type.js";
import { ALONE } from "./wording.js";

/** Far above any menu. They keep a page of small print from taking minutes. */
const LAYOUT_LIMITS = { lines: 400, letters: 200, prices: 100 };

const SURE = { score: 0, lead: 0.8, confidence: 0.85 };
const ALTERNATIVES = 4;
/** Below this a block is plainly a spec or a label, and is not offered as another name. */
const LEAST_MERIT = -3.5;

const clip = (name) => [...name].slice(0, LIMITS.name).join("");

function rowsOf(pair, pairs, blocks) {
  const { slot, block, score, ranked } = pair;
  const rivals = ranked.filter((entry) => entry.block !== block && entry.block.name !== block?.name);
  const row = (tag, named, name, sure) => ({
    name: clip(name),
    price: tag.price,
    box: (named ?? tag).box,
    extent: hull([tag.box, (named ?? tag).box]),
    doubts: {
      name: !sure || named.lines.some(({ confidence }) => confidence < SURE.confidence),
      price: tag.doubtful || tag.confidence < SURE.confidence,
    },
    alternatives: [
      ...new Set([
        ...(named?.lines.length > 1 ? [named.lines[0].text] : []),
        ...rivals.filter((rival) => rival.block.merit > LEAST_MERIT).map((rival) => rival.block.name),
      ]),
    ]
      .filter(Boolean)
      .slice(0, ALTERNATIVES)
      .map(clip),
  });

  const sharing = slot.shared ? namesSharing(pair, pairs, blocks) : [];
  if (sharing.length > 0) return sharing.map((member) => row(slot, member.block, member.name, false));
  if (!block)
    return slot.tags
      .filter(({ marked, free }) => marked && !free)
      .map((tag) => row(tag, undefined, tag.variant ?? "", false));

  const sure = score > SURE.score && score - (rivals[0]?.score ?? -Infinity) > SURE.lead;
  const hasSiblings = slot.tags.length > 1 || pairs.some((other) => other !== pair && other.block === block);
  const variantOf = ({ variant }) => (variant && (hasSiblings || !ALONE.test(variant)) ? ` ${variant}` : "");
  return slot.tags.map((tag) => row(tag, block, block.name + variantOf(tag), sure));
}

function findRows(lines, picture, sheet) {
  const measure = (piece) =>
    Object.assign(piece, measureType(picture, sheet.frameOf(piece.box, piece.angle), piece.vertical));
  const pieces = cutIntoPieces(lines, measure);
  if (pieces.tags.length === 0) return [];
  const cards = findCards(picture, sheet);
  const placed = (piece) => Object.assign(piece, { patches: cards.groundOf(piece) });
  const tags = pieces.tags.slice(0, LAYOUT_LIMITS.prices).map(placed);
  const page = hull(lines.map(({ box }) => box));
  const blocks = judgeNames(joinBlocks(pieces.texts).map(placed), tags, page);
  const pairs = pairUp(tags, blocks, page, cards);

  // A photo of a table shows price tags that repeat the sheet.
  const rows = pairs.flatMap((pair) => rowsOf(pair, pairs, blocks));
  return inReadingOrder(
    rows.filter(
      (row, index) => rows.findIndex(({ name, price }) => name === row.name && price === row.price) === index,
    ),
  );
}

/**
 * The `rows` and `lines` of core/menuProtocol.js. A recognised line is `{text, confidence, vertical}` on a frame
 * (see read/frames.js), and `picture` is the RGBA image that it was read from.
 */
export function findMenu(recognised, picture) {
  const usable = recognised
    .filter(({ text, width, height }) => text.trim() && width >= 1 && height >= 1)
    .slice(0, LAYOUT_LIMITS.lines);
  const sheet = straighten(usable, picture);
  const lines = usable.map((line) => ({
    ...line,
    text: line.text.slice(0, LAYOUT_LIMITS.letters),
    vertical: Boolean(line.vertical),
    box: sheet.boxOf(line),
  }));
  return {
    rows: findRows(lines, picture, sheet).map(({ extent, ...row }) => ({ ...row, box: sheet.cropOf(row.box) })),
    lines: lines.map(({ text, box }) => ({
      text,
      price: findPrices(tidy(text))[0]?.price ?? null,
      box: sheet.cropOf(box),
    })),
  };
}
