import { MODEL_FAILURES, reads } from "../test/support/model.js";
import { RESOURCES } from "../locales/index.js";
import { expectAccessible, onboard, shown, tap } from "./support/app.js";
import { buyCredits, expect, test } from "./support/cloud.js";
import { candidate, fixScanner, openScan, pickPicture, reviewed, waitForReview } from "./support/scan.js";

const { errors } = RESOURCES.en.translation;
const failure = (page) => shown(page, "scan-failure");

async function chooseCloud(page) {
  await openScan(page);
  await pickPicture(page);
  await tap(page, "scan-method-cloud");
}

async function prepare(page) {
  await onboard(page);
  await buyCredits(page);
  await chooseCloud(page);
}

async function send(page) {
  await tap(page, "scan-start");
  await tap(page, "confirm");
}

async function saveAndExpectCredits(page, credits) {
  await tap(page, "scan-save");
  await tap(page, "item-scan");
  await expect(shown(page, "scan-balance")).toHaveText(`Credits: ${credits}`);
}

test("credits bought from the Scan screen read a menu into items, after the model is named", async ({
  page,
  model,
}) => {
  await onboard(page);
  await openScan(page);
  await pickPicture(page);
  await tap(page, "scan-store");
  await tap(page, "buy-scan_credits_5");
  await expect(shown(page, "store-credits")).toHaveText("5");
  await tap(page, "back");
  await expect(shown(page, "scan-balance")).toHaveText("Credits: 5");
  await tap(page, "scan-method-cloud");
  await expectAccessible(page);

  await tap(page, "scan-start");
  await expect(
    page.getByText(/does not store it.*claude-sonnet-5-6.*not used for training.*30 days.*refused/),
  ).toBeVisible();
  await page.getByRole("button", { name: "Cancel" }).click();
  expect(model.images).toHaveLength(0);

  model.play(
    reads([
      { name: "星降る夜", price: 500 },
      { name: "無配", price: 0 },
      { name: "色紙", price: null },
    ]),
  );
  await send(page);
  await waitForReview(page);
  expect(await reviewed(page)).toEqual([
    ["星降る夜", "500"],
    ["無配", "0"],
    ["色紙", ""],
  ]);
  await expect(candidate(page, "色紙").getByTestId("scan-doubt-price")).toBeVisible();
  await expectAccessible(page);
  // Paid rows are worth a question even before any edit.
  await tap(page, "back");
  await page.getByRole("button", { name: "Cancel" }).click();
  await tap(page, "scan-save");
  await expect(shown(page, "item-row")).toHaveText([/星降る夜.*¥500/, /無配.*¥0/]);

  await chooseCloud(page);
  await expect(shown(page, "scan-balance")).toHaveText("Credits: 4");
  await tap(page, "scan-start");
  await waitForReview(page);
});

test.describe("with an impatient server", () => {
  test.use({ modelTimeoutMs: 4000 });

  test("every failure of the model is explained, costs nothing, and offers a retry or on-device", async ({
    page,
    model,
  }) => {
    await prepare(page);
    for (const [index, [name, { replies, code }]] of Object.entries(MODEL_FAILURES).entries()) {
      await test.step(name, async () => {
        const asked = model.images.length + replies.length;
        model.play(...replies);
        await (index === 0 ? send(page) : tap(page, "scan-retry"));
        await expect.poll(() => model.images.length).toBe(asked);
        await expect(failure(page)).toContainText(errors[code]);
        await expect(shown(page, "scan-use-device")).toBeVisible();
      });
    }
    await expectAccessible(page);
    await fixScanner(page, { type: "result", rows: [{ name: "本", price: 300 }], lines: [] });
    await tap(page, "scan-use-device");
    await saveAndExpectCredits(page, 5);
  });
});

test("a reply lost on its way is recovered free, even after a restart", async ({ page, model }) => {
  await prepare(page);
  await page.route("**/scan", async (route) => {
    await route.fetch();
    await route.abort();
  });
  await send(page);
  await expect(failure(page)).toContainText(errors.offline);
  await page.unroute("**/scan");

  await page.reload();
  await chooseCloud(page);
  await tap(page, "scan-start");
  await saveAndExpectCredits(page, 4);
  expect(model.images).toHaveLength(1);
});

test("a cancelled scan is picked up again for the same credit", async ({ page, model }) => {
  await prepare(page);
  const { arrived, release } = model.pause();
  await send(page);
  await arrived;
  await tap(page, "scan-cancel");
  await expect(failure(page)).toContainText(errors.cancelled);
  release();
  await tap(page, "scan-retry");
  await saveAndExpectCredits(page, 4);
  expect(model.images).toHaveLength(1);
});

test.describe("on a server with no model", () => {
  test.use({ serverEnv: {} });

  test("cloud scanning is said to be unavailable, and no picture is sent", async ({ page }) => {
    const uploads = [];
    page.on("request", (request) => request.url().endsWith("/scan") && uploads.push(request));
    await prepare(page);
    await expect(shown(page, "scan-method-cloud")).toContainText("unavailable");
    await tap(page, "scan-start");
    await expect(failure(page)).toContainText(errors.scan_unavailable);
    await expect(shown(page, "scan-use-device")).toBeVisible();
    expect(uploads).toEqual([]);
  });
});
