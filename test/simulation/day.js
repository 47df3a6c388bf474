// One seeded event day: an owner, two helpers and attendees on the real sync code and server, over a bad network.
import assert from "node:assert/strict";
import { loadFreeStock } from "../../server/sharing/snapshots.js";
import { saveItem } from "../../src/data/items.js";
import { hasWaiting, countUnsentSales } from "../../src/data/outbox.js";
import { noSignal, openPhone } from "../support/phone.js";
import { ALL, LOCAL } from "./actions.js";
import { createModel } from "./model.js";

const STEPS = 80;
const STOCK = [40, 25, 12];

/** The minimal standard generator of Park and Miller, stepped past its first, nearly equal, values. */
function seeded(seed) {
  let state = seed;
  const random = () => (state = (state * 48271) % 2147483647) / 2147483647;
  for (let n = 0; n < 3; n++) random();
  return random;
}

async function act(world, actions) {
  const entries = Object.entries(actions);
  let point = world.random() * entries.reduce((sum, [, [weight]]) => sum + weight, 0);
  const [name, [, action]] = entries.find(([, [weight]]) => (point -= weight) < 0);
  world.count(name);
  await action(world);
}

function badNetwork(world) {
  const faults = {
    dropped: noSignal,
    replyLost: (deliver) => deliver().then(noSignal),
    delayed: (deliver) => world.late.push(deliver) && noSignal(),
    duplicated: (deliver) => world.late.push(deliver) && deliver(),
    overtaken: (deliver) => deliver().finally(() => act(world, LOCAL).then(() => act(world, { void: LOCAL.void }))),
  };
  return (deliver) => {
    const fault = world.random() < 0.3 ? world.pick(Object.keys(faults)) : "clean";
    world.count(`request ${fault}`);
    return faults[fault] ? faults[fault](deliver) : deliver();
  };
}

async function openWorld(seed, surroundings) {
  const random = seeded(seed);
  const items = STOCK.map((stock, n) => ({ name: `本 ${n}`, price: 500 + 300 * n, stock }));
  const owner = await openPhone(surroundings.app, items);
  const helpers = [await openPhone(surroundings.app), await openPhone(surroundings.app)];
  const [first, second] = owner.itemIds;
  const circleId = (await owner.booth()).circle.id;
  const contents = { [first]: 1, [second]: 2 };
  const components = Object.entries(contents).map(([itemId, qty]) => ({ itemId, qty }));
  const setId = await owner.db.write((tx) => saveItem(tx, { circleId, name: "セット", price: 1800, components }));
  const stock = Object.fromEntries(owner.itemIds.map((id, n) => [id, STOCK[n]]));
  return {
    ...surroundings,
    ...{ random, owner, helpers, circleId, setId, phones: [owner, ...helpers], late: [] },
    pick: (list) => list[Math.floor(random() * list.length)],
    model: createModel(stock, { [setId]: contents }),
  };
}

/** Syncs every phone until none has anything left to send, then once more so that all have heard. */
async function quieten({ phones }) {
  for (let pass = 0, calm = 0; calm < 2; pass++) {
    assert.ok(pass < 8, "the phones never run out of things to send");
    const busy = await Promise.all(phones.map(({ db }) => db.read(hasWaiting)));
    for (const phone of phones.toReversed()) await phone.settle();
    calm = busy.slice(1).some(Boolean) ? 0 : calm + 1;
  }
}

async function assertBooks({ owner, helpers, model }) {
  assert.equal(await owner.takings(), model.takings(), "the owner's books");
  for (const helper of helpers) assert.equal(await helper.takings(), 0, "a helper's own books");
  const { items } = await owner.booth();
  for (const id of owner.itemIds) {
    assert.deepEqual([items.get(id).stock, items.get(id).reserved], [model.stockOf(id), model.reservedOf(id)], "stock");
  }
}

async function assertServer({ owner, helpers, phones, model, app, circleId }) {
  for (const phone of phones) {
    const { total, count } = (await phone.session()).totals;
    assert.deepEqual([total, count], [model.takings(), model.saleCount()], "the combined total");
    assert.equal(await phone.db.read(countUnsentSales), 0, "unsent sales");
  }
  const copies = [await loadFreeStock(app().db, circleId), ...(await Promise.all(helpers.map(({ booth }) => booth())))];
  const { items, event } = await owner.booth();
  for (const id of owner.itemIds.filter((itemId) => !items.get(itemId).deleted)) {
    for (const copy of copies)
      assert.equal(copy.items.get(id).stock, model.stockOf(id) - model.reservedOf(id), "copies left");
  }
  const expected = [...model.reservations.values()].map(({ status }, index) => [index + 1, status]);
  const onServer = (await owner.http.get("/reservations", { params: { eventId: event.id } })).data.reservations;
  for (const list of [onServer, await owner.reservations()]) {
    assert.deepEqual(
      list.map(({ receptionNo, status }) => [receptionNo, status]),
      expected,
      "reservations",
    );
  }
}

/** `surroundings` are `app()`, `restartServer()`, and `count(name)`, which is told of each action and fault. */
export async function simulateDay(seed, surroundings) {
  const world = await openWorld(seed, surroundings);
  const { owner, helpers, phones, late } = world;
  await owner.changePage({ published: true });
  await owner.sync.createSession();
  await helpers[0].join(owner);

  for (const phone of phones) phone.network = badNetwork(world);
  for (let step = 0; step < STEPS; step++) await act(world, ALL);

  for (const phone of phones) phone.goOnline();
  await quieten(world);
  for (const deliver of late.toReversed()) await deliver();
  await quieten(world);
  // What a removed helper sold afterwards is held back until they are let in again.
  if (!world.removedSomeone) await assertBooks(world);

  if (!(await owner.session())) await owner.sync.createSession();
  for (const helper of helpers) if (!(await helper.session())) await helper.join(owner);
  await quieten(world);
  // Once more, now that no later change is coming to cover up what a stale request might do.
  for (const deliver of late.toReversed()) await deliver();
  await quieten(world);
  await assertBooks(world);
  await assertServer(world);
}
