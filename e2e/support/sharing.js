import { expect } from "@playwright/test";
import { openMore, shown, tap } from "./app.js";

/** Publishes the active event's page, and gives its address. */
export async function publishPage(page) {
  await openMore(page, "reservations");
  await tap(page, "page-publish");
  await tap(page, "page-share");
  const url = await page.getByTestId("page-link").textContent();
  await page.getByTestId("sheet-close").click();
  return url;
}

/** Fills in the open reservation page for `{name: qty}`, and submits it. */
export async function submitReservation(attendee, quantities, nickname = "ゆき") {
  for (const [name, qty] of Object.entries(quantities)) await attendee.getByLabel(name).fill(String(qty));
  await attendee.locator("#nickname").fill(nickname);
  await Promise.all([attendee.waitForEvent("load"), attendee.getByRole("button").click()]);
}

/** Creates a session, and gives its passphrase. */
export async function createSession(page) {
  await openMore(page, "sharing");
  await tap(page, "session-create");
  return shown(page, "passphrase").textContent();
}

export async function joinSession(page, passphrase) {
  await openMore(page, "sharing");
  await shown(page, "join-passphrase").fill(passphrase);
  await tap(page, "session-join");
  await expect(shown(page, "combined-total")).toBeVisible();
}
