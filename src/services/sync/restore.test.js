import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { backupText, restoreText } from "../../../test/support/backup.js";
import { openPhone } from "../../../test/support/phone.js";
import { startServer } from "../../../test/support/server.js";
import { reserve } from "../../../test/support/sharing.js";
import { addEvent } from "../../data/events.js";
import { saveItem } from "../../data/items.js";
import { countUnsentSales } from "../../data/outbox.js";
import { cancelReservations } from "../../data/reservations.js";
import { createAccount } from "../createAccount.js";

let server;
before(async () => (server = await startServer()));
after(() => server.close());

const newPhone = (items) => openPhone(() => server.app, items);

/** A backup made first thing, then a day: of 20 copies, 3 sold by a helper, 2 picked up and 4 still reserved. */
async function backUpThenSell() {
  const [owner, helper] = [await newPhone([{ name: "新刊", price: 500, stock: 20 }]), await newPhone()];
  const [book] = owner.itemIds;
  const backup = await backupText(owner.db);
  await owner.changePage({ published: true });
  await owner.sync.createSession();
  await owner.settle();
  await helper.join(owner);
  const url = `${server.url}/r/${(await owner.page()).pageSlug}`;
  for (const qty of [2, 4, 1]) await reserve(url, { [book]: qty });
  await helper.sell({ [book]: 3 });
  await helper.settle();
  await owner.settle();
  const [picked, , cancelled] = await owner.reservations();
  await owner.sell({ [book]: 2 }, { reservationId: picked.id });
  await owner.db.write((tx) => cancelReservations(tx, [cancelled.id]));
  await owner.settle();

  async function assertCaughtUp(phone) {
    const { stock, reserved } = (await phone.booth()).items.get(book);
    assert.deepEqual([await phone.takings(), stock, reserved], [2500, 15, 4]);
    assert.deepEqual(
      (await phone.reservations()).map(({ status }) => status),
      ["picked", "open", "cancelled"],
    );
    assert.ok(url.endsWith((await phone.page()).pageSlug) && (await phone.page()).published);
    assert.equal((await phone.session()).totals.total, 2500);
    await helper.settle();
    assert.equal((await helper.booth()).items.get(book).stock, 11);
  }
  return { owner, helper, book, backup, url, assertCaughtUp };
}

test("after restoring an older backup, sales and reservations are pulled before any stock is published", async () => {
  const { owner, backup, assertCaughtUp } = await backUpThenSell();
  await restoreText(owner.db, backup);
  owner.requests.length = 0;
  assert.equal(await owner.sync.run([]), null);
  assert.equal(owner.requests.indexOf("PUT /snapshot"), owner.requests.length - 1);
  await assertCaughtUp(owner);

  await restoreText(owner.db, await backupText(owner.db));
  await owner.settle();
  await assertCaughtUp(owner);
});

test("a reply that a restore has overtaken is thrown away", async () => {
  const { owner, helper, book, backup } = await backUpThenSell();
  await helper.sell({ [book]: 1 });
  await helper.settle();
  owner.network = (deliver, name) => deliver().finally(() => name === "GET /sales" && restoreText(owner.db, backup));
  assert.equal((await owner.sync.run()).code, "syncInterrupted");
  owner.goOnline();
  await owner.settle();
  assert.equal(await owner.takings(), 3000);
});

test("the recovery key moves the page, the session and the helpers' sales to a new phone", async () => {
  const { owner, book, backup, url, assertCaughtUp } = await backUpThenSell();
  const phone = await newPhone();
  await restoreText(phone.db, backup);
  await phone.settle();
  assert.deepEqual(phone.requests, []);

  await createAccount(phone).moveCircleHere();
  await phone.settle();
  await assertCaughtUp(phone);
  await phone.db.write((tx) => saveItem(tx, { id: book, price: 700 }));
  await phone.changePage({ cutoffAt: "2020-01-01T00:00:00.000Z" });
  await phone.settle();
  assert.match(await (await fetch(`${url}?lang=en`)).text(), /Reception is closed[^]*¥700/);

  assert.equal((await owner.sync.run()).code, "circle_elsewhere");
  assert.equal(await owner.session(), null);
});

test("an event and an item newer than the backup come back with their reservations", async () => {
  const owner = await newPhone();
  const backup = await backupText(owner.db);
  const circleId = (await owner.booth()).circle.id;
  await owner.db.write((tx) => addEvent(tx, { circleId, name: "コミケ", type: "listed", date: "2027-08-14" }));
  const itemId = await owner.db.write((tx) => saveItem(tx, { circleId, name: "夏の新刊", price: 800, stock: 5 }));
  await owner.changePage({ published: true });
  await owner.settle();
  await reserve(`${server.url}/r/${(await owner.page()).pageSlug}`, { [itemId]: 2 });

  await restoreText(owner.db, backup);
  await owner.settle();
  await owner.db.write((tx) => addEvent(tx, { circleId, name: "コミケ", type: "listed", date: "2027-08-14" }));
  const [{ id }] = await owner.reservations();
  assert.equal((await owner.sell({ [itemId]: 2 }, { reservationId: id })).total, 1600);
});

test("a reservation rung up again after a restore keeps both sales", async () => {
  const { owner, book } = await backUpThenSell();
  const backup = await backupText(owner.db);
  const { id } = (await owner.reservations())[1];
  await owner.sell({ [book]: 4 }, { reservationId: id });
  await owner.settle();
  await restoreText(owner.db, backup);
  await owner.sell({ [book]: 4 }, { reservationId: id });
  await owner.settle().then(owner.settle);
  assert.deepEqual([await owner.takings(), (await owner.session()).totals.total], [6500, 6500]);
});

test("a helper's backup keeps its unsent sales, and restoring it leaves the session", async () => {
  const { owner, helper, book } = await backUpThenSell();
  await helper.sell({ [book]: 1 });
  await restoreText(helper.db, await backupText(helper.db));
  assert.deepEqual([await helper.db.read(countUnsentSales), (await helper.booth()).circle.own], [1, true]);
  await helper.settle();
  await owner.settle();
  assert.deepEqual([await owner.takings(), (await owner.session()).members], [3000, []]);
});
