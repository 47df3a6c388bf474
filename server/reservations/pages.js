import { randomBytes } from "node:crypto";
import { lockCircle } from "../devices/queries.js";
import { putEvent } from "../sharing/events.js";

/** 128 random bits, for an address that cannot be guessed. Hex, since apps cut a trailing - or _ off a link. */
export const newKey = () => randomBytes(16).toString("hex");

const withEvents = (db) =>
  db("reservation_pages as page")
    .join("shared_events as event", { "event.circle_id": "page.circle_id", "event.id": "page.event_id" })
    .select("page.*", "event.name", "event.type", "event.date");

const toPage = (row) =>
  row && {
    pageSlug: row.slug,
    event: { id: row.event_id, circleId: row.circle_id, name: row.name, type: row.type, date: row.date },
    version: row.version,
    published: Boolean(row.published),
    cutoffAt: row.cutoff_at,
    lastNumber: row.last_number,
    lastChange: row.last_change,
  };

export const findPage = async (db, slug) => toPage(await withEvents(db).where({ slug }).first());

export const findEventPage = async (db, circleId, eventId) =>
  toPage(await withEvents(db).where({ "page.circle_id": circleId, event_id: eventId }).first());

export const listPages = async (db, circleId) => (await withEvents(db).where("page.circle_id", circleId)).map(toPage);

/** Publishes, unpublishes or moves the cutoff, unless the server has this version or a later one. */
export async function savePage(trx, circleId, { version, event, published, cutoffAt }) {
  await lockCircle(trx, circleId);
  const stored = await findEventPage(trx, circleId, event.id);
  if (stored?.version >= version) return { applied: false, version: stored.version, pageSlug: stored.pageSlug };
  const slug = stored?.pageSlug ?? newKey();
  const settings = { version, published, cutoff_at: cutoffAt };
  await putEvent(trx, circleId, event);
  await trx("reservation_pages")
    .insert({ slug, circle_id: circleId, event_id: event.id, last_number: 0, last_change: 0, ...settings })
    .onConflict("slug")
    .merge(Object.keys(settings));
  return { applied: true, version, pageSlug: slug };
}

/**
 * Numbers a change to the page's reservations, under the circle's lock. Numbers keep up with the time, so that a
 * database restored from a backup does not reuse ones that the owner's cursor has passed.
 */
export async function nextChange(trx, page, lastNumber = page.lastNumber) {
  const change = Math.max(page.lastChange + 1, Date.now());
  await trx("reservation_pages")
    .where({ slug: page.pageSlug })
    .update({ last_change: change, last_number: lastNumber });
  return change;
}
