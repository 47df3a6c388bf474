import {
  addItems,
  addToCart,
  complete,
  editItem,
  expectAccessible,
  expectStock,
  onboard,
  openBooth,
  openMore,
  openTab,
  sell,
  shown,
  tap,
  tile,
  waitUntilInstalled,
} from "./support/app.js";
import { expect, test } from "./support/test.js";

const BOOK = { name: "新刊", price: 500, stock: 10 };

async function receive(page, digits) {
  await tap(page, "received");
  for (const digit of digits) await tap(page, `key-${digit}`);
}

const countTaps = (page) =>
  page.evaluate(() => {
    window.taps = 0;
    window.onpointerdown = () => window.taps++;
  });

test.describe("installed", () => {
  test.use({ serviceWorkers: "allow" });

  test("acceptance 1: with no network, two ¥500 copies are ¥1,000 with ¥90 tax and leave 8", async ({
    page,
    context,
  }) => {
    await page.goto("/");
    await waitUntilInstalled(page);
    await context.setOffline(true);
    await openBooth(page, [BOOK]);
    await addToCart(page, "新刊", 2);
    await receive(page, "1000");
    await expect(shown(page, "total")).toHaveText("¥1,000");
    await expect(shown(page, "tax")).toHaveText("¥90");
    await expect(shown(page, "change")).toHaveText("¥0");
    await complete(page);
    await expectStock(page, "新刊", 8);
  });
});

test("acceptance 2: tax-excluded at 10% makes ¥500 into ¥550", async ({ page }) => {
  await openBooth(page, [BOOK]);
  await openMore(page, "settings");
  await tap(page, "tax-mode-excluded");
  await openTab(page, "register");
  await addToCart(page, "新刊");
  await expect(shown(page, "subtotal")).toHaveText("¥500");
  await expect(shown(page, "total")).toHaveText("¥550");
});

test("acceptance 3: ¥500 received against ¥1,000 disables Complete", async ({ page }) => {
  await openBooth(page, [BOOK]);
  await addToCart(page, "新刊", 2);
  await receive(page, "500");
  await expect(shown(page, "complete")).toBeDisabled();
  await expect(shown(page, "change")).toHaveText("-¥500");
  await expect(shown(page, "change")).toHaveCSS("color", "rgb(189, 20, 20)");
  await tap(page, "key-erase");
  await tap(page, "key-erase");
  await tap(page, "key-erase");
  await expect(shown(page, "complete")).toBeEnabled();
});

test("acceptance 12: French changes every tab and the Register's labels, and stays", async ({ page }) => {
  await openBooth(page, [BOOK], { language: "ja" });
  await openMore(page, "settings");
  await tap(page, "language-fr");
  await openTab(page, "register");
  for (let visit = 0; visit < 2; visit++) {
    await expect(page.getByRole("tab")).toContainText(["Caisse", "Articles", "Ventes", "Plus"]);
    for (const label of ["Sous-total", "Dont taxe", "Total", "Espèces", "Reçu", "À rendre", "Encaisser", "Reste 10"]) {
      await expect(page.getByText(label, { exact: true })).toBeVisible();
    }
    await page.reload();
  }
});

test("exact cash takes 2 taps and a note 3, and the change stays up until the next sale", async ({ page }) => {
  await openBooth(page, [BOOK]);
  await countTaps(page);
  await tile(page, "新刊").click();
  await complete(page);
  expect(await page.evaluate("taps")).toBe(2);

  await countTaps(page);
  await tile(page, "新刊").click();
  await tap(page, "tender-1000");
  await complete(page);
  expect(await page.evaluate("taps")).toBe(3);
  await expect(shown(page, "change")).toHaveText("¥500");
  await expect(shown(page, "total")).toHaveText("¥0");
  await tile(page, "新刊").click();
  await expect(shown(page, "change")).toHaveText("¥0");

  await tap(page, "method-cashless");
  await complete(page);
  await expect(shown(page, "method-cash")).toBeChecked();
  await expect(shown(page, "tile-left")).toHaveText("7 left");
});

