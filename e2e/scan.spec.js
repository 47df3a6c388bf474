// From a picture to the review, with the real recogniser unless a test says otherwise.
import { readFile } from "node:fs/promises";
import sharp from "sharp";
import { expectAccessible, expectStock, onboard, sell, shown, tap, waitUntilInstalled } from "./support/app.js";
import { candidate, fixScanner, MENU, openScan, pickPicture, reviewed, scanOnDevice } from "./support/scan.js";
import { expect, test } from "./support/test.js";

const ROWS = [
  ["星空の図書館", "500"],
  ["ねこの旅日記", "1000"],
  ["アクリルスタンド", "800"],
];

const file = (buffer, mimeType = "image/jpeg") => ({ name: "menu", mimeType, buffer });
const blank = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: "white" } })
    .png()
    .toBuffer();
const failure = (page) => shown(page, "scan-failure");

async function start(page) {
  await onboard(page);
  await openScan(page);
}

test.describe("once installed", () => {
  test.use({ serviceWorkers: "allow" });

  test("acceptance 9: with 0 credits only on-device is offered, and no request is made", async ({ page, server }) => {
    await onboard(page);
    await waitUntilInstalled(page);
    const requests = [];
    // The browser looks for a newer service worker by itself, whenever a page or frame loads.
    server.app.server.on("request", ({ url }) => url === "/sw.js" || requests.push(url));
    page.on(
      "request",
      (request) =>
        request.url().startsWith(server.url) || /^(data|blob):/.test(request.url()) || requests.push(request.url()),
    );

    await openScan(page);
    await expect(shown(page, "scan-method-device")).toBeChecked();
    await expect(shown(page, "scan-method-cloud")).toHaveCount(0);
    await expectAccessible(page);
    await scanOnDevice(page);
    expect(requests).toEqual([]);
  });

  test("with the network off, a picture becomes an item that is then sold", async ({ page, context, server }) => {
    await onboard(page);
    await waitUntilInstalled(page);
    await context.setOffline(true);
    server.app.server.close().closeAllConnections();
    await page.reload();

    await openScan(page);
    await scanOnDevice(page);
    expect(await reviewed(page)).toEqual(ROWS);
    await expect(page.locator("iframe")).toHaveCount(0);
    await candidate(page, "星空の図書館").getByTestId("scan-stock").fill("10");
    await tap(page, "scan-save");
    await expect(shown(page, "item-row")).toHaveCount(3);

    await sell(page, { 星空の図書館: 2 });
    await expectStock(page, "星空の図書館", 8);
  });
});

test("the scanner is not loaded until a scan starts, and Cancel ends it", async ({ page }) => {
  const loads = [];
  page.on("request", (request) => /scanner/.test(request.url()) && loads.push(request.url()));
  await start(page);
  await pickPicture(page);
  await expect(shown(page, "scan-preview")).toBeVisible();
  expect(loads).toEqual([]);

  await tap(page, "scan-start");
  await expect(shown(page, "scan-progress")).toBeVisible();
  await expect.poll(() => loads.length).toBe(1);
  await tap(page, "scan-cancel");
  await expect(page.locator("iframe")).toHaveCount(0);
  await expect(shown(page, "scan-start")).toBeEnabled();
  await expect(failure(page)).toHaveCount(0);
});

for (const [orientation, turn] of [
  [1, 0],
  [3, 180],
  [6, 270],
  [8, 90],
]) {
  test(`a photo stored with EXIF orientation ${orientation} gives the same rows`, async ({ page }) => {
    const turned = await sharp(MENU).rotate(turn).toBuffer();
    await start(page);
    await scanOnDevice(page, file(await sharp(turned).withMetadata({ orientation }).jpeg({ quality: 95 }).toBuffer()));
    expect(await reviewed(page)).toEqual(ROWS);
  });
}

test("a 48-megapixel photo reaches the scanner shrunk, with the chosen language", async ({ page }) => {
  await fixScanner(page);
  await start(page);
  await expect(shown(page, "scan-lang-ja")).toBeChecked();
  await tap(page, "scan-lang-ko");
  const photo = await sharp(await blank(8000, 6000))
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  await pickPicture(page, file(photo), "camera");
  await tap(page, "scan-start");
  const asked = await page.waitForFunction(() => window.frames[0]?.asked);
  const { image, lang } = await asked.jsonValue();
  const { width, height, exif } = await sharp(Buffer.from(image.split(",")[1], "base64")).metadata();
  expect({ lang, width, height, exif }).toEqual({ lang: "ko", width: 1500, height: 2000, exif: undefined });
});

test("a corrupt, unsupported or oversized file is explained, and manual entry stays", async ({ page }) => {
  await start(page);
  const damaged = /damaged, or is not a picture/;
  const large = /too large.*30 MB and 64 megapixels/;
  for (const [bad, message] of [
    [file(Buffer.from("not a picture")), damaged],
    [file(await blank(9000, 8000), "image/png"), large],
    [file((await sharp(MENU).jpeg().toBuffer()).subarray(0, 10_000)), damaged],
    [file(Buffer.from("%PDF-1.7"), "application/pdf"), damaged],
    [file(Buffer.concat([await readFile(MENU), Buffer.alloc(30_000_000)]), "image/png"), large],
    [file(await sharp(MENU).tiff().toBuffer(), "image/tiff"), damaged],
  ]) {
    await pickPicture(page, bad);
    await expect(failure(page)).toHaveText(message);
  }
  await expectAccessible(page);
  await tap(page, "scan-manual");
  await expect(shown(page, "item-name")).toBeVisible();
});

test("a picture with no items says so", async ({ page }) => {
  await start(page);
  await pickPicture(page, file(await blank(600, 800), "image/png"));
  await tap(page, "scan-start");
  await expect(failure(page)).toHaveText(/No items with prices were found/, { timeout: 90_000 });
});

test("a scanner that is not downloaded, fails or falls silent is explained, and can be tried again", async ({
  page,
}) => {
  await page.clock.install();
  await start(page);
  await pickPicture(page);

  await page.route("**/scanner.*.html", (route) => route.abort());
  await tap(page, "scan-start");
  await expect(failure(page)).toHaveText(/not been downloaded yet/);

  await fixScanner(page, { type: "error", code: "engine-failed" });
  await tap(page, "scan-retry");
  await expect(failure(page)).toHaveText(/stopped before it finished/);

  await fixScanner(page, { type: "progress", value: 0.5 });
  await tap(page, "scan-retry");
  await expect(shown(page, "scan-progress")).toContainText("50%");
  await expectAccessible(page);
  await page.clock.runFor(61_000);
  await expect(failure(page)).toHaveText(/stopped before it finished/);
  await expect(page.locator("iframe")).toHaveCount(0);
});
