import fc from "fast-check";
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { EXPENSE_CATEGORIES } from "../../../core/books.js";
import { emptyCart } from "../../../core/cart.js";
import { name as nameRule } from "../../../core/schemas.js";
import { addHistory, backupText, PREFERENCES, restoreText } from "../../../test/support/backup.js";
import { sell, setUpBooth } from "../../../test/support/booth.js";
import { AWKWARD_NAME, COVER, helpAnotherBooth, setUpFullBooth } from "../../../test/support/fullBooth.js";
import { dumpTables, faultyDriver, openTestDatabase } from "../../../test/support/sqlite.js";
import { addChecklistItem } from "../../screens/Checklist/queries.js";
import { putExpense } from "../../screens/Expenses/queries.js";
import { loadBooth } from "../booth.js";
import { putCart } from "../carts.js";
import { updateOwnCircle } from "../circles.js";
import { getImage } from "../images.js";
import { saveItem } from "../items.js";
import { countUnsentSales } from "../outbox.js";
import { totalsBy } from "../reports.js";
import { voidSale } from "../sales.js";
import { countUsage, getStatisticsOn, setStatisticsOn } from "../usage.js";
import { getWallet, updateWallet } from "../wallet.js";
import { CLEARED_TABLES, DEVICE_TABLES, REBUILT_TABLES, SECTIONS } from "./format.js";
import { restoreBackup } from "./restore.js";
import { KEPT_COPIES, listSafetyCopies, safetyCopySource } from "./safetyCopies.js";

const VERSION_1 = readFileSync(new URL("fixtures/version-1.json", import.meta.url), "utf8");

async function records(db) {
  const dump = await dumpTables(db);
  // A day whose every sale was voided keeps a row of zeros, which says the same as no row.
  dump.daily_totals = dump.daily_totals.filter(({ count }) => count > 0);
  return Object.fromEntries([...Object.keys(SECTIONS), ...REBUILT_TABLES].map((table) => [table, dump[table]]));
}

async function opened(setUp, options) {
  const db = await openTestDatabase(options);
  await setUp(db);
  return db;
}

test("every table is either backed up or left out on purpose", async () => {
  const tables = Object.keys(await dumpTables(await openTestDatabase())).filter((name) => !name.startsWith("sqlite_"));
  const decided = [...Object.keys(SECTIONS), ...REBUILT_TABLES, ...CLEARED_TABLES, ...DEVICE_TABLES];
  assert.deepEqual(tables.sort(), decided.sort());
});

test("every column of a backed-up table is in its records", async () => {
  const db = await opened(setUpFullBooth);
  const file = JSON.parse(await backupText(db));
  const dump = await dumpTables(db);
  const derived = { sales: ["seq", "taxes", "consigned"] };
  for (const table of Object.keys(SECTIONS)) {
    const missing = Object.keys(dump[table][0]).filter((column) => !(column in file[table][0]));
    assert.deepEqual(missing, derived[table] ?? [], table);
  }
  assert.deepEqual(Object.keys(dump.sale_lines[0]), ["saleId", "position", ...Object.keys(file.sales[0].lines[0])]);
});

