import { makeBackupFile } from "../test/support/backup.js";
import { parseCsv } from "../test/support/csv.js";
import {
  expectAccessible,
  expectStock,
  onboard,
  openBooth,
  openMore,
  openTab,
  sell,
  shown,
  tap,
} from "./support/app.js";
import { download, restoreBackup } from "./support/backup.js";
import { expect, test } from "./support/test.js";

const BOOK = { name: "新刊", price: 500, stock: 10 };

async function fillExpense(page, { category, ...fields }) {
  for (const [field, value] of Object.entries(fields)) await shown(page, `expense-${field}`).fill(value);
  if (category) await tap(page, `category-${category}`);
  await tap(page, "expense-save");
}

async function addExpense(page, fields) {
  await tap(page, "expense-add");
  await fillExpense(page, fields);
  await expect(shown(page, "expense-save")).toBeHidden();
}

test("acceptance 10: sales of ¥20,000 less two expenses totalling ¥3,000 leave ¥17,000", async ({ page }) => {
  await openBooth(page, [{ name: "画集", price: 10000, stock: 5 }]);
  await sell(page, { 画集: 2 });
  await openMore(page, "expenses");
  await addExpense(page, { amount: "２，０００円" });
  await addExpense(page, { amount: "1000", category: "travel", note: "電車" });
  await expect(shown(page, "summary-sales")).toHaveText("¥20,000");
  await expect(shown(page, "summary-expenses")).toHaveText("¥3,000");
  await expect(shown(page, "summary-balance")).toHaveText("¥17,000");
  await expectAccessible(page);
  const rows = parseCsv(await (await download(page, "summary-export")).read());
  expect(rows.find(({ Entry }) => Entry === "Balance").Amount).toBe("17000");
});

test("an expense is checked, edited into another year and deleted", async ({ page }) => {
  await onboard(page);
  await openMore(page, "expenses");
  await tap(page, "expense-add");
  await fillExpense(page, { amount: "0", date: "" });
  await expect(page.getByRole("alert")).toHaveText(["Enter at least 1", "Enter a date"]);
  await expectAccessible(page);
  await fillExpense(page, { amount: "3000", date: "2024-12-31" });
  await expect(shown(page, "summary-year")).toHaveText("2024");
  await expect(shown(page, "summary-balance")).toHaveText("-¥3,000");

  await tap(page, "expense-row");
  await fillExpense(page, { amount: "4500", date: "2023-01-01" });
  await expect(shown(page, "summary-year")).toHaveText("2023");
  await tap(page, "later");
  await expect(shown(page, "summary-balance")).toHaveText("¥0");
  await tap(page, "earlier");
  await expect(shown(page, "summary-balance")).toHaveText("-¥4,500");

  await tap(page, "expense-delete");
  await tap(page, "confirm");
  await expect(page.getByText("No expenses this year")).toBeVisible();
});

test("Sales splits cash from cashless, marks consignment, voids and exports", async ({ page }) => {
  await openBooth(page, [BOOK, { name: "=1+1", price: 300, stock: 5, flags: ["consignment"] }]);
  await sell(page, { 新刊: 2 });
  await sell(page, { "=1+1": 1 }, { method: "cashless" });
  await openTab(page, "sales");
  await expect(shown(page, "period-cash")).toHaveText("¥1,000");
  await expect(shown(page, "period-cashless")).toHaveText("¥300");
  await expect(shown(page, "sale-row").filter({ hasText: "Consigned" })).toContainText("=1+1 × 1");
  await expectAccessible(page);

  await shown(page, "sale-void").last().click();
  await tap(page, "confirm");
  await expect(shown(page, "sale-row").last()).toContainText("Voided");
  await tap(page, "totals-month");
  await expect(shown(page, "period-total")).toHaveText("¥300");

  const csv = await (await download(page, "sales-export")).read();
  expect([...csv.subarray(0, 4)]).toEqual([0xef, 0xbb, 0xbf, "D".charCodeAt(0)]);
  expect(parseCsv(csv)).toMatchObject([{ Item: "'=1+1", Consignment: "Yes", Tax: "27", Total: "300" }]);

  await shown(page, "sale-open").first().click();
  await expect(shown(page, "receipt")).toContainText("=1+1");
  await expectStock(page, "新刊", 10);
});

