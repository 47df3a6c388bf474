import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate } from "node:timers/promises";
import { openTestDatabase, sqliteDriver } from "../../test/support/sqlite.js";
import { getSetting, setSetting } from "./settings.js";

test("overlapping writes commit or fail on their own", async () => {
  const db = await openTestDatabase();
  const failing = db.write(async (tx) => {
    await setSetting(tx, "lost", 1);
    await setImmediate();
    throw new Error("refused");
  });
  const kept = db.write((tx) => setSetting(tx, "kept", 2));
  await assert.rejects(failing, /refused/);
  await kept;
  assert.deepEqual(await db.read(async (tx) => [await getSetting(tx, "lost"), await getSetting(tx, "kept")]), [
    null,
    2,
  ]);
});

test("listeners hear only of committed changes", async () => {
  const db = await openTestDatabase();
  const heard = [];
  db.subscribe(({ tables }) => heard.push([...tables]));
  await db.write((tx) => tx.run("DELETE FROM settings"));
  await db.write((tx) => setSetting(tx, "key", 1));
  await assert.rejects(db.write((tx) => setSetting(tx, "key", 2).then(() => tx.run("not sql"))));
  assert.deepEqual(heard, [["settings"]]);
});

test("a database reopens whole, and one from a newer version is refused", async () => {
  const driver = sqliteDriver();
  await (await openTestDatabase({ driver })).write((tx) => setSetting(tx, "key", 1));
  assert.equal(await (await openTestDatabase({ driver })).read((tx) => getSetting(tx, "key")), 1);
  await driver.exec("PRAGMA user_version = 999");
  await assert.rejects(openTestDatabase({ driver }), { code: "databaseNewer" });
});
