// Records every request that the browser makes, and every one that the server gets, through a day of local work.
import { addItems, onboard, openMore, openTab, sell, shown, tap } from "./support/app.js";
import { download, restoreBackup } from "./support/backup.js";
import { openScan, scanOnDevice } from "./support/scan.js";
import { expect, test } from "./support/test.js";

const APP_FILE = /^GET \/(|index\.html|sw\.js|manifest\.\w+|favicon\.\w+|[\w/-]+\.png|(_expo|assets)\/[^?]+)$/;

/** Gives a function that lists the requests so far, apart from bare downloads of the app's own files. */
function record(page, server) {
  const lines = [];
  server.app.server.on("request", ({ method, url }) => lines.push(`${method} ${url}`));
  page.on("websocket", (socket) => lines.push(`socket ${socket.url()}`));
  page.context().on("request", (request) => {
    const url = request.url();
    if (!url.startsWith(`${server.url}/`) && !/^(data|blob):/.test(url)) lines.push(`elsewhere ${url}`);
  });
  return () => lines.filter((line) => !APP_FILE.test(line));
}

async function workAllDay(page) {
  await addItems(page, { name: "秘密の新刊", price: 700, stock: 10 });
  await openScan(page);
  await scanOnDevice(page);
  await tap(page, "scan-save");
  await expect(shown(page, "item-add")).toBeVisible();

  await openTab(page, "register");
  await shown(page, "memo").fill("友人の分");
  await sell(page, { 秘密の新刊: 2, 星空の図書館: 1 });
  await sell(page, { 秘密の新刊: 1 }, { method: "cashless" });
  await openTab(page, "sales");
  await download(page, "sales-export");

  await openMore(page, "expenses");
  await tap(page, "expense-add");
  await shown(page, "expense-amount").fill("3000");
  await tap(page, "expense-save");
  await expect(shown(page, "summary-balance")).toHaveText("-¥400");

  await openMore(page, "backup");
  await restoreBackup(page, (await download(page, "backup-export")).path);
}

test("a day of local work sends only anonymous counts, and after opting out nothing at all", async ({
  page,
  server,
}) => {
  test.slow();
  const requests = record(page, server);
  await onboard(page);
  await workAllDay(page);
  expect(requests()).toEqual([]);

  const answered = page.waitForResponse("**/usage");
  await page.reload();
  const upload = (await answered).request();
  expect(requests()).toEqual(["POST /usage"]);
  expect(Object.keys(await upload.allHeaders()).filter((name) => /authorization|cookie/.test(name))).toEqual([]);
  const { counts, ...rest } = upload.postDataJSON();
  expect(Object.keys(rest)).toEqual(["batchId"]);
  const screens = ["Backup", "Expenses", "ItemEditor", "Items", "More", "Register", "Sales", "Scan"];
  expect(new Set(counts.map(({ name }) => name))).toEqual(new Set([...screens, "launch"]));
  expect(await server.db("usage_counts")).toEqual(expect.arrayContaining(counts));

  await openMore(page, "settings");
  await tap(page, "statistics");
  await expect(shown(page, "statistics")).not.toBeChecked();
  await page.reload();
  await sell(page, { 秘密の新刊: 1 });
  await openMore(page, "settings");
  await expect(shown(page, "statistics")).not.toBeChecked();
  expect(requests()).toEqual(["POST /usage"]);
  expect(await server.db("devices")).toEqual([]);
});

test("after opting out in onboarding, no data leaves in a day's work or at the next start", async ({
  page,
  server,
}) => {
  test.slow();
  const requests = record(page, server);
  await page.goto("/");
  await tap(page, "language-en");
  await tap(page, "statistics");
  await shown(page, "circle-name").fill("星屑書房");
  await tap(page, "onboarding-done");
  await workAllDay(page);
  await page.reload();
  await sell(page, { 秘密の新刊: 1 });
  await openMore(page, "settings");
  await expect(shown(page, "statistics")).not.toBeChecked();
  expect(requests()).toEqual([]);
});