test("backup then restore returns every backed-up table unchanged", async () => {
  const label = fc
    .string({
      unit: fc.oneof(fc.string({ unit: "grapheme", minLength: 1, maxLength: 1 }), fc.constantFrom(...'"\\\n,{1')),
    })
    .map((text) => nameRule.safeParse(text).data ?? "null");
  const item = fc.record({
    name: label,
    price: fc.nat(50_000),
    stock: fc.nat(20),
    consignment: fc.boolean(),
    taxRate: fc.constantFrom(null, 0, 800, 920),
    image: fc.constantFrom(null, COVER),
  });
  const sale = fc.record({
    quantities: fc.array(fc.integer({ min: 1, max: 9 }), { minLength: 1, maxLength: 3 }),
    at: fc.date({ min: new Date("2020-01-01"), max: new Date("2030-01-01"), noInvalidDate: true }),
    taxMode: fc.constantFrom("included", "excluded"),
    method: fc.constantFrom("cash", "cashless"),
    received: fc.constantFrom(null, 9_000_000),
    memo: label,
    voided: fc.boolean(),
  });
  const expense = fc.record({
    category: fc.constantFrom(...EXPENSE_CATEGORIES),
    amount: fc.integer({ min: 1, max: 99_999_999 }),
    note: label,
  });
  const books = [fc.array(item, { minLength: 3 }), fc.array(sale), fc.array(expense), fc.array(label)];

  await fc.assert(
    fc.asyncProperty(...books, async (items, sales, expenses, labels) => {
      const db = await openTestDatabase();
      const { circle } = await setUpFullBooth(db);
      const itemIds = [];
      await db.write(async (tx) => {
        for (const fields of items) itemIds.push(await saveItem(tx, { circleId: circle.id, ...fields }));
        for (const fields of expenses) await putExpense(tx, { id: tx.newId(), date: "2027-02-28", ...fields });
        for (const text of labels) await addChecklistItem(tx, text);
      });
      for (const { quantities, at, taxMode, voided, ...cart } of sales) {
        await db.write((tx) => updateOwnCircle(tx, { taxMode }));
        const lines = Object.fromEntries(quantities.map((qty, index) => [itemIds[index], qty]));
        const { id } = await sell(db, lines, { ...cart, at: at.toISOString() });
        if (voided) await db.write((tx) => voidSale(tx, id));
      }
      const other = await opened(setUpFullBooth);
      await restoreText(other, await backupText(db));
      assert.deepEqual(await records(other), await records(db));
    }),
    { seed: 6, numRuns: 60 },
  );
});

test("tables longer than a batch come back whole and in order", async () => {
  const covers = Array.from({ length: 12 }, (_, n) => ({ name: `${n}`, price: 100, image: COVER }));
  const db = await opened((fresh) => setUpBooth(fresh, covers));
  await addHistory(db, 1001);
  const before = await records(db);
  await restoreText(db, await backupText(db));
  assert.deepEqual(await records(db), before);
});

test("a restore that fails at any statement leaves the old data whole", async () => {
  const driver = faultyDriver();
  const db = await opened(setUpFullBooth, { driver });
  const before = await dumpTables(db);
  let step = 0;
  for (let failed = true; failed;) {
    driver.failAt(++step);
    failed = await restoreText(db, VERSION_1).then(
      () => false,
      ({ message }) => message === "injected failure" || assert.fail(message),
    );
    driver.failAt(0);
    if (failed) assert.deepEqual(await dumpTables(db), before, `statement ${step}`);
  }
  assert.ok(step > 80, `only ${step} statements were tried`);
  assert.notDeepEqual((await dumpTables(db)).circles, before.circles);
});

test("a file that ends early, at any record, leaves the old data whole", async () => {
  const db = await opened(setUpFullBooth);
  const before = await dumpTables(db);
  for (const { index } of VERSION_1.trimEnd().matchAll(/\n/g)) {
    await assert.rejects(restoreText(db, VERSION_1.slice(0, index)), { code: "backupTruncated" });
    assert.deepEqual(await dumpTables(db), before);
  }
});

test("the version 1 file restores into a fresh install, cover included", async () => {
  const db = await opened(setUpBooth);
  const summary = await restoreText(db, VERSION_1);
  const { ownCircle, items } = await db.read(loadBooth);
  const [book, card] = items.values();
  assert.deepEqual([summary.language, summary.itemCount, summary.saleCount], ["en", 4, 4]);
  assert.deepEqual([book.name, book.stock, card.stock], [AWKWARD_NAME, 5, -1]);
  assert.equal(await db.read((tx) => getImage(tx, book.imageId)), COVER);
  assert.deepEqual(await db.read((tx) => totalsBy(tx, ownCircle.id, "day")), [
    { period: "2026-12-30", count: 2, total: 2400, cash: 1000, cashless: 1400, tax: 212, consigned: 300 },
  ]);
});

