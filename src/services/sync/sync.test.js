import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { shortfalls } from "../../../core/reservations.js";
import { noSignal, openPhone } from "../../../test/support/phone.js";
import { startServer } from "../../../test/support/server.js";
import { reserve } from "../../../test/support/sharing.js";
import { BOOTH_TABLES } from "../../data/booth.js";
import { updateOwnCircle } from "../../data/circles.js";
import { putEvent } from "../../data/events.js";
import { deleteItem, saveItem } from "../../data/items.js";
import { countRefusedSales, countUnsentSales } from "../../data/outbox.js";
import { getSale, voidSale } from "../../data/sales.js";
import { leaveSession } from "../../data/shareSessions.js";

let server;
before(async () => (server = await startServer()));
after(() => server.close());

async function openOwner() {
  const owner = await openPhone(() => server.app, [{ name: "新刊", price: 500, stock: 10 }]);
  const [book] = owner.itemIds;
  const take = async (qty) => reserve(`${server.url}/r/${(await owner.page()).pageSlug}`, { [book]: qty });
  return { owner, book, take, bookOn: async (phone) => (await phone.booth()).items.get(book) };
}

async function openShared() {
  const booth = await openOwner();
  const helper = await openPhone(() => server.app);
  await booth.owner.sync.createSession();
  await helper.join(booth.owner);
  return { ...booth, helper };
}

async function openPublished() {
  const booth = await openOwner();
  await booth.owner.changePage({ published: true });
  await booth.owner.settle();
  return booth;
}

test("a seller who neither shares nor publishes makes no request, even with a cutoff set", async () => {
  const { owner, book } = await openOwner();
  await owner.sell({ [book]: 1 });
  await owner.changePage({ cutoffAt: owner.db.now() });
  await owner.settle();
  assert.deepEqual(owner.requests, []);
  assert.equal(await owner.db.read(countUnsentSales), 0);
});

test("sales go to the server only while their event is shared, and never with their memo", async () => {
  const { owner, book } = await openPublished();
  const stored = async () => server.db("shared_sales").where({ circle_id: (await owner.booth()).circle.id });
  const early = await owner.sell({ [book]: 1 }, { memo: "秘密" });
  await owner.settle();
  assert.deepEqual(await stored(), []);

  await owner.sync.createSession();
  await owner.db.write(leaveSession);
  await owner.sell({ [book]: 1 });
  await owner.settle();
  await owner.db.write((tx) => voidSale(tx, early.id));
  await owner.settle();
  assert.deepEqual(
    (await stored()).map(({ id, voided }) => [id, voided]),
    [[early.id, 1]],
  );
  assert.doesNotMatch(JSON.stringify(await stored()), /秘密/);
});

test("a sale voided while its upload is under way is sent again", async () => {
  const { owner, helper, book } = await openShared();
  const { id } = await helper.sell({ [book]: 1 });
  helper.network = (deliver) =>
    deliver().finally(() => helper.goOffline() && helper.db.write((tx) => voidSale(tx, id)));
  await helper.sync.run();
  assert.equal((await helper.db.read((tx) => getSale(tx, id))).synced, false);
  helper.goOnline();
  await helper.settle();
  await owner.settle();
  assert.deepEqual([await owner.takings(), (await owner.session()).totals.total], [0, 0]);
});

test("a helper's offline sales of a repriced, deleted item reach the books after the session has ended", async () => {
  const { owner, helper, book, bookOn } = await openShared();
  await owner.db.write((tx) => saveItem(tx, { id: book, price: 900 }));
  await owner.db.write((tx) => deleteItem(tx, book));
  await owner.db.write(leaveSession);
  await owner.settle();
  for (let n = 0; n < 120; n++) await helper.sell({ [book]: 1 });

  await helper.settle();
  await owner.settle();
  assert.deepEqual([await owner.takings(), (await bookOn(owner)).stock], [60_000, -110]);
  assert.deepEqual([await helper.takings(), (await helper.booth()).circle.own, helper.notices], [0, true, ["ended"]]);
});

