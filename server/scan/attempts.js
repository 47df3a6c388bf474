// An attempt holds one credit until it has a result, has failed, or its time is up. A hold is no ledger entry, so
// a process that dies in mid-scan leaves nothing to undo.
import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { lockCircle } from "../devices/queries.js";
import { ApiError } from "../errors.js";
import { DAY_MS } from "../housekeeping.js";
import { debitCredit, readCredits } from "../wallet/ledger.js";
import { scanFailure } from "./failures.js";

export const FAILURES_PER_DAY = 20;
const POLL_MS = 200;

const isHolding = (attempt) => !attempt.result && !attempt.failure && attempt.held_until > Date.now();
const findAttempt = (db, id) => db("scan_attempts").where({ id }).first();

/** Holds a credit and gives `{ id, isNew: true }`, or gives the `{ id }` of this scan's running or paid attempt. */
export function beginAttempt(db, config, { circleId, scanId, heldUntil }) {
  return db.transaction(async (trx) => {
    await lockCircle(trx, circleId);
    const recent = await trx("scan_attempts")
      .where({ circle_id: circleId })
      .where("held_until", ">", Date.now() - DAY_MS)
      .where((attempt) => attempt.whereNull("result").orWhere({ scan_id: scanId }));

    const same = recent.find((attempt) => attempt.scan_id === scanId && (attempt.result || isHolding(attempt)));
    if (same) return { id: same.id };
    if ((await readCredits(trx, config, circleId)) <= recent.filter(isHolding).length) {
      throw new ApiError(402, "no_credits");
    }
    // Running attempts count too, or starting many at once would pass the cap.
    if (recent.length >= FAILURES_PER_DAY) throw new ApiError(429, "scan_limit");

    const id = randomUUID();
    await trx("scan_attempts").insert({ id, circle_id: circleId, scan_id: scanId, held_until: heldUntil });
    return { id, isNew: true };
  });
}

/** Debits the held credit and keeps the rows for a replay, both or neither. */
export function completeAttempt(db, config, { circleId, id, rows }) {
  return db.transaction(async (trx) => {
    await lockCircle(trx, circleId);
    // A lapsed hold's credit may have gone to another scan.
    if (!isHolding(await findAttempt(trx, id))) throw scanFailure("scan_timeout");
    await trx("scan_attempts")
      .where({ id })
      .update({ result: JSON.stringify(rows) });
    await debitCredit(trx, config, circleId, id);
  });
}

export const failAttempt = (db, id, failure) => db("scan_attempts").where({ id }).update({ failure });

/** The rows, or the failure, of an attempt that this or another process may still be running. */
export async function awaitAttempt(db, id) {
  for (;;) {
    const attempt = await findAttempt(db, id);
    if (attempt.result) return JSON.parse(attempt.result);
    if (!isHolding(attempt)) throw scanFailure(attempt.failure ?? "scan_timeout");
    await sleep(POLL_MS);
  }
}

export const forgetOldAttempts = (db) =>
  db("scan_attempts")
    .where("held_until", "<", Date.now() - DAY_MS)
    .delete();
