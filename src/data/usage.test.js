import assert from "node:assert/strict";
import { it } from "node:test";
import { setUpBooth } from "../../test/support/booth.js";
import { openTestDatabase } from "../../test/support/sqlite.js";
import { countUsage, dropUsageBatch, setStatisticsOn, takeUsageBatch } from "./usage.js";

async function open() {
  const db = await openTestDatabase({ now: () => "2026-12-31T15:30:00.000Z" });
  const count = (name) => db.write((tx) => countUsage(tx, name));
  const take = (since = "2026-12-01") => db.write((tx) => takeUsageBatch(tx, { since, limit: 10 }));
  return { db, count, take };
}

it("gives no batch before onboarding, and then the same one until it is sent", async () => {
  const { db, count, take } = await open();
  await count("launch");
  assert.equal(await take(), null);
  await setUpBooth(db);
  await count("launch");
  const batch = await take();
  assert.deepEqual(batch.counts, [{ day: "2027-01-01", name: "launch", count: 2 }]);
  await count("Items");
  assert.deepEqual(await take(), batch);
  await db.write(dropUsageBatch);
  assert.deepEqual((await take("2027-01-02")).counts, []);
});

it("wipes what is unsent on opting out, and counts nothing afterwards", async () => {
  const { db, count, take } = await open();
  await setUpBooth(db);
  await count("launch");
  await take();
  await count("Items");
  await db.write((tx) => setStatisticsOn(tx, false));
  await count("Sales");
  assert.equal(await take(), null);
  await db.write((tx) => setStatisticsOn(tx, true));
  assert.deepEqual((await take()).counts, []);
});
