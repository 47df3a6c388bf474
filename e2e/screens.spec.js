// Opens every screen in several guises, and leaves a picture of each in test-results.
import { addToCart, expectAccessible, itemRow, openBooth, openMore, openTab, sell, shown, tap } from "./support/app.js";
import { expect, test } from "./support/test.js";

const ITEMS = [
  { name: "放課後は雲の上で", price: 700, stock: 40 },
  { name: "屋上菜園日誌 2", price: 500, stock: 25 },
  { name: "きみと乗り過ごした終電の先にある名前のない駅", price: 1100, stock: 12, flags: ["consignment"] },
  { name: "アクリルスタンド", price: 1500, stock: 10 },
  { name: "新刊セット", price: 2000, parts: { 放課後: 1, アクリル: 1 } },
  { name: "無配ペーパー", price: 0, stock: 100 },
];
const MORE = "events cashbox reservations sharing expenses checklist tips listing store backup settings".split(" ");

const GUISES = {
  "Japanese on a phone": { language: "ja" },
  "French in the dark on a phone": { language: "fr", colorScheme: "dark" },
  "Korean on a small phone": { language: "ko", viewport: { width: 320, height: 568 } },
  "Chinese on a tablet": { language: "zh", viewport: { width: 1024, height: 768 } },
};

/** Runs in the page. Controls that are under 44 pt, or that stick out sideways. */
const misfits = () =>
  [...document.querySelectorAll(":is(button, input, [role=tab]):not([aria-hidden=true] *)")]
    .filter((control) => {
      const { width, height, left, right } = control.getBoundingClientRect();
      return width > 0 && (width < 43.5 || height < 43.5 || left < 0 || right > innerWidth + 0.5);
    })
    .map((control) => control.dataset.testid ?? control.textContent);

for (const [guise, { language, ...options }] of Object.entries(GUISES)) {
  test.describe(() => {
    test.use(options);

    test(`every screen is translated, fits and passes axe: ${guise}`, async ({ page }, testInfo) => {
      test.slow();
      async function check(name) {
        await expect(page.getByRole("progressbar")).toHaveCount(0);
        await expect(shown(page, "failure")).toHaveCount(0);
        await expectAccessible(page);
        await page.screenshot({ path: testInfo.outputPath(`${name}.png`) });
        expect.soft(await page.evaluate(misfits), name).toEqual([]);
        expect.soft(await page.locator("body").innerText(), name).not.toMatch(/\b[a-z]+\.[a-z][A-Za-z]{3,}|{{/);
      }

      await openBooth(page, ITEMS, { language });
      await sell(page, { [ITEMS[0].name]: 3 });
      await sell(page, { [ITEMS[1].name]: 1 }, { method: "cashless" });
      await addToCart(page, ITEMS[0].name, 2);
      await tap(page, "tender-5000");
      await check("register");
      await tap(page, "buyer-view");
      await check("buyer");
      await tap(page, "buyer-close");
      await openTab(page, "items");
      await check("items");
      await itemRow(page, ITEMS[0].name).click();
      await check("item");
      await tap(page, "back");
      await tap(page, "item-scan");
      await check("scan");
      await openTab(page, "sales");
      await check("sales");
      await shown(page, "sale-open").first().click();
      await check("receipt");
      await openTab(page, "more");
      await check("more");
      for (const name of MORE) {
        await openMore(page, name);
        await check(name);
      }
    });
  });
}
