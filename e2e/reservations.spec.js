import {
  complete,
  editItem,
  expectAccessible,
  expectStock,
  itemRow,
  openBooth,
  openMore,
  openTab,
  sell,
  shown,
  tap,
} from "./support/app.js";
import { publishPage, submitReservation } from "./support/sharing.js";
import { expect, test } from "./support/test.js";

const BOOK = { name: "新刊", price: 500, stock: 10 };

/** An owner with a published page, and an attendee who has it open with JavaScript off. */
async function openPage(page, newPage, item = BOOK) {
  await openBooth(page, [item]);
  const attendee = await newPage({ javaScriptEnabled: false, locale: "en" });
  await attendee.goto(await publishPage(page));
  return attendee;
}

async function startPickup(page) {
  await openTab(page, "items");
  await openMore(page, "reservations");
  await tap(page, "reservation-row");
}

async function expectStatus(page, status) {
  await openMore(page, "reservations");
  await expect(shown(page, "reservation-status")).toHaveText(status);
}

test("acceptance 4: a web reservation for 3 of 10 copies leaves 7 available", async ({ page, newPage }) => {
  const attendee = await openPage(page, newPage);
  await submitReservation(attendee, { 新刊: 3 });
  await attendee.reload();
  await expect(attendee.locator("#reception-no")).toHaveText("1");
  await openTab(page, "items");
  await expect(itemRow(page, "新刊").getByTestId("row-available")).toHaveText("7");
  await expectStock(page, "新刊", 10);
});

test("acceptance 5: a reservation is checked out at the current price, and becomes picked", async ({
  page,
  newPage,
}) => {
  const attendee = await openPage(page, newPage);
  await submitReservation(attendee, { 新刊: 2 });
  await editItem(page, "新刊", { price: 600 });
  await startPickup(page);
  await expect(shown(page, "total")).toHaveText("¥1,200");
  await complete(page);
  await expectStatus(page, "Picked up");
  await expect(async () => {
    await attendee.reload();
    expect(await attendee.locator("main").textContent()).toMatch(/Picked up[^]*¥1,200/);
  }).toPass();
});

test("acceptance 6: Complete twice on a reservation makes one sale", async ({ page, newPage }) => {
  await submitReservation(await openPage(page, newPage), { 新刊: 2 });
  await startPickup(page);
  await expect(shown(page, "total")).toHaveText("¥1,000");
  await shown(page, "complete").dblclick();
  await expect(shown(page, "last-receipt")).toBeVisible();
  await openTab(page, "sales");
  await expect(shown(page, "sale-row")).toHaveCount(1);
  await expectStock(page, "新刊", 8);

  await openTab(page, "register");
  await tap(page, "undo");
  await page.getByTestId("confirm").click();
  await expectStatus(page, "Open");
});

test("acceptance 7: after the cutoff the page says that reception is closed", async ({ page, newPage, server }) => {
  const attendee = await openPage(page, newPage);
  await tap(page, "page-cutoff");
  await page.getByTestId("cutoff-date").fill("2024-01-02");
  await page.getByTestId("cutoff-time").fill("08:30");
  await page.getByTestId("cutoff-save").click();
  await expect(shown(page, "page-publish")).toContainText("past the cutoff");
  expect(await server.db("reservation_pages").pluck("cutoff_at")).toEqual(["2024-01-01T23:30:00.000Z"]);

  const [response] = await Promise.all([attendee.waitForResponse(/\/r\//), submitReservation(attendee, { 新刊: 1 })]);
  expect(response.status()).toBe(409);
  await expect(attendee.getByRole("alert")).toHaveText("Reception is closed.");
  await expect(attendee.locator("#reception-no")).toHaveCount(0);
  expect(await server.db("reservations")).toEqual([]);
});

test("offline, the list is cached and an unpublish is pending; a shortfall shows until it is cancelled", async ({
  page,
  newPage,
  context,
}) => {
  const markup = "<b>新刊</b>";
  const attendee = await openPage(page, newPage, { ...BOOK, name: markup, stock: 3 });
  await submitReservation(attendee, { [markup]: 3 }, "<i>ゆき</i>");
  await expect(attendee.locator("main")).toContainText("<i>ゆき</i>");
  await sell(page, { [markup]: 1 });
  await openMore(page, "reservations");
  await expect(shown(page, "shortfall")).toContainText("1 short");

  await context.setOffline(true);
  await tap(page, "page-publish");
  await expect(shown(page, "sync-problem")).toContainText("Offline");
  await expect(shown(page, "page-publish")).toContainText("Pending");
  await expect(shown(page, "reservation-row")).toContainText("<i>ゆき</i>");
  await expectAccessible(page);
  await tap(page, "reservation-cancel");
  await page.getByTestId("confirm").click();
  await expect(shown(page, "shortfall")).toHaveCount(0);

  await context.setOffline(false);
  await expect(async () => {
    await attendee.reload();
    expect(await attendee.locator("main").textContent()).toContain("cancelled");
  }).toPass();
  await expect(shown(page, "page-publish")).not.toContainText("Pending");
});

test("the attendee's pages pass axe", async ({ page, newPage }) => {
  await openBooth(page, [BOOK]);
  const attendee = await newPage();
  await attendee.goto(await publishPage(page));
  await expectAccessible(attendee);
  await submitReservation(attendee, { 新刊: 1 });
  await expect(attendee.locator("#reception-no")).toBeVisible();
  await expectAccessible(attendee);
});