test("six tiles, the total and Complete fit a phone, and no tile moves during a sale", async ({ page }) => {
  const items = [1, 2, 3, 4, 5, 6].map((n) => ({
    name: `本${n}`,
    price: n * 100,
    stock: 1,
    flags: n === 1 ? ["adult"] : [],
  }));
  await openBooth(page, items);
  for (const control of [...(await shown(page, "tile").all()), shown(page, "total"), shown(page, "complete")]) {
    await expect(control).toBeInViewport({ ratio: 1 });
  }
  const places = () =>
    shown(page, "tile").evaluateAll((tiles) => tiles.map((each) => each.getBoundingClientRect().toJSON()));
  const before = await places();
  expect(before).toHaveLength(6);
  await expectAccessible(page);

  await addToCart(page, "本1", 2);
  await expect(shown(page, "age-check")).toBeVisible();
  await expect(shown(page, "stock-warning")).toContainText("本1");
  await expect(tile(page, "本1").getByTestId("tile-count")).toHaveText("2");
  expect(await places()).toEqual(before);
  await tap(page, "received");
  await expectAccessible(page);
  await complete(page);
  expect(await places()).toEqual(before);
});

test("a tablet shows the cart beside the grid", async ({ page }) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await openBooth(page, [BOOK]);
  await addToCart(page, "新刊");
  const [tileBox, lineBox] = [await tile(page, "新刊").boundingBox(), await shown(page, "cart-line").boundingBox()];
  expect(lineBox.x).toBeGreaterThan(tileBox.x + tileBox.width);
  await expectAccessible(page);
});

test("a double tap on Complete makes one sale, and the same cart again a second", async ({ page }) => {
  await openBooth(page, [BOOK]);
  for (const left of ["9 left", "8 left"]) {
    await addToCart(page, "新刊");
    await shown(page, "complete").evaluate((button) => [button.click(), button.click()]);
    await expect(shown(page, "tile-left")).toHaveText(left);
  }
  await page.reload();
  await expectStock(page, "新刊", 8);
});

test("Undo last names the sale, asks first, and is right after overselling", async ({ page }) => {
  await openBooth(page, [{ ...BOOK, stock: 1 }]);
  await sell(page, { 新刊: 3 });
  await expect(shown(page, "tile-left")).toHaveText("0 left");
  await tap(page, "undo");
  await expect(page.getByRole("dialog")).toContainText("¥1,500");
  await expect(page.getByRole("dialog")).toContainText("新刊 × 3");
  await tap(page, "cancel");
  await editItem(page, "新刊", { price: 600 });
  await openTab(page, "register");
  await tap(page, "undo");
  await tap(page, "confirm");
  await expect(shown(page, "tile-left")).toHaveText("1 left");
  await tap(page, "undo");
  await expect(shown(page, "toast")).toContainText("no sale to undo");
});

