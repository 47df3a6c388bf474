import { SHARING_LIMITS, toUpload } from "../../../core/sharing.js";
import { getEvent, putEvent } from "../../data/events.js";
import { moveStock } from "../../data/items.js";
import { acknowledge, dequeue, enqueue, isQueued, markRefused, waiting } from "../../data/outbox.js";
import { addSale, insertSales, markSynced, selectSales, voidSale } from "../../data/sales.js";
import { getCursor, setCursor } from "../../data/syncState.js";

export const SALES_FEED = "sales";

async function salesById(tx, ids) {
  const sales = await selectSales(tx, "WHERE id IN (SELECT value FROM json_each(?))", [JSON.stringify(ids)]);
  return new Map(sales.map((sale) => [sale.id, sale]));
}

async function nextUpload(tx) {
  const rows = await waiting(tx, "sale", SHARING_LIMITS.uploadSales);
  if (rows.length === 0) return [];
  const sales = await salesById(
    tx,
    rows.map(({ key }) => key),
  );
  let size = 0;
  return rows
    .map((row) => ({ ...row, sale: toUpload(sales.get(row.key)) }))
    .filter(({ sale }) => (size += sale.lines.length + sale.moves.length) <= SHARING_LIMITS.uploadLines);
}

export async function pushSales({ db, http }) {
  for (let rows; (rows = await db.read(nextUpload)).length > 0;) {
    const { data } = await http.post("/sales", { sales: rows.map(({ sale }) => sale) });
    const taken = rows.filter((row, index) => !data.results[index].refused);
    const refused = rows.filter((row) => !taken.includes(row));
    await db.write(async (tx) => {
      await acknowledge(tx, taken);
      await markRefused(tx, refused);
      // A sale voided while its upload was under way is queued again, and is not synced yet.
      for (const { key } of taken) if (!(await isQueued(tx, "sale", key))) await markSynced(tx, key, true);
    });
  }
}

/** An event that the server knows and this device does not, as after restoring an older backup. */
export async function keepEvent(tx, event) {
  if (!(await getEvent(tx, event.id))) await putEvent(tx, event);
}

async function reconcile(tx, mine, theirs) {
  if (mine.voided && !theirs.voided) {
    await markSynced(tx, mine.id, false);
    await enqueue(tx, "sale", [mine.id]);
  } else if (mine.voided !== theirs.voided || !mine.synced) {
    if (theirs.voided) await voidSale(tx, mine.id);
    await dequeue(tx, "sale", [mine.id]);
    await markSynced(tx, mine.id, true);
  }
}

async function addPulled(tx, circleId, sales) {
  const plain = sales.filter(({ reservationId }) => !reservationId);
  await insertSales(tx, plain);
  await moveStock(
    tx,
    circleId,
    plain.flatMap(({ voided, moves }) => (voided ? [] : moves)),
    -1,
  );
  for (const pickup of sales.filter(({ reservationId }) => reservationId)) {
    // After a restore a reservation can be rung up a second time. Both sales took money, so both stay.
    if (!(await addSale(tx, pickup))) await addSale(tx, { ...pickup, reservationId: null });
  }
}

/** Applying a sale twice changes nothing, so a cursor that starts over is safe. */
async function applyChanges(tx, circleId, { sales, events, cursor }) {
  for (const event of events) await keepEvent(tx, { ...event, circleId });
  const known = await salesById(
    tx,
    sales.map(({ id }) => id),
  );
  for (const theirs of sales) {
    const mine = known.get(theirs.id);
    if (mine?.circleId === circleId) await reconcile(tx, mine, theirs);
  }
  await addPulled(
    tx,
    circleId,
    sales.filter(({ id }) => !known.has(id)).map((sale) => ({ ...sale, synced: true })),
  );
  await setCursor(tx, SALES_FEED, cursor);
}

/** Brings helpers' sales and voids into the owner's books and stock, a page to a transaction. */
export async function pullSales({ db, http, circleId }) {
  let page;
  do {
    const after = await db.read((tx) => getCursor(tx, SALES_FEED));
    page = (await http.get("/sales", { params: { after } })).data;
    if (page.sales.length > 0) await db.write((tx) => applyChanges(tx, circleId, page));
  } while (page.more);
}
