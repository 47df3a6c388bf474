// What a seller does on the Scan screen.
import { fileURLToPath } from "node:url";
import { expect } from "@playwright/test";
import { openTab, shown, tap } from "./app.js";

/** Holds 星空の図書館 at ¥500, ねこの旅日記 at ¥1,000 and アクリルスタンド at ¥800. */
export const MENU = fileURLToPath(new URL("../fixtures/menu.png", import.meta.url));

export async function openScan(page) {
  await openTab(page, "items");
  await tap(page, "item-scan");
}

/** `file` is a path, or Playwright's `{name, mimeType, buffer}`. */
export async function pickPicture(page, file = MENU, from = "library") {
  const chooser = page.waitForEvent("filechooser");
  await tap(page, `scan-${from}`);
  await (await chooser).setFiles(file);
}

export const waitForReview = (page) => expect(shown(page, "scan-review")).toBeVisible({ timeout: 90_000 });

export async function scanOnDevice(page, file) {
  await pickPicture(page, file);
  await tap(page, "scan-start");
  await waitForReview(page);
}

export const candidate = (page, name) => shown(page, "scan-row").and(page.getByRole("group", { name, exact: true }));

/** Every row of the review as `[name, price]`, as typed. */
export const reviewed = (page) =>
  shown(page, "scan-row").evaluateAll((rows) =>
    rows.map((row) => ["name", "price"].map((field) => row.querySelector(`[data-testid=scan-${field}]`).value)),
  );

/** Serves a page that speaks the scanner's protocol in place of the real one, and answers a scan with `messages`. */
export async function fixScanner(page, ...messages) {
  const script = `
    const send = (message) => parent.postMessage(JSON.stringify(message), "*");
    onmessage = ({ data }) => {
      window.asked = JSON.parse(data);
      ${JSON.stringify(messages)}.forEach(send);
    };
    send({ type: "ready" });`;
  await page.route("**/scanner.*.html", (route) =>
    route.fulfill({ contentType: "text/html; charset=utf-8", body: `<script>${script}</script>` }),
  );
}
