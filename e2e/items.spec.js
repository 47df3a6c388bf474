import {
  addItems,
  expectAccessible,
  expectStock,
  fillItem,
  itemRow,
  onboard,
  openBooth,
  openMore,
  openTab,
  sell,
  shown,
  tap,
  tile,
} from "./support/app.js";
import { expect, test } from "./support/test.js";

const BOOK = { name: "新刊", price: 500, stock: 10 };

test("onboarding needs a name, and leads to an empty Items", async ({ page }) => {
  await page.goto("/");
  await tap(page, "onboarding-done");
  await expect(page.getByRole("alert")).toHaveText("Fill this in");
  await expectAccessible(page);
  await onboard(page);
  await expect(page.getByText("Add your first item")).toBeVisible();
  await expectAccessible(page);
});

test("prices are read as typed in Japanese, and a typo is a field error", async ({ page }) => {
  await onboard(page);
  await addItems(
    page,
    { name: "a", price: "１，０００" },
    { name: "b", price: "￥５００" },
    { name: "c", price: "500円" },
  );
  await expect(shown(page, "row-price")).toHaveText(["¥1,000", "¥500", "¥500"]);
  await tap(page, "item-add");
  await shown(page, "item-name").fill("あ".repeat(81));
  await shown(page, "item-price").fill("5oo");
  await tap(page, "item-save");
  await expect(page.getByRole("alert")).toHaveText(["Use at most 80 characters", "Enter a whole number in digits"]);
  await expectAccessible(page);
});

test("a name composed across the length limit is saved whole", async ({ page, context }) => {
  await onboard(page);
  await tap(page, "item-add");
  await shown(page, "item-name").fill("あ".repeat(78));
  const input = await context.newCDPSession(page);
  await input.send("Input.imeSetComposition", { text: "しんかん", selectionStart: 4, selectionEnd: 4 });
  await expect(shown(page, "item-name")).toHaveValue(`${"あ".repeat(78)}しんかん`);
  await input.send("Input.insertText", { text: "新刊" });
  await fillItem(page, { price: 500 });
  await expect(itemRow(page, `${"あ".repeat(78)}新刊`)).toBeVisible();
});

test("an editor left open during a sale does not put the old stock back", async ({ page }) => {
  await openBooth(page, [BOOK]);
  await openTab(page, "items");
  await itemRow(page, "新刊").click();
  await sell(page, { 新刊: 2 });
  await openTab(page, "items");
  await expect(shown(page, "item-stock")).toHaveValue("8");
  await fillItem(page, { price: 600 });
  await expectStock(page, "新刊", 8);
});

test("the active tab returns to its root, asking first if that would lose typing", async ({ page }) => {
  await onboard(page);
  await tap(page, "item-add");
  await shown(page, "item-name").fill("下書き");
  await openTab(page, "items");
  await tap(page, "cancel");
  await expect(shown(page, "item-name")).toHaveValue("下書き");
  await openTab(page, "items");
  await tap(page, "confirm");
  await expect(shown(page, "item-add")).toBeVisible();
});

test("items are reordered, given a cover, corrected and deleted", async ({ page }) => {
  await onboard(page);
  await addItems(page, BOOK, { ...BOOK, name: "既刊" });
  await tap(page, "items-sort");
  await itemRow(page, "既刊").getByTestId("item-up").click();
  await tap(page, "items-sort");

  await itemRow(page, "既刊").click();
  const chooser = page.waitForEvent("filechooser");
  await tap(page, "item-image");
  await (await chooser).setFiles("e2e/fixtures/menu.png");
  await expect(shown(page, "item-image-remove")).toBeVisible();
  await tap(page, "item-correct");
  await tap(page, "reason-damage");
  await shown(page, "correction-qty").fill("3");
  await tap(page, "correction-save");
  await expect(shown(page, "correction-row")).toContainText(/Damage.*-3/);
  await fillItem(page, {});

  await page.reload();
  await expect(shown(page, "tile")).toContainText([/既刊.*7 left/, /新刊.*10 left/]);
  await expect(tile(page, "既刊").locator("img")).toHaveJSProperty("naturalHeight", 320);
  await tap(page, "undo");
  await expect(shown(page, "toast")).toContainText("no sale to undo");

  await openTab(page, "items");
  await itemRow(page, "既刊").click();
  await tap(page, "item-delete");
  await tap(page, "confirm");
  await expect(shown(page, "item-row")).toHaveCount(1);
});

test("the active event scopes checkout, and one on another day shows a banner", async ({ page }) => {
  await openBooth(page, [BOOK]);
  await sell(page, { 新刊: 1 });
  await expect(shown(page, "other-day")).toBeHidden();
  await tap(page, "active-event");
  await expectAccessible(page);
  await tap(page, "series-comiket");
  await expect(shown(page, "event-name")).toHaveValue("Comic Market");
  await shown(page, "event-date").fill("2026-12-31");
  await tap(page, "event-save");
  await expect(shown(page, "other-day")).toContainText("Dec 31, 2026");
  await sell(page, { 新刊: 2 });
  await openMore(page, "cashbox");
  await expect(shown(page, "cash-expected")).toHaveText("¥1,000");

  await openMore(page, "events");
  await tap(page, "series-other");
  await shown(page, "event-name").fill("町の本の市");
  await tap(page, "event-save");
  await openTab(page, "register");
  await expect(shown(page, "active-event")).toContainText("町の本の市");
});
