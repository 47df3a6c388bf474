import { putHelpedCircle, updateOwnCircle } from "../../src/data/circles.js";
import { correctStock } from "../../src/data/corrections.js";
import { getActiveEvent, putEvent, setActiveEvent } from "../../src/data/events.js";
import { deleteItem, saveItem } from "../../src/data/items.js";
import { putPage } from "../../src/data/reservationPages.js";
import { voidSale } from "../../src/data/sales.js";
import { setSetting } from "../../src/data/settings.js";
import { startChecklist } from "../../src/screens/Checklist/queries.js";
import { putExpense } from "../../src/screens/Expenses/queries.js";
import { sell, setUpBooth } from "./booth.js";

export const AWKWARD_NAME = "新刊「髙〜」🌸 한글 é";
export const AWKWARD_MEMO = 'a, "b"\nc';
export const COVER =
  "data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==";

/** Sells one ¥700 item for another circle, as a helper does, and leaves the Register at that booth. */
export async function helpAnotherBooth(db) {
  const [circleId, eventId] = [db.newId(), db.newId()];
  const itemId = await db.write(async (tx) => {
    await putHelpedCircle(tx, { id: circleId, name: "月見堂", taxMode: "included", taxRate: 1000 });
    await putEvent(tx, { id: eventId, circleId, name: "文学フリマ", type: "listed", date: "2026-11-23" });
    await setActiveEvent(tx, eventId);
    return saveItem(tx, { circleId, name: "歌集", price: 700, stock: 5 });
  });
  return sell(db, { [itemId]: 1 });
}

/** Puts at least one record into every table that a backup holds. */
export async function setUpFullBooth(db) {
  const { circle, itemIds } = await setUpBooth(db, [
    { name: AWKWARD_NAME, price: 500, stock: 10, image: COVER },
    { name: "ポストカード", price: 100, stock: 1, adult: true },
    { name: "委託クッキー", price: 300, stock: 5, consignment: true, taxRate: 800 },
    { name: "既刊", price: 400, stock: 3 },
  ]);
  const [book, card, cookies, old] = itemIds;
  const circleId = circle.id;
  const reservationId = db.newId();
  const { id: eventId } = await db.read(getActiveEvent);
  const set = await db.write(async (tx) => {
    await updateOwnCircle(tx, { invoiceNumber: "T1234567890123" });
    await correctStock(tx, { id: book, circleId }, { reason: "sample", qty: 1 });
    await putExpense(tx, { id: tx.newId(), date: "2026-12-01", category: "printing", amount: 18000, note: "50部" });
    await startChecklist(tx, ["釣り銭", "敷き布"]);
    await setSetting(tx, "listing", { space: "東A-12b", description: "", images: ["data:image/jpeg;base64,/9j/"] });
    await putPage(tx, { eventId, published: false, cutoffAt: tx.now(), pageSlug: null });
    await tx.run("INSERT INTO cash_boxes VALUES (?, 10000, ?, ?)", [eventId, '{"500":3,"1000":9}', tx.now()]);
    await tx.run("INSERT INTO reservations VALUES (?, ?, 1, 'みかん', 'open', ?)", [reservationId, eventId, tx.now()]);
    await tx.run("INSERT INTO reservation_lines VALUES (?, ?, 2)", [reservationId, book]);
    const components = [book, card].map((itemId) => ({ itemId, qty: 1 }));
    return saveItem(tx, { circleId, name: "新刊セット", price: 550, components });
  });
  await sell(db, { [book]: 2 }, { reservationId, received: 5000, memo: AWKWARD_MEMO });
  await sell(db, { [set]: 2, [cookies]: 1 }, { method: "cashless" });
  const mistake = await sell(db, { [old]: 1 });
  await helpAnotherBooth(db);
  await db.write(async (tx) => {
    await voidSale(tx, mistake.id);
    await deleteItem(tx, old);
    await setActiveEvent(tx, eventId);
  });
  return { circle, itemIds };
}
