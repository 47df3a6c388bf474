import { businessDate } from "../../core/dates.js";
import { daysBefore, USAGE_DAYS } from "../../core/usage.js";

// Anyone can send counts, so this bounds the table. The app has far fewer screens.
const NAMES_PER_DAY = 200;

async function addCount(trx, { day, name, count }) {
  if (await trx("usage_counts").where({ day, name }).increment("count", count)) return;
  const [{ names }] = await trx("usage_counts").where({ day }).count({ names: "*" });
  if (names >= NAMES_PER_DAY) return;
  await trx("usage_counts")
    .insert({ day, name, count })
    .onConflict(["day", "name"])
    .merge({ count: trx.raw("usage_counts.count + excluded.count") });
}

/** Adds a batch to the totals, once. Only its id is kept, to know it again. */
export function addUsage(db, { batchId, counts }) {
  const now = Date.now();
  const [first, last] = [daysBefore(now, USAGE_DAYS), daysBefore(now, -1)];
  // Two batches that lock their rows in the same order cannot deadlock.
  const recent = counts
    .filter(({ day }) => first <= day && day <= last)
    .sort((a, b) => (a.day + a.name < b.day + b.name ? -1 : 1));
  return db.transaction(async (trx) => {
    const batch = { id: batchId, received_on: businessDate(now) };
    const added = await trx("usage_batches").insert(batch).onConflict().ignore().returning("id");
    if (added.length === 0) return;
    for (const row of recent) await addCount(trx, row);
  });
}

export const readUsage = (db, days) =>
  db("usage_counts").where("day", ">", daysBefore(Date.now(), days)).orderBy(["day", "name"]);

export const forgetOldBatches = (db) =>
  db("usage_batches")
    .where("received_on", "<", daysBefore(Date.now(), USAGE_DAYS + 1))
    .delete();
