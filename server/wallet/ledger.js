// The ledger only grows. It has two books: "real", and "local" for what the local Billing granted for free,
// which counts only while the server accepts local receipts.
import { randomUUID } from "node:crypto";
import { lockCircle } from "../devices/queries.js";
import { ApiError } from "../errors.js";

const entries = (db, circleId, books) => db("ledger").where({ circle_id: circleId }).whereIn("book", books);
const booksInUse = ({ localBilling }) => (localBilling ? ["real", "local"] : ["real"]);
const balance = async (db, circleId, books) => (await entries(db, circleId, books).sum({ sum: "credits" }))[0].sum ?? 0;

const enter = (trx, circleId, entry) => trx("ledger").insert({ ...entry, circle_id: circleId, created_at: Date.now() });

export const readCredits = (db, config, circleId) => balance(db, circleId, booksInUse(config));

export const readPurchasedDays = (db, config, circleId) =>
  entries(db, circleId, booksInUse(config))
    .whereNotNull("event_date")
    .groupBy("event_date")
    .orderBy("event_date")
    .pluck("event_date");

/** Enters a verified purchase, once. A day that is already bought leaves the receipt unused, for another day. */
export function enterPurchase(db, config, circleId, { id, book, credits, eventDate }) {
  return db.transaction(async (trx) => {
    await lockCircle(trx, circleId);
    const earlier = await trx("ledger").where({ id }).first("circle_id");
    if (earlier && earlier.circle_id !== circleId) throw new ApiError(422, "receipt_invalid");
    if (earlier) return;
    if ((await readPurchasedDays(trx, config, circleId)).includes(eventDate)) {
      throw new ApiError(409, "already_purchased");
    }
    await enter(trx, circleId, { id, book, credits, event_date: eventDate });
  });
}

/** Takes one credit, a free one first. The caller has locked the circle and holds the credit. */
export async function debitCredit(trx, config, circleId, attemptId) {
  const hasFree = config.localBilling && (await balance(trx, circleId, ["local"])) > 0;
  await enter(trx, circleId, { id: `scan:${attemptId}`, book: hasFree ? "local" : "real", credits: -1 });
}

/** The operator's gift. Gives the new real balance, or undefined when there is no such circle. */
export function grantCredits(db, circleId, credits) {
  return db.transaction(async (trx) => {
    if (!(await lockCircle(trx, circleId))) return undefined;
    await enter(trx, circleId, { id: `operator:${randomUUID()}`, book: "real", credits });
    return balance(trx, circleId, ["real"]);
  });
}
