// The review screen, fed fixed rows that hold the mistakes a recogniser makes.
import { addItems, expectAccessible, expectStock, itemRow, onboard, sell, shown, openTab, tap } from "./support/app.js";
import { candidate, fixScanner, openScan, pickPicture, reviewed, scanOnDevice } from "./support/scan.js";
import { expect, test } from "./support/test.js";

const box = (x, y, width = 0.3, height = 0.04) => ({ x, y, width, height });
const LINES = [
  { text: "星空の", price: null, box: box(0.1, 0.1) },
  { text: "図書館", price: null, box: box(0.1, 0.15) },
  { text: "500円", price: 500, box: box(0.6, 0.15) },
  { text: "B5 28P", price: null, box: box(0.1, 0.4) },
  { text: "1000円", price: 1000, box: box(0.6, 0.4) },
  { text: "ポストカード", price: null, box: box(0.1, 0.6) },
  { text: "しおり", price: null, box: box(0.88, 0.96, 0.05, 0.012) },
  { text: "¥100", price: 100, box: box(0.94, 0.96, 0.05, 0.012) },
];
const sure = { name: false, price: false };
const ROWS = [
  { name: "星空の図書館", price: 500, box: LINES[0].box, doubts: sure, alternatives: [] },
  {
    name: "B5 28P",
    price: 1000,
    box: LINES[3].box,
    doubts: { name: true, price: true },
    alternatives: ["ねこの旅日記"],
  },
  { name: "ポストカード", price: null, box: LINES[5].box, doubts: sure, alternatives: [] },
];

const line = (page, name) => shown(page, "scan-line").and(page.getByRole("button", { name, exact: true }));
const part = (page, name, testId) => candidate(page, name).getByTestId(testId);

async function review(page, items = []) {
  await fixScanner(page, { type: "result", rows: ROWS, lines: LINES });
  await onboard(page);
  await addItems(page, ...items);
  await openScan(page);
  await scanOnDevice(page);
}

test("doubts are flagged, another name is one tap away, and no price is invented", async ({ page }) => {
  await review(page);
  await expectAccessible(page);
  await expect(part(page, "星空の図書館", /scan-doubt/)).toHaveCount(0);
  await expect(part(page, "星空の図書館", /scan-crop/)).toHaveCount(2);
  await expect(part(page, "B5 28P", /scan-doubt/)).toHaveText([/Check the name/, /Check the price/]);
  await part(page, "B5 28P", "scan-alternative").click();
  await expect(part(page, "ねこの旅日記", /scan-doubt/)).toHaveText([/Check the price/]);
  await expect(part(page, "ねこの旅日記", "scan-alternative")).toHaveText(/B5 28P/);

  await expect(shown(page, "scan-save")).toHaveText("Save 2 of 3");
  await part(page, "ポストカード", "scan-tick").click();
  await tap(page, "scan-save");
  await expect(candidate(page, "ポストカード").getByRole("alert")).toHaveText("Fill this in");
  await expect(part(page, "ポストカード", "scan-price")).toBeFocused();
  await page.keyboard.type("２００円");
  await expect(candidate(page, "ポストカード").getByRole("alert")).toHaveCount(0);
  await part(page, "星空の図書館", "scan-tick").click();
  await shown(page, "scan-save").dblclick();
  await expect(shown(page, "item-row")).toHaveText([/ねこの旅日記.*¥1,000/, /ポストカード.*¥200/]);
});