test.describe("in Paris", () => {
  test.use({ timezoneId: "Europe/Paris" });

  test("sales fall on their day and year in Japan", async ({ page }) => {
    await openBooth(page, [BOOK]);
    await page.clock.setSystemTime("2026-12-30T23:30:00Z");
    await sell(page, { 新刊: 1 });
    await page.clock.setSystemTime("2026-12-31T15:30:00Z");
    await sell(page, { 新刊: 2 });
    await openTab(page, "sales");
    await expect(shown(page, "period-row")).toContainText(["Jan 1, 2027¥1,000", "Dec 31, 2026¥500"]);
    await openMore(page, "expenses");
    await expect(shown(page, "summary-year")).toHaveText("2027");
    await expect(shown(page, "summary-sales")).toHaveText("¥1,000");
  });
});

test("earlier days and sales are reached by paging and scrolling", async ({ page }, info) => {
  await onboard(page);
  await restoreBackup(page, await makeBackupFile(info.outputPath("backup.json"), { sales: 2080, items: 5 }));
  await openTab(page, "sales");
  await expect(shown(page, "period-row")).toHaveCount(4);
  await tap(page, "earlier");
  await expect(shown(page, "period-row")).toHaveCount(1);
  await expect(shown(page, "earlier")).toBeDisabled();
  await page.mouse.move(200, 500);
  // The newest day has 80 sales, more than two pages, and the day before it ends at 3:32 PM.
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(shown(page, "sale-row").filter({ hasText: /3:\d\d PM/ })).not.toHaveCount(0, { timeout: 100 });
  }).toPass({ intervals: [50] });
});

test("sales rung up for another booth can be seen and voided, and stay out of the own books", async ({ page }) => {
  await onboard(page);
  await restoreBackup(page, "src/data/backup/fixtures/version-1.json");
  await openTab(page, "sales");
  await expect(shown(page, "sale-row")).toHaveCount(3);
  await tap(page, "sales-helped");
  await expect(shown(page, "sale-total")).toHaveText(["¥700"]);
  await expect(shown(page, "sale-unsent")).toBeVisible();
  await expect(shown(page, "sales-export")).toHaveCount(0);
  await tap(page, "sale-void");
  await tap(page, "confirm");
  await expect(shown(page, "sale-row")).toContainText("Voided");
  await tap(page, "sales-own");
  await expect(shown(page, "period-total")).toHaveText("¥2,400");
});

test("the checklist starts filled, and keeps additions, ticks and deletions", async ({ page }) => {
  const rows = shown(page, "checklist-row");
  const ticked = page.getByRole("checkbox", { checked: true });
  await onboard(page);
  await openMore(page, "checklist");
  await expect(rows).toHaveCount(12);
  await shown(page, "checklist-label").fill("名刺");
  await tap(page, "checklist-add");
  await rows.filter({ hasText: "名刺" }).click();
  await page.getByLabel("Delete Tablecloth").click();
  await tap(page, "confirm");
  await expect(page.getByText("1 of 12 packed")).toBeVisible();
  await expectAccessible(page);

  await page.reload();
  await openMore(page, "checklist");
  await expect(ticked).toContainText("名刺");
  await tap(page, "checklist-reset");
  await expect(page.getByText("0 of 12 packed")).toBeVisible();
});

test("tips show in the app's language", async ({ page }) => {
  await onboard(page, { language: "ko" });
  await openMore(page, "tips");
  await expect(shown(page, "tip")).toHaveCount(6);
  await expect(shown(page, "tip").first()).toContainText("거스름돈");
  await expectAccessible(page);
});
