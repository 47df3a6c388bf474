import { z } from "zod";
import { LIMITS } from "../../core/limits.js";
import { price } from "../../core/schemas.js";

const MAX_ROWS = 200;

const tidy = (name) =>
  name
    .toWellFormed()
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();
const shorten = (name) => [...name].slice(0, LIMITS.name).join("").trimEnd();

const answer = z.object({ rows: z.array(z.unknown()) });
const row = z.object({
  name: z.string().overwrite(tidy).overwrite(shorten).min(1),
  // An impossible price is left for the seller to fill in. It must never become 0, which means free.
  price: price.nullable().catch(null),
});

/** The distinct, usable `{ name, price }` rows of the model's JSON text. Throws when it has another shape. */
export function readRows(text) {
  const rows = answer.parse(JSON.parse(text)).rows.flatMap((given) => row.safeParse(given).data ?? []);
  const distinct = new Map(rows.map((valid) => [`${valid.price} ${valid.name}`, valid]));
  return [...distinct.values()].slice(0, MAX_ROWS);
}