test("what a removed helper sells is kept, shown as refused, and sent after joining again", async () => {
  const { owner, helper, book } = await openShared();
  await owner.sync.removeMember((await helper.session()).id);
  await helper.sell({ [book]: 1 }, { at: new Date(Date.now() + 600_000).toISOString() });
  await helper.settle();
  assert.equal(await helper.db.read(countRefusedSales), 1);
  await helper.join(owner);
  await helper.settle();
  assert.equal((await helper.session()).totals.total, 500);
});

test("a join whose reply was lost never switches the Register, and can be tried again", async () => {
  const { owner } = await openShared();
  const helper = await openPhone(() => server.app);
  helper.network = (deliver, name) => (name.endsWith("join") ? deliver().then(noSignal) : deliver());
  await assert.rejects(helper.join(owner), { code: "offline" });
  helper.goOnline();
  await helper.settle();
  assert.equal((await helper.booth()).circle.own, true);
  await helper.join(owner);
  assert.equal((await helper.session()).members.length, 2);
});

test("a helper follows the owner's prices, tax and event, and a round with no news reloads no Register", async () => {
  const { owner, helper, book, bookOn } = await openShared();
  const { event } = await owner.booth();
  await owner.db.write(async (tx) => {
    await saveItem(tx, { id: book, price: 600 });
    await updateOwnCircle(tx, { taxMode: "excluded" });
    await putEvent(tx, { ...event, name: "コミケ" });
  });
  await owner.changePage({ published: true });
  const settleBoth = () => owner.settle().then(helper.settle);
  await settleBoth();
  const booth = await helper.booth();
  assert.deepEqual([(await bookOn(helper)).price, booth.circle.taxMode, booth.event.name], [600, "excluded", "コミケ"]);

  await helper.sell({ [book]: 1 });
  await helper.settle().then(settleBoth);
  const written = [];
  for (const { db } of [owner, helper]) db.subscribe(({ tables }) => written.push(...tables));
  await settleBoth();
  assert.deepEqual(
    written.filter((table) => BOOTH_TABLES.includes(table)),
    [],
  );
});

test("the database is free for a sale while a request hangs", async () => {
  const { owner, book, bookOn } = await openShared();
  const hanging = new Promise((arrived) => (owner.network = () => new Promise(arrived)));
  owner.sync.run();
  await hanging;
  await owner.sell({ [book]: 1 });
  assert.equal((await bookOn(owner)).stock, 9);
});

test("an unpublish is pending until the server confirms it", async () => {
  const { owner, take } = await openPublished();
  owner.goOffline();
  await owner.changePage({ published: false });
  assert.equal((await owner.sync.run()).code, "offline");
  assert.deepEqual([(await owner.page()).pending, (await take(1)).number], [true, 1]);
  owner.goOnline();
  await owner.settle();
  assert.deepEqual([(await owner.page()).pending, (await take(1)).status], [false, 409]);
  assert.equal((await owner.reservations()).length, 1);
});

test("selling offline past the reservations shows a shortfall, and cancels nothing", async () => {
  const { owner, book, take } = await openPublished();
  await owner.sell({ [book]: 8 });
  await take(5);
  await owner.settle();
  assert.equal(shortfalls((await owner.booth()).items)[0].missing, 3);
  assert.equal((await owner.reservations())[0].status, "open");
});

test("a refresh undoes neither a pickup nor its void", async () => {
  const { owner, book, take } = await openPublished();
  const statusAfterSync = async () => owner.settle().then(async () => (await owner.reservations())[0].status);
  await take(2);
  assert.equal(await statusAfterSync(), "open");
  const sale = await owner.sell({ [book]: 2 }, { reservationId: (await owner.reservations())[0].id });
  owner.network = (deliver, name) => (name === "PUT /snapshot" ? deliver().then(noSignal) : deliver());
  await owner.sync.run();
  await owner.db.write((tx) => voidSale(tx, sale.id));
  owner.goOnline();
  assert.deepEqual([await statusAfterSync(), await statusAfterSync()], ["open", "open"]);
  assert.equal((await take(9)).status, 409);
});
