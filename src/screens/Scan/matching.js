import { distance } from "fastest-levenshtein";

/** The share of a name that may be misread while it still looks like an item. */
const TOLERANCE = 0.3;

/** A name without what a reading varies in: width, case, spaces and the brackets around a title. */
export const nameKey = (name) =>
  name
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[\s\p{Ps}\p{Pe}\p{Pi}\p{Pf}"・]/gu, "");

const numbersIn = (key) => String(key.match(/\d+/g));

/** The items on sale, ready for `findMatch`. */
export const toShelf = (items) =>
  [...items].filter(({ deleted }) => !deleted).map((item) => ({ item, key: nameKey(item.name) }));

/** The item most like `name`, as `{item, exact}`, or null. Titles with different numbers are different volumes. */
export function findMatch(name, shelf) {
  const wanted = nameKey(name);
  if (!wanted) return null;
  let best = null;
  for (const { item, key } of shelf) {
    const difference = distance(wanted, key) / Math.max(wanted.length, key.length);
    if (difference > TOLERANCE || numbersIn(key) !== numbersIn(wanted)) continue;
    if (!best || difference < best.difference) best = { item, difference };
  }
  return best && { item: best.item, exact: best.difference === 0 };
}
