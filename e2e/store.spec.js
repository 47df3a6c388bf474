import sharp from "sharp";
import { businessDate } from "../core/dates.js";
import { makePhoto } from "../test/support/photos.js";
import { SISTER_APP_KEY, sisterApp } from "../test/support/sister.js";
import { expectAccessible, onboard, openMore, shown, tap } from "./support/app.js";
import { download, restoreBackup } from "./support/backup.js";
import { buyCredits } from "./support/cloud.js";
import { expect, test } from "./support/test.js";

test("the Store keeps a purchase whose reply was lost, and shows the balance offline", async ({ page, context }) => {
  await onboard(page);
  await buyCredits(page);
  await expect(page.getByText("Cloud scanning is unavailable on this server.")).toBeVisible();
  await expectAccessible(page);

  await page.route("**/purchases", (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await tap(page, "buy-scan_credits_20");
  await expect(shown(page, "store-pending")).toBeVisible();
  await page.reload();
  await openMore(page, "store");
  await expect(shown(page, "store-credits")).toHaveText("25");
  await expect(shown(page, "store-pending")).toBeHidden();

  await context.setOffline(true);
  await openMore(page, "store");
  await expect(shown(page, "store-error")).toContainText("cannot be reached");
  await expect(shown(page, "store-credits")).toHaveText("25");
});

test.describe("on a deployed server", () => {
  test.use({ serverEnv: { PUBLIC_URL: "https://booth.example", MODEL_API_KEY: "key" } });

  test("the Store says that purchases are unavailable", async ({ page }) => {
    await onboard(page);
    await openMore(page, "store");
    await expect(shown(page, "store-closed")).toBeVisible();
    await expect(page.getByTestId(/^buy-/)).toHaveCount(0);
  });
});

test.describe("with a sister app", () => {
  test.use({ serverEnv: { SISTER_APP_KEY } });

  test("consent leads to a search hit, registrations, a purchase and the count", async ({ page, server }) => {
    const sister = sisterApp(server.url);
    const toggle = shown(page, "listing-toggle");
    await onboard(page);
    await openMore(page, "listing");
    await shown(page, "listing-space").fill("東A-12b");
    const chooser = page.waitForEvent("filechooser");
    await tap(page, "listing-image-add");
    await (await chooser).setFiles({ name: "menu.jpg", mimeType: "image/jpeg", buffer: await makePhoto(600, 400) });
    await expect(shown(page, "listing-image-remove")).toBeVisible();
    await expectAccessible(page);

    await toggle.click();
    await page.getByRole("button", { name: "Cancel" }).click();
    await expect(toggle).not.toBeChecked();
    expect(await server.db("devices")).toEqual([]);

    const upload = page.waitForRequest((request) => request.method() === "PUT");
    await toggle.click();
    await tap(page, "confirm");
    await expect(toggle).toBeChecked();
    const sent = await sharp(Buffer.from((await upload).postDataJSON().images[0], "base64")).metadata();
    expect([sent.width, sent.height, sent.exif]).toEqual([400, 600, undefined]);
    const [hit] = (await sister.search({ q: "星屑" })).circles;
    const today = businessDate(Date.now());
    expect(hit).toMatchObject({ name: "星屑書房", space: "東A-12b", eventDate: today, images: [expect.any(String)] });

    for (const buyer of ["a", "b", "c"]) await sister.register(hit.id, today, buyer);
    await sister.register(hit.id, "2099-01-01", "a");
    await openMore(page, "store");
    await expect(shown(page, "buy-registrant_count_day")).toBeVisible();
    await expect(shown(page, "registrant-count")).toHaveCount(0);
    await tap(page, "buy-registrant_count_day");
    await expect(shown(page, "registrant-count")).toHaveText(["3"]);
    await sister.unregister(hit.id, today, "b");
    await tap(page, "registrant-refresh");
    await expect(shown(page, "registrant-count")).toHaveText(["2"]);

    await openMore(page, "listing");
    await toggle.click();
    await expect(toggle).not.toBeChecked();
    expect([await server.db("listings"), await server.db("listing_images")]).toEqual([[], []]);

    // Consent is asked once, and the switch tells the truth even when the reply is lost.
    await page.route("**/listing", async (route) => {
      const response = await route.fetch();
      await (route.request().method() === "PUT" ? route.abort() : route.fulfill({ response }));
    });
    await toggle.click();
    await expect(toggle).toBeChecked();
    expect((await sister.search({ q: "a-12" })).circles).toHaveLength(1);
  });

  test("a backup from before the consent does not hide that the circle is listed", async ({ page }) => {
    await onboard(page);
    await openMore(page, "backup");
    const earlier = await download(page, "backup-export");
    await openMore(page, "listing");
    await tap(page, "listing-toggle");
    await tap(page, "confirm");
    await expect(shown(page, "listing-toggle")).toBeChecked();
    await restoreBackup(page, earlier.path);
    await openMore(page, "listing");
    await expect(shown(page, "listing-toggle")).toBeChecked();
  });
});