test("a file saved again by an editor restores the same", async () => {
  const sorted = (direction) => (_, value) =>
    value?.constructor === Object
      ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => direction * a.localeCompare(b)))
      : value;
  const data = JSON.parse(VERSION_1);
  const variants = {
    "byte order mark": `\uFEFF${VERSION_1}`,
    CRLF: JSON.stringify(data, null, "\t").replaceAll("\n", "\r\n"),
    minified: JSON.stringify(data),
    "sorted keys": JSON.stringify(data, sorted(1), 2),
    "reversed keys": JSON.stringify(data, sorted(-1)),
    "local times": VERSION_1.replaceAll("02:00:00.000Z", "11:00:00+09:00"),
    escaped: VERSION_1.replace(/[^\n -~]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, "0")}`),
  };
  const db = await opened(setUpBooth);
  await restoreText(db, VERSION_1);
  const expected = await records(db);
  for (const [change, text] of Object.entries(variants)) {
    await restoreText(db, text);
    assert.deepEqual(await records(db), expected, change);
  }
});

test("what belongs to the device is not in the file, and outlasts a restore", async () => {
  const db = await opened(setUpFullBooth);
  await db.write(async (tx) => {
    await tx.run("INSERT INTO secrets VALUES ('identity', 'device-token')");
    await tx.run(
      "INSERT INTO share_sessions VALUES ('a', 'b', 'owner', 'c', 'PASSPHRASE', '', NULL, 1, NULL, '[]', '{}')",
    );
    await updateWallet(tx, { credits: 7 });
  });
  assert.doesNotMatch(await backupText(db), /device-token|PASSPHRASE|wallet/);
  await restoreText(db, await backupText(db));
  assert.equal((await dumpTables(db)).secrets[0].value, "device-token");
  assert.equal((await db.read(getWallet)).credits, 7);
});

test("statistics stay on only if both the device and the file have them on", async () => {
  for (const [onDevice, inFile] of [
    [true, true],
    [true, false],
    [false, true],
    [false, false],
  ]) {
    const db = await opened(setUpBooth);
    await db.write((tx) => setStatisticsOn(tx, inFile));
    const text = await backupText(db);
    await db.write((tx) => setStatisticsOn(tx, onDevice));
    await db.write((tx) => countUsage(tx, "launch"));
    await restoreText(db, text);
    assert.equal(await db.read(getStatisticsOn), onDevice && inFile);
    assert.equal((await dumpTables(db)).usage_counts.length, Number(onDevice && inFile));
  }
});

test("a helper's restore drops carts, returns to their own booth and queues unsent sales again", async () => {
  const db = await openTestDatabase();
  const { circle } = await setUpBooth(db);
  const { lines } = await helpAnotherBooth(db);
  await db.write((tx) => putCart(tx, circle.id, { ...emptyCart(tx.newId()), lines }));
  await restoreText(db, await backupText(db));
  assert.equal((await db.read(loadBooth)).circle.id, circle.id);
  assert.equal(await db.read(countUnsentSales), 1);
  assert.deepEqual((await dumpTables(db)).carts, []);
});

test("the oldest safety copy kept brings back what its restore replaced", async () => {
  const db = await opened(setUpFullBooth);
  const original = await records(db);
  for (let n = 0; n < KEPT_COPIES; n++) await restoreText(db, VERSION_1);
  const oldest = (await db.read(listSafetyCopies)).at(-1);
  await restoreBackup(db, safetyCopySource(oldest), { preferences: PREFERENCES });
  assert.deepEqual(await records(db), original);
  const { safety_copies: copies, safety_copy_parts: parts } = await dumpTables(db);
  assert.equal(copies.length, KEPT_COPIES);
  assert.ok(parts.every(({ copyId }) => copyId !== oldest.id));
});
