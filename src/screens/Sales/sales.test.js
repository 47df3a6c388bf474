import i18next from "i18next";
import assert from "node:assert/strict";
import { test } from "node:test";
import { sumOf } from "../../../core/tax.js";
import { RESOURCES } from "../../../locales/index.js";
import { addHistory } from "../../../test/support/backup.js";
import { sell, setUpBooth } from "../../../test/support/booth.js";
import { parseCsv } from "../../../test/support/csv.js";
import { AWKWARD_MEMO, AWKWARD_NAME, helpAnotherBooth, setUpFullBooth } from "../../../test/support/fullBooth.js";
import { openTestDatabase } from "../../../test/support/sqlite.js";
import { totalsBetween, totalsBy } from "../../data/reports.js";
import { writeSalesCsv } from "./csv.js";
import { salesPage } from "./queries.js";

const t = await i18next.createInstance().init({ resources: RESOURCES, lng: "en" });

async function csvOf(db, circleId, onProgress = () => {}) {
  const parts = [];
  await db.read((tx) => writeSalesCsv(tx, { circleId, t, write: (text) => parts.push(text), onProgress }));
  return parts.join("");
}

async function boothWith(...items) {
  const db = await openTestDatabase();
  const { circle, itemIds } = await setUpBooth(db, items);
  return { db, circleId: circle.id, itemIds };
}

test("days, months, years and the CSV are cut in Japan time", async () => {
  const { db, circleId, itemIds } = await boothWith({ name: "新刊", price: 500 });
  await sell(db, { [itemIds[0]]: 1 }, { at: "2026-12-30T23:30:00.000Z" });
  await sell(db, { [itemIds[0]]: 2 }, { at: "2026-12-31T15:30:00.000Z", method: "cashless" });
  const by = async (unit) =>
    (await db.read((tx) => totalsBy(tx, circleId, unit))).map(
      ({ period, cash, cashless }) => `${period} ${cash} ${cashless}`,
    );
  assert.deepEqual(await by("day"), ["2027-01-01 0 1000", "2026-12-31 500 0"]);
  assert.deepEqual(await by("month"), ["2027-01 0 1000", "2026-12 500 0"]);
  assert.deepEqual(await by("year"), ["2027 0 1000", "2026 500 0"]);
  const times = parseCsv(await csvOf(db, circleId)).map((row) => `${row.Date} ${row["Time (Japan)"]}`);
  assert.deepEqual(times, ["2026-12-31 08:30:00", "2027-01-01 00:30:00"]);
});

test("the CSV has one byte order mark and CRLF, and every field parses back", async () => {
  const { db, circleId, itemIds } = await boothWith({ name: AWKWARD_NAME, price: 500, consignment: true });
  const { id } = await sell(
    db,
    { [itemIds[0]]: 2 },
    { at: "2026-12-30T01:02:03.000Z", received: 5000, memo: AWKWARD_MEMO },
  );
  const csv = await csvOf(db, circleId);
  assert.equal(csv.lastIndexOf("\uFEFF"), 0);
  assert.deepEqual(csv.split("\r\n").slice(1), [
    `2026-12-30,10:02:03,${id},COMITIA,Cash,Included,${AWKWARD_NAME},500,2,1000,Yes,10,90,1000,1000,1000,5000,4000,"a, ""b""\nc"`,
    "",
  ]);
  const [{ Item, Memo }] = parseCsv(csv);
  assert.deepEqual([Item, Memo], [AWKWARD_NAME, AWKWARD_MEMO]);
});

test("text that a spreadsheet would run stays text", async () => {
  const { db, circleId, itemIds } = await boothWith({ name: "=1+1", price: 500 });
  const memos = ["@friend", "+81", "-1", "＝1+1", "=1\n+1"];
  for (const memo of memos) await sell(db, { [itemIds[0]]: 1 }, { memo });
  assert.deepEqual(
    parseCsv(await csvOf(db, circleId)).map(({ Item, Memo }) => [Item, Memo]),
    memos.map((memo) => ["'=1+1", `'${memo}`]),
  );
});

test("each rate's tax stands once, on that rate's first line", async () => {
  const items = [30000, 40000, 30000].map((price, n) => ({ name: `${n}`, price, taxRate: n === 1 ? 800 : null }));
  const { db, circleId, itemIds } = await boothWith(...items);
  await sell(db, Object.fromEntries(itemIds.map((id) => [id, 1])));
  const cells = parseCsv(await csvOf(db, circleId)).map((row) => `${row["Tax rate (%)"]}|${row.Tax}|${row.Total}`);
  assert.deepEqual(cells, ["10|5454|100000", "8|2962|", "10||"]);
});

test("over several batches the CSV's columns sum to the totals, without voided or helped sales", async () => {
  const db = await openTestDatabase();
  const { circle } = await setUpFullBooth(db);
  await addHistory(db, 1100);
  const steps = [];
  const csv = await csvOf(db, circle.id, (part) => steps.push(part));
  const rows = parseCsv(csv);
  const { count, total, tax, consigned } = await db.read((tx) => totalsBetween(tx, circle.id, "0000", "9999"));
  const sums = ["Total", "Tax", "Consigned part"].map((column) => sumOf(rows, (row) => Number(row[column])));
  assert.deepEqual(sums, [total, tax, consigned]);
  assert.deepEqual([count, new Set(rows.map((row) => row["Sale ID"])).size], [1102, 1102]);
  assert.deepEqual(steps, [500 / 1102, 1000 / 1102, 1]);
  assert.equal(csv.lastIndexOf("\uFEFF"), 0);
});

test("with no sales of its own, a circle's CSV is only the header", async () => {
  const { db, circleId } = await boothWith();
  await helpAnotherBooth(db);
  assert.match(await csvOf(db, circleId), /^\uFEFFDate,[^\n]*,Memo\r\n$/);
});

test("pages give each sale once, newest first, though they share an instant", async () => {
  const { db, circleId, itemIds } = await boothWith({ name: "新刊", price: 500 });
  const sold = [];
  for (let n = 0; n < 70; n++)
    sold.unshift((await sell(db, { [itemIds[0]]: 1 }, { at: "2026-12-30T01:00:00.000Z" })).id);
  const listed = [];
  for (let n = 0; n < 4; n++) listed.push(...(await db.read((tx) => salesPage(tx, circleId, listed.at(-1)))));
  assert.deepEqual(
    listed.map(({ id }) => id),
    sold,
  );
});