test("text tapped on the picture fills a field, and small text adds a missed row", async ({ page }) => {
  await review(page);
  await part(page, "B5 28P", "scan-crop-name").click();
  await expectAccessible(page);
  await line(page, "図書館").click();
  await tap(page, "scan-fill-more");
  await line(page, "ポストカード").click();
  await tap(page, "scan-fill-price");
  await line(page, "B5 28P").click();
  await expect(shown(page, "scan-tap-hint")).toHaveText(/No price was read there/);
  await line(page, "500円").click();

  await tap(page, "scan-next-row");
  while (await shown(page, "scan-zoom-in").isEnabled()) await tap(page, "scan-zoom-in");
  await expect(line(page, "500円")).toBeInViewport();
  expect((await line(page, "しおり").boundingBox()).height).toBeGreaterThan(30);
  await line(page, "しおり").click();
  await line(page, "¥100").click();
  await expect(shown(page, "scan-target")).toHaveText("しおり¥100");
  await tap(page, "scan-picture-done");

  await tap(page, "scan-add-blank");
  await expect(shown(page, "scan-name").last()).toBeFocused();
  await page.keyboard.type("色紙");
  expect(await reviewed(page)).toEqual([
    ["星空の図書館", "500"],
    ["図書館ポストカード", "500"],
    ["ポストカード", ""],
    ["しおり", "100"],
    ["色紙", ""],
  ]);
});

test("a row that matches an item updates it, and leaves its stock to the sales made meanwhile", async ({ page }) => {
  await review(page, [
    { name: "星空の図書館", price: 400, stock: 10 },
    { name: "ポストカード集", price: 150, stock: 5 },
  ]);
  await expect(part(page, "星空の図書館", "scan-match")).toContainText("You already have 星空の図書館 at ¥400");
  await expect(part(page, "星空の図書館", "scan-update")).toBeChecked();
  await expect(part(page, "ポストカード", "scan-add-as-new")).toBeChecked();
  await part(page, "ポストカード", "scan-update").click();
  await part(page, "ポストカード", "scan-price").fill("200");
  await part(page, "ポストカード", "scan-stock").fill("30");
  await expectAccessible(page);

  await sell(page, { 星空の図書館: 1 });
  await openTab(page, "items");
  await expect(part(page, "星空の図書館", "scan-stock")).toHaveAttribute("placeholder", "Stays 9");
  await tap(page, "scan-save");
  await expect(shown(page, "toast")).toContainText("Added: 1. Updated: 2.");
  await expect(shown(page, "item-row")).toHaveCount(3);
  await expect(itemRow(page, "星空の図書館")).toContainText("¥500");
  await expectStock(page, "星空の図書館", 9);
  await expectStock(page, "ポストカード集", 30);
});

test("edits are not thrown away without a question", async ({ page }) => {
  await review(page);
  await part(page, "星空の図書館", "scan-stock").fill("12");
  for (const exit of ["back", "scan-restart", "tab-items"]) {
    await tap(page, exit);
    await page.getByRole("button", { name: "Cancel" }).click();
    await expect(part(page, "星空の図書館", "scan-stock")).toHaveValue("12");
  }
  await tap(page, "back");
  await tap(page, "confirm");
  await expect(page.getByText("Add your first item")).toBeVisible();
});

test("when text was read but no item, items can be picked from the picture", async ({ page }) => {
  await fixScanner(page, { type: "result", rows: [], lines: LINES });
  await onboard(page);
  await openScan(page);
  await pickPicture(page);
  await tap(page, "scan-start");
  await tap(page, "scan-pick-text");
  await line(page, "500円").click();
  await line(page, "図書館").click();
  await tap(page, "scan-picture-done");
  await tap(page, "scan-save");
  await expect(itemRow(page, "図書館")).toContainText("¥500");
});

test("on a tablet the picture stands beside the rows, and fills the field last touched", async ({ page }) => {
  await review(page);
  await part(page, "星空の図書館", "scan-stock").fill("7");
  await page.setViewportSize({ width: 1024, height: 768 });
  await part(page, "ポストカード", "scan-price").click();
  await line(page, "1000円").click();
  await expect(part(page, "ポストカード", "scan-price")).toHaveValue("1000");
  await expect(part(page, "ポストカード", "scan-tick")).toBeChecked();
  await expect(part(page, "星空の図書館", "scan-stock")).toHaveValue("7");
  await expectAccessible(page);
});
