import { SHARING_LIMITS } from "../../core/sharing.js";
import { findEvents, listEvents } from "./events.js";
import { listGrants } from "./members.js";
import { addToTotals } from "./totals.js";

/** Sales in one transaction. SQLite takes at most 500 rows in a statement. */
export const BATCH_SALES = 400;

const keyOf = (...parts) => parts.join(" ");

/** Gives `sellsUntil(upload)`: the time of the latest sale that the device may add to that event, if it has a place. */
async function loadAccess(db, uploads) {
  const owned = uploads.filter(({ byHelper }) => !byHelper).map(({ sale }) => [sale.circleId, sale.eventId]);
  const helpers = uploads.filter(({ byHelper }) => byHelper).map(({ deviceId }) => deviceId);
  const until = new Map();
  for (const { circleId, eventId } of owned.length > 0 ? await findEvents(db, owned) : []) {
    until.set(keyOf(circleId, eventId, "owner"), Infinity);
  }
  for (const { circleId, eventId, deviceId, sellsUntil } of helpers.length > 0 ? await listGrants(db, helpers) : []) {
    const key = keyOf(circleId, eventId, deviceId);
    until.set(key, Math.max(until.get(key) ?? 0, sellsUntil ?? Infinity));
  }
  return ({ sale, byHelper, deviceId }) => until.get(keyOf(sale.circleId, sale.eventId, byHelper ? deviceId : "owner"));
}

/**
 * Locks the circles' clocks, in one order so that processes cannot deadlock, and gives `nextChange(circleId)`.
 * The lock makes changes commit in the order of their numbers, so a cursor skips none. Ticks keep up with the time,
 * so that a database restored from a backup does not reuse numbers that devices have already passed.
 */
async function lockClocks(trx, circleIds) {
  const rows = await trx("sale_clocks")
    .insert(circleIds.toSorted().map((id) => ({ circle_id: id, tick: Date.now() })))
    .onConflict("circle_id")
    .merge({
      tick: trx.raw("case when excluded.tick > sale_clocks.tick then excluded.tick else sale_clocks.tick + 1 end"),
    })
    .returning(["circle_id", "tick"]);
  const ticks = new Map(rows.map((row) => [row.circle_id, row.tick]));
  let index = 0;
  return (circleId) => ticks.get(circleId) * BATCH_SALES + index++;
}

const bodyOf = ({ voided, ...sale }) => JSON.stringify(sale);

function refusalOf({ sale, deviceId, byHelper }, stored, sellsUntil) {
  if (!byHelper || stored?.device_id === deviceId) return null;
  // A helper's new phone may repeat what the old one sent, but nobody voids or replaces another helper's sale.
  if (stored) return stored.body === bodyOf(sale) && (stored.voided || !sale.voided) ? null : "sale_conflict";
  if (sale.reservationId) return "invalid_sale";
  return Date.parse(sale.at) <= sellsUntil ? null : "not_member";
}

async function merge(trx, bus, uploads, sellsUntil) {
  const nextChange = await lockClocks(trx, [...new Set(uploads.map(({ sale }) => sale.circleId))]);
  const keys = uploads.map(({ sale }) => [sale.circleId, sale.id]);
  const found = await trx("shared_sales").whereIn(["circle_id", "id"], keys);
  const rows = new Map(found.map((row) => [keyOf(row.circle_id, row.id), row]));
  const changed = new Map();
  const entries = [];
  const refusals = new Map();

  for (const upload of uploads) {
    const { circleId, id, voided } = upload.sale;
    const stored = rows.get(keyOf(circleId, id));
    refusals.set(upload, refusalOf(upload, stored, sellsUntil(upload)));
    if (refusals.get(upload) || (stored && (stored.voided || !voided))) continue;

    // The first upload is the sale. A later one can only void it.
    const first = stored ?? {
      circle_id: circleId,
      id,
      device_id: upload.deviceId,
      by_helper: upload.byHelper,
      body: bodyOf(upload.sale),
    };
    const row = { ...first, voided, change: nextChange(circleId) };
    for (const map of [rows, changed]) map.set(keyOf(circleId, id), row);
    const effect = stored ? { sale: JSON.parse(stored.body), sign: -1 } : { sale: upload.sale, sign: voided ? 0 : 1 };
    entries.push({ ...effect, change: row.change });
  }

  if (changed.size > 0) {
    await trx("shared_sales")
      .insert([...changed.values()])
      .onConflict(["circle_id", "id"])
      .merge(["voided", "change"]);
    await addToTotals(trx, entries);
    const circleIds = new Set(entries.map(({ sale }) => sale.circleId));
    await bus.publish(
      trx,
      [...circleIds].map((circleId) => ({ circleId, type: "totals" })),
    );
  }
  return refusals;
}

/**
 * Stores the sales of several `{device, sales}` requests in one transaction, with as many statements as one sale
 * takes. Gives, for each request, each sale's refusal code, or null where the server now has the sale.
 */
export async function storeSales(db, bus, requests) {
  const byRequest = requests.map(({ device, sales }) =>
    sales.map((sale) => ({ sale, deviceId: device.id, byHelper: sale.circleId !== device.circleId })),
  );
  const sellsUntil = await loadAccess(db, byRequest.flat());
  const admitted = byRequest.flat().filter((upload) => sellsUntil(upload) !== undefined);
  const refusals =
    admitted.length > 0 ? await db.transaction((trx) => merge(trx, bus, admitted, sellsUntil)) : new Map();
  return byRequest.map((uploads) =>
    uploads.map((upload) => (refusals.has(upload) ? refusals.get(upload) : "not_member")),
  );
}

const changedAfter = (db, circleId, cursor) =>
  db("shared_sales").where({ circle_id: circleId }).where("change", ">", cursor);

/** One page of a circle's sales as they now stand, in the order of their last change, with their events. */
export async function listChanges(db, circleId, after) {
  const rows = await changedAfter(db, circleId, after).orderBy("change").limit(SHARING_LIMITS.pullSales);
  const sales = rows.map((row) => ({ ...JSON.parse(row.body), deviceId: row.device_id, voided: Boolean(row.voided) }));
  const eventIds = new Set(sales.map(({ eventId }) => eventId));
  return {
    sales,
    events: rows.length > 0 ? (await listEvents(db, circleId)).filter(({ id }) => eventIds.has(id)) : [],
    cursor: rows.at(-1)?.change ?? after,
    more: rows.length === SHARING_LIMITS.pullSales,
  };
}

/** The stock taken by helpers' live sales that arrived after a cursor, as `{itemId, qty}`. */
export async function movesAfter(db, circleId, cursor) {
  const bodies = await changedAfter(db, circleId, cursor).where({ by_helper: true, voided: false }).pluck("body");
  return bodies.flatMap((body) => JSON.parse(body).moves);
}