test("two rates show their breakdown, and new settings reprice the cart but not an old receipt", async ({
  page,
  context,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await openBooth(page, [
    { name: "原画", price: 60000, stock: 5 },
    { name: "菓子", price: 40000, stock: 5, taxRate: 8 },
  ]);
  await addToCart(page, "原画");
  await addToCart(page, "菓子");
  await expect(shown(page, "tax")).toHaveText("¥8,416");
  await expect(shown(page, "tax-breakdown")).toContainText(/¥5,454[^]*¥2,962/);
  await shown(page, "memo").fill("private note");
  await complete(page);
  await addToCart(page, "原画");

  await openMore(page, "settings");
  await tap(page, "tax-mode-excluded");
  await shown(page, "invoice-number").fill("ｔ1-2345-6789-0123");
  await shown(page, "tax-rate").fill("９．２");
  await openTab(page, "register");
  await expect(shown(page, "total")).toHaveText("¥65,520");

  await openTab(page, "sales");
  await shown(page, "sale-row").getByText("¥100,000").click();
  await expectAccessible(page);
  await tap(page, "receipt-share");
  await expect(shown(page, "toast")).toBeVisible();
  const receipt = await page.evaluate(() => navigator.clipboard.readText());
  expect(receipt).toMatch(
    /^星屑書房[^]*T1234567890123[^]*菓子 ※[^]*10% tax {2}¥5,454[^]*8% tax {2}¥2,962\nTotal {2}¥100,000/,
  );
  expect(receipt).not.toContain("private note");
});

test("the cart takes a typed quantity and price, can be held and cleared, and survives a restart", async ({ page }) => {
  await openBooth(page, [BOOK, { name: "無配", price: 0, stock: 50 }]);
  await addToCart(page, "新刊");
  await tap(page, "cart");
  await tap(page, "line-edit");
  await shown(page, "line-qty").fill("４");
  await shown(page, "line-price").fill("450円");
  await tap(page, "line-save");
  await expect(shown(page, "cart-line")).toContainText("Price changed");
  await expectAccessible(page);
  await tap(page, "cart-hold");

  await sell(page, { 無配: 2 });
  await addToCart(page, "無配", 2);
  await tile(page, "無配").getByTestId("tile-minus").click();
  await tap(page, "undo");
  await tap(page, "cancel");
  await page.reload();
  await expect(tile(page, "無配").getByTestId("tile-count")).toHaveText("1");
  await tap(page, "cart");
  await tap(page, "cart-clear");
  await expect(shown(page, "complete")).toBeDisabled();

  await tap(page, "held-carts");
  await tap(page, "held-cart");
  await expect(shown(page, "total")).toHaveText("¥1,800");
  await expect(shown(page, "held-carts")).toBeHidden();
  await complete(page);
  await expectStock(page, "新刊", 6);
  await expectStock(page, "無配", 48);
});

test("a set has its own price and draws on its contents, and a void gives them back", async ({ page }) => {
  await onboard(page);
  await addItems(
    page,
    BOOK,
    { name: "栞", price: 100, stock: 7 },
    { name: "セット", price: 600, parts: { 新刊: 1, 栞: 2 } },
  );
  await expectStock(page, "セット", 3);
  await sell(page, { セット: 2 });
  await expect(shown(page, "tile-left")).toHaveText(["8 left", "3 left", "1 left"]);
  await tap(page, "last-receipt");
  await expect(shown(page, "receipt")).toContainText("¥1,200");
  await tap(page, "receipt-void");
  await tap(page, "confirm");
  await expectStock(page, "栞", 7);
});

test("the buyer sees the total in their language, and the seller's does not change", async ({ page }) => {
  await openBooth(page, [BOOK], { language: "ja" });
  await addToCart(page, "新刊", 3);
  await tap(page, "buyer-view");
  for (const [language, label] of Object.entries({
    en: "Your total",
    zh: "应付金额",
    ko: "결제 금액",
    fr: "Total à payer",
  })) {
    await tap(page, `buyer-language-${language}`);
    await expect(shown(page, "buyer-label")).toHaveText(label);
  }
  await expect(shown(page, "buyer-total")).toHaveText("¥1,500");
  await expectAccessible(page);
  await tap(page, "buyer-close");
  await expect(shown(page, "complete")).toContainText("会計する");
});

test("the cash box sets the float and cash sales against the count", async ({ page }) => {
  await openBooth(page, [BOOK]);
  await openMore(page, "cashbox");
  await shown(page, "cash-float").fill("10,000");
  await tap(page, "cash-save");
  await sell(page, { 新刊: 3 });
  await sell(page, { 新刊: 1 }, { method: "cashless" });
  await openMore(page, "cashbox");
  await expect(shown(page, "cash-expected")).toHaveText("¥11,500");
  await shown(page, "cash-count-1000").fill("11");
  await shown(page, "cash-count-100").fill("4");
  await expect(shown(page, "cash-difference")).toHaveText("-¥100");
  await expectAccessible(page);
  await tap(page, "cash-save");
  await expect(page.getByText(/^Counted \w+ \d/)).toBeVisible();
  await tap(page, "back");
  await tap(page, "more-cashbox");
  await expect(shown(page, "cash-counted")).toHaveText("¥11,400");
});
