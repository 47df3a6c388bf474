import { getEvent } from "../../data/events.js";
import { loadItems, putItem } from "../../data/items.js";
import { acknowledge, enqueue, enqueueAbove, waiting } from "../../data/outbox.js";
import { getPage, listPages, putPage } from "../../data/reservationPages.js";
import { mergeReservations } from "../../data/reservations.js";
import { getCursor, setCursor } from "../../data/syncState.js";
import { keepEvent } from "./sales.js";

/** Reservations in one transaction, so that a sale never waits long for the database. */
const MERGE_AT_ONCE = 500;

async function nextPage(tx, published) {
  for (const row of await waiting(tx, "page")) {
    const page = await getPage(tx, row.key);
    if (page.published !== published) continue;
    return { row, body: { version: row.seq, event: await getEvent(tx, row.key), published, cutoffAt: page.cutoffAt } };
  }
  return null;
}

/** Sends the pending settings of the pages that are to be `published`, or of those that are not. */
export async function pushPages({ db, http }, { published }) {
  for (let next; (next = await db.read((tx) => nextPage(tx, published)));) {
    const { row, body } = next;
    const { applied, version, pageSlug } = (await http.post("/reservations/settings", body)).data;
    await db.write(async (tx) => {
      await putPage(tx, { ...(await getPage(tx, row.key)), pageSlug });
      await (applied ? acknowledge(tx, [row]) : enqueueAbove(tx, row, version));
    });
  }
}

/** A page is as the server has it, unless a change is pending. Gives each page with this device's cursor. */
async function applyPages(tx, pages) {
  const cursors = [];
  for (const { event, lastChange, ...page } of pages) {
    await keepEvent(tx, event);
    if (!(await getPage(tx, event.id)).pending) await putPage(tx, { ...page, eventId: event.id });
    cursors.push({ eventId: event.id, lastChange, after: await getCursor(tx, event.id) });
  }
  // A backup can hold a page that was switched on and had not reached the server.
  for (const { eventId, published } of await listPages(tx)) {
    const missing = published && !pages.some(({ event }) => event.id === eventId);
    if (missing && !(await getPage(tx, eventId)).pending) await enqueue(tx, "page", [eventId]);
  }
  return cursors;
}

/** An item newer than a restored backup comes back as a deleted one, so that its reservation can be rung up. */
async function keepItems(tx, circleId, reservations) {
  const items = await loadItems(tx, circleId);
  const lines = new Map(reservations.flatMap(({ lines }) => lines).map((line) => [line.itemId, line]));
  for (const { itemId: id, name, unitPrice: price, taxRate } of lines.values()) {
    if (items.has(id)) continue;
    const unknown = { stock: 0, consignment: false, adult: false, components: null, sort: 0, deleted: true };
    await putItem(tx, { ...unknown, id, circleId, name, price, taxRate });
  }
}

export async function pullReservations({ db, http, circleId }) {
  const { pages } = (await http.get("/reservations/settings")).data;
  for (const { eventId, lastChange, after } of await db.write((tx) => applyPages(tx, pages))) {
    if (lastChange <= after) continue;
    const { reservations, cursor } = (await http.get("/reservations", { params: { eventId, after } })).data;
    do {
      const part = reservations.splice(0, MERGE_AT_ONCE);
      await db.write(async (tx) => {
        await keepItems(tx, circleId, part);
        await mergeReservations(tx, eventId, part);
        if (reservations.length === 0) await setCursor(tx, eventId, cursor);
      });
    } while (reservations.length > 0);
  }
}
