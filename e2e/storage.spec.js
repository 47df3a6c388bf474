import { cp, readFile, writeFile } from "node:fs/promises";
import { chromium } from "@playwright/test";
import { startServer } from "../test/support/server.js";
import { addToCart, expectStock, openBooth, openTab, sell, shown, tap, waitUntilInstalled } from "./support/app.js";
import { expect, test } from "./support/test.js";

const BOOK = { name: "新刊", price: 500, stock: 10 };

/** Gives a function that kills every process of this browser at once. */
async function killerOf(context) {
  const session = await context.browser().newBrowserCDPSession();
  const { processInfo } = await session.send("SystemInfo.getProcessInfo");
  return async () => {
    const closed = context.waitForEvent("close");
    for (const { id } of processInfo) process.kill(id, "SIGKILL");
    await closed;
  };
}

test("killing the browser right after Complete loses no sale", async ({ launchOptions, baseURL }, testInfo) => {
  const launch = () => chromium.launchPersistentContext(testInfo.outputPath("profile"), launchOptions);
  let context = await launch();
  await openBooth(context.pages()[0], [BOOK], { url: baseURL });
  for (const stock of [8, 6, 4]) {
    const kill = await killerOf(context);
    await sell(context.pages()[0], { 新刊: 2 });
    await kill();
    context = await launch();
    await context.pages()[0].goto(baseURL);
    await expect(shown(context.pages()[0], "total")).toHaveText("¥0");
    await expectStock(context.pages()[0], "新刊", stock);
  }
  await context.close();
});

test("a second tab says why it cannot open, and never looks like an empty app", async ({ page, context }) => {
  await openBooth(page, [BOOK]);
  const second = await context.newPage();
  await second.goto("/");
  await expect(shown(second, "failure")).toContainText("another tab");
  await page.close();
  await tap(second, "retry");
  await expectStock(second, "新刊", 10);
});

test.describe("installed", () => {
  test.use({ serviceWorkers: "allow" });

  test("a new version waits through a sale, and keeps the cart when the seller takes it", async ({
    page,
  }, testInfo) => {
    const webDir = testInfo.outputPath("web");
    await cp("dist/web", webDir, { recursive: true, filter: (path) => !path.endsWith(".gz") });
    const server = await startServer({ env: { WEB_DIR: webDir } });
    await openBooth(page, [BOOK], { url: server.url });
    await waitUntilInstalled(page);
    await page.reload();
    await addToCart(page, "新刊");

    const rewrite = async (file, from, to) =>
      writeFile(`${webDir}/${file}`, (await readFile(`${webDir}/${file}`, "utf8")).replace(from, to));
    await rewrite("index.html", "<title>", "<title>Next ");
    await rewrite("sw.js", /("?index\.html",revision:")/, "$1next");
    await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
    await openTab(page, "more");
    await expect(shown(page, "apply-update")).toBeVisible();
    await sell(page, { 新刊: 1 });
    await addToCart(page, "新刊");
    await expect(page).toHaveTitle("Booth Register");

    await openTab(page, "more");
    await tap(page, "apply-update");
    await expect(page).toHaveTitle("Next Booth Register");
    await expect(shown(page, "total")).toHaveText("¥500");
    await expectStock(page, "新刊", 8);
    await server.close();
  });
});
