// One seller's whole event, in Japanese on a phone, across every feature.
import { addItems, complete, expectStock, onboard, openMore, openTab, sell, shown, tap } from "./support/app.js";
import { download, restoreBackup } from "./support/backup.js";
import { candidate, openScan, scanOnDevice } from "./support/scan.js";
import { createSession, joinSession, publishPage, submitReservation } from "./support/sharing.js";
import { expect, test } from "./support/test.js";

const [BOOK, DIARY, STAND] = ["星空の図書館", "ねこの旅日記", "アクリルスタンド"];

test("a day at the booth adds up, from the scanned menu to the restored books", async ({ page, newPage }) => {
  test.slow();
  await onboard(page, { language: "ja" });
  await openScan(page);
  await scanOnDevice(page);
  for (const name of [BOOK, DIARY, STAND]) await candidate(page, name).getByTestId("scan-stock").fill("20");
  await candidate(page, STAND).getByTestId("scan-price").fill("９００");
  await tap(page, "scan-save");
  await expect(shown(page, "item-row")).toHaveCount(3);
  await addItems(page, { name: "新刊セット", price: 1300, parts: { [BOOK]: 1, [STAND]: 1 } });
  await openMore(page, "cashbox");
  await shown(page, "cash-float").fill("10000");
  await tap(page, "cash-save");

  const attendee = await newPage({ locale: "ja-JP" });
  await attendee.goto(await publishPage(page));
  await submitReservation(attendee, { 新刊セット: 2 });

  const helper = await newPage();
  await onboard(helper, { name: "売り子", language: "ja" });
  await joinSession(helper, await createSession(page));
  await openMore(page, "reservations");
  await expect(shown(page, "reservation-row")).toContainText("ゆき");

  for (const each of [page, helper]) await each.context().setOffline(true);
  await shown(page, "reservation-row").getByText("ゆき").click();
  await expect(shown(page, "total")).toHaveText("¥2,600");
  await complete(page);
  await sell(page, { [DIARY]: 1 }, { method: "cashless" });
  await sell(helper, { [BOOK]: 2 });
  await sell(helper, { 新刊セット: 1 });
  await sell(helper, { [STAND]: 5 });
  await tap(helper, "undo");
  await tap(helper, "confirm");
  for (const each of [page, helper]) await each.context().setOffline(false);

  await openMore(page, "sharing");
  await expect(shown(page, "combined-total")).toHaveText("¥5,900");
  await expectStock(page, BOOK, 15);
  await expectStock(page, STAND, 17);

  await openMore(page, "cashbox");
  await expect(shown(page, "cash-expected")).toHaveText("¥14,900");
  await shown(page, "cash-count-1000").fill("14");
  await shown(page, "cash-count-100").fill("9");
  await expect(shown(page, "cash-difference")).toHaveText("¥0");
  await tap(page, "cash-save");

  await openTab(page, "sales");
  const csv = await (await download(page, "sales-export")).read();
  expect(csv.toString()).toContain("新刊セット");
  await openMore(page, "backup");
  const backup = await download(page, "backup-export");

  const newPhone = await newPage();
  await onboard(newPhone);
  await restoreBackup(newPhone, backup.path);
  await expectStock(newPhone, BOOK, 15);
  await openTab(newPhone, "sales");
  expect(await (await download(newPhone, "sales-export")).read()).toEqual(csv);
});
