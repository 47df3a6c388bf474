// The review's rules. A candidate is a scanned row as its form holds it, so its price and stock are typed text.
import { z } from "zod";
import { countField, optionalField, yenField } from "../../../core/fields.js";
import { LIMITS } from "../../../core/limits.js";
import { parseYen } from "../../../core/numbers.js";
import { name, price, whole } from "../../../core/schemas.js";
import { saveItem } from "../../data/items.js";
import { nearest } from "./geometry.js";
import { findMatch, nameKey } from "./matching.js";

const MAX_ALTERNATIVES = 4;

const boxesPriced = (lines, price) =>
  lines.filter((line) => price !== null && line.price === price).map(({ box }) => box);

/** A scanned row, or with none a blank one, as a candidate. A cloud row has only a name and a price. */
export const toCandidate = ({ name = "", price = null, box, doubts, alternatives = [] } = {}, lines = []) => ({
  ticked: true,
  name,
  price: price === null ? "" : String(price),
  stock: "",
  /** Where on the picture each value was read. */
  boxes: { name: box ?? null, price: (box && nearest(boxesPriced(lines, price), box)) ?? null },
  doubts: { name: Boolean(doubts?.name), price: Boolean(doubts?.price) },
  alternatives: alternatives.slice(0, MAX_ALTERNATIVES),
  /** The seller's answers to "update this item?", by item id. */
  updates: {},
});

/** Rows start ticked, except those that lack a value or repeat an earlier one, as price tags in a photo do. */
export function toCandidates({ rows, lines }) {
  const seen = new Set();
  return rows.map((row) => {
    const candidate = toCandidate(row, lines);
    const key = `${nameKey(candidate.name)} ${candidate.price}`;
    const ticked = Boolean(candidate.name && candidate.price) && !seen.has(key);
    seen.add(key);
    return { ...candidate, ticked };
  });
}

/** A candidate with a `field` that the seller has set, which ends any doubt about it. `box` is where they found it. */
export const settle = (candidate, field, value, box = candidate.boxes[field]) => ({
  ...candidate,
  [field]: value,
  boxes: { ...candidate.boxes, [field]: box },
  doubts: { ...candidate.doubts, [field]: false },
});

/** A candidate under another name, with the old one a tap away. */
export function rename(candidate, name, box) {
  const others = new Set([candidate.name, ...candidate.alternatives].filter((other) => other && other !== name));
  return { ...settle(candidate, "name", name, box), alternatives: [...others].slice(0, MAX_ALTERNATIVES) };
}

const UNSPACED = /[\u3000-\u30ff\u3400-\u9fff\uff00-\uffef]/;
const joinLines = (first, second) =>
  [first, second].join(UNSPACED.test(first.slice(-1)) && UNSPACED.test(second[0]) ? "" : " ").trim();

/**
 * A candidate with a tapped `line` of the picture in its `field`: "name", "more" to lengthen the name, or "price".
 * A line that is only a price goes to the price in any case. Null if a price is wanted and the line has none.
 */
export function fillFrom(candidate, field, { text, price, box }) {
  const priced = price === null ? null : settle(candidate, "price", String(price), box);
  if (field === "price" || (priced && parseYen(text) !== null)) return priced;
  if (field === "more") return rename(candidate, joinLines(candidate.name, text));
  return rename(priced && !candidate.price ? priced : candidate, text, box);
}

/** The item on the `shelf` that a candidate looks like, and whether saving will `update` it. Only the same name does so unasked. */
export function matchOf({ name, updates }, shelf) {
  const match = findMatch(name, shelf);
  return match && { item: match.item, update: updates[match.item.id] ?? match.exact };
}

const tickedRow = z.object({
  ticked: z.literal(true),
  name,
  price: yenField(price),
  stock: optionalField(countField(whole(0, LIMITS.stock))),
  updates: z.record(z.string(), z.boolean()),
});

/** Checks the ticked candidates, and gives the `saveItem` fields of each. An updated item keeps its name. */
export const reviewSchema = (shelf) =>
  z
    .object({ rows: z.array(z.discriminatedUnion("ticked", [tickedRow, z.object({ ticked: z.literal(false) })])) })
    .transform(({ rows }, context) => {
      const changes = [];
      for (const [index, row] of rows.entries()) {
        if (!row.ticked) continue;
        const match = matchOf(row, shelf);
        const item = match?.update ? match.item : null;
        if (item && changes.some(({ id }) => id === item.id)) {
          context.addIssue({ code: "custom", message: "updatedTwice", path: ["rows", index, "name"] });
        }
        const counted = row.stock !== null && !item?.components && { stock: row.stock };
        changes.push({ ...(item ? { id: item.id } : { name: row.name }), price: row.price, ...counted });
      }
      return { changes };
    });

export async function saveChanges(tx, circleId, changes) {
  for (const change of changes) await saveItem(tx, { circleId, ...change });
}
