import { readFileSync, truncateSync, writeFileSync } from "node:fs";
import { BACKUP_LIMITS } from "../src/data/backup/format.js";
import { AWKWARD_NAME } from "../test/support/fullBooth.js";
import {
  expectAccessible,
  expectStock,
  itemRow,
  onboard,
  openBooth,
  openMore,
  openTab,
  sell,
  shown,
  tap,
} from "./support/app.js";
import { chooseBackup, confirmRestore, download, restoreBackup } from "./support/backup.js";
import { buyCredits, expect, test } from "./support/cloud.js";

const VERSION_1 = readFileSync(new URL("../src/data/backup/fixtures/version-1.json", import.meta.url));
const BOOK = { name: "新刊", price: 500, stock: 10 };
const edited = (change) => Buffer.from(JSON.stringify({ ...JSON.parse(VERSION_1), ...change }));

test("acceptance 11: a backup brings back deleted items and their sales", async ({ page }) => {
  await openBooth(page, [BOOK, { name: "ポストカード", price: 100, stock: 30 }]);
  await sell(page, { 新刊: 2, ポストカード: 1 });
  await openMore(page, "backup");
  const backup = await download(page, "backup-export");
  expect(backup.name).toMatch(/^booth-register-\d{4}-\d\d-\d\d\.json$/);

  await sell(page, { 新刊: 1 });
  await openTab(page, "items");
  for (const name of ["新刊", "ポストカード"]) {
    await itemRow(page, name).click();
    await tap(page, "item-delete");
    await tap(page, "confirm");
  }
  await expect(page.getByText("Add your first item")).toBeVisible();

  await restoreBackup(page, backup.path);
  for (const reload of [false, true]) {
    if (reload) await page.reload();
    await expectStock(page, "新刊", 8);
    await expectStock(page, "ポストカード", 29);
    await openTab(page, "sales");
    await expect(shown(page, "sale-total")).toHaveText(["¥1,100"]);
  }
});

test("a fresh install gets the cover and the language, and can sell at once", async ({ page }) => {
  await onboard(page);
  await restoreBackup(page, edited({ language: "fr" }));
  await expect(shown(page, "tab-register")).toContainText("Caisse");
  await expectAccessible(page);
  await openTab(page, "items");
  await expect(itemRow(page, AWKWARD_NAME).locator("img")).toHaveJSProperty("naturalWidth", 1);
  await sell(page, { [AWKWARD_NAME]: 1 });
  await expectStock(page, AWKWARD_NAME, 4);
});

test("a bad file is refused with its cause, and a cancelled restore changes nothing", async ({ page }, info) => {
  const oversized = info.outputPath("oversized.json");
  writeFileSync(oversized, VERSION_1);
  truncateSync(oversized, BACKUP_LIMITS.fileBytes + 1);
  await openBooth(page, [BOOK]);
  await openMore(page, "backup");
  for (const [file, cause] of [
    [VERSION_1.subarray(0, 3000), "cut short"],
    [Buffer.from('{"format":"booth-register-backup","version":1}'), "is missing"],
    [edited({ version: 2 }), "newer version"],
    [edited({ images: [] }), "In record 1 of “items”, “imageId”"],
    [Buffer.from("date,total"), "not a Booth Register backup"],
    [oversized, "512 MB"],
  ]) {
    await chooseBackup(page, file);
    await expect(shown(page, "backup-problem")).toContainText(cause);
  }
  await chooseBackup(page, VERSION_1);
  await expect(shown(page, "confirm-message")).toContainText("Items: 4. Sales: 4.");
  await tap(page, "cancel");
  await expect(shown(page, "copy-restore")).toHaveCount(0);
  await expectStock(page, "新刊", 10);
});

test("the safety copy comes back, in the app or as a file, after a warning about unsent sales", async ({ page }) => {
  const childrenFirst = Object.fromEntries(Object.entries(JSON.parse(VERSION_1)).reverse());
  await openBooth(page, [BOOK]);
  await sell(page, { 新刊: 3 });
  await restoreBackup(page, VERSION_1);
  const copy = await download(page, "copy-export");

  await tap(page, "copy-restore");
  await expect(shown(page, "confirm-message")).toContainText("Unsent sales: 1.");
  await confirmRestore(page);
  await expectStock(page, "新刊", 7);

  await restoreBackup(page, Buffer.from(`\uFEFF${JSON.stringify(childrenFirst, null, 2).replaceAll("\n", "\r\n")}`));
  await expectStock(page, AWKWARD_NAME, 5);
  await restoreBackup(page, copy.path);
  await expectStock(page, "新刊", 7);
});

test("on a new phone, the credits follow the backup only after a separate confirmation", async ({ page, newPage }) => {
  await onboard(page);
  await buyCredits(page);
  await openMore(page, "backup");
  const backup = await download(page, "backup-export");

  const newPhone = await newPage();
  await onboard(newPhone);
  await restoreBackup(newPhone, backup.path);
  await tap(newPhone, "backup-move");
  await tap(newPhone, "cancel");
  await openMore(page, "store");
  await tap(page, "buy-scan_credits_5");
  await expect(shown(page, "store-credits")).toHaveText("10");

  await tap(newPhone, "backup-move");
  await tap(newPhone, "confirm");
  await expect(newPhone.getByText("Moved to this phone")).toBeVisible();
  await openMore(newPhone, "store");
  await expect(shown(newPhone, "store-credits")).toHaveText("10");
});
