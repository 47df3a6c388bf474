import i18next from "i18next";
import assert from "node:assert/strict";
import { test } from "node:test";
import { RESOURCES } from "../../../locales/index.js";
import { sell, setUpBooth } from "../../../test/support/booth.js";
import { helpAnotherBooth } from "../../../test/support/fullBooth.js";
import { openTestDatabase } from "../../../test/support/sqlite.js";
import { voidSale } from "../../data/sales.js";
import { summaryCsv } from "./csv.js";
import { putExpense, yearsInUse, yearSummary } from "./queries.js";

const spend = (db, date, amount, note = "") =>
  db.write((tx) => putExpense(tx, { id: tx.newId(), date, category: "printing", amount, note }));

test("a year's balance is its own live sales, consigned ones too, less its expenses", async () => {
  const db = await openTestDatabase({ now: () => "2026-08-15T02:00:00.000Z" });
  const items = [
    { name: "画集", price: 9000 },
    { name: "委託", price: 2000, consignment: true },
  ];
  const {
    circle,
    itemIds: [own, consigned],
  } = await setUpBooth(db, items);
  await sell(db, { [own]: 2, [consigned]: 1 });
  await sell(db, { [own]: 1 }, { at: "2026-12-31T15:00:00.000Z" });
  const mistake = await sell(db, { [consigned]: 1 });
  await db.write((tx) => voidSale(tx, mistake.id));
  await helpAnotherBooth(db);
  await spend(db, "2025-12-31", 50000);
  await spend(db, "2026-01-01", 2000);
  await spend(db, "2026-12-31", 1000);

  const { sales, spent, balance } = await db.read((tx) => yearSummary(tx, circle.id, "2026"));
  assert.deepEqual([sales.total, sales.consigned, spent, balance], [20000, 2000, 3000, 17000]);
  assert.deepEqual((await db.read((tx) => yearsInUse(tx, circle.id))).sort(), ["2025", "2026", "2027"]);
});

test("in the summary's CSV a loss stays a number and a note stays text", async () => {
  const t = await i18next.createInstance().init({ resources: RESOURCES, lng: "ja" });
  const db = await openTestDatabase();
  const { circle } = await setUpBooth(db);
  await spend(db, "2026-05-04", 3000, "-3000");
  const lines = summaryCsv(await db.read((tx) => yearSummary(tx, circle.id, "2026")), t).split("\r\n");
  assert.equal(lines[0], "\uFEFF区分,日付,項目,金額,メモ");
  assert.equal(lines[7], "年間の収支,2026,収支,-3000,");
  assert.equal(lines[8], "科目別の経費,2026,印刷費,3000,");
  assert.equal(lines.at(-2), `経費の明細,2026-05-04,印刷費,3000,"'-3000"`);
});
