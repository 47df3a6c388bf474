import {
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
} from "./support/app.js";
import { createSession, joinSession } from "./support/sharing.js";
import { expect, test } from "./support/test.js";

async function openDevices(owner, newPage) {
  const helper = await newPage();
  await Promise.all([openBooth(owner, [{ name: "新刊", price: 500, stock: 10 }]), onboard(helper, { name: "はる" })]);
  return helper;
}

test("acceptance 8: a helper's two offline sales each count once after reconnecting", async ({
  page: owner,
  newPage,
}) => {
  const helper = await openDevices(owner, newPage);
  await sell(owner, { 新刊: 1 });
  await joinSession(helper, (await createSession(owner)).toLowerCase());
  await expect(shown(owner, "combined-total")).toHaveText("¥500");

  await helper.context().setOffline(true);
  await sell(helper, { 新刊: 1 });
  await sell(helper, { 新刊: 2 });
  await openMore(helper, "sharing");
  await expect(shown(helper, "sharing-unsent")).toContainText("2");
  await expect(shown(owner, "combined-total")).toHaveText("¥500");

  // The first upload reaches the server and loses its reply, so both sales are sent twice.
  let uploads = 0;
  await helper.route("**/sales", async (route) => {
    const response = await route.fetch();
    await (uploads++ === 0 ? route.abort() : route.fulfill({ response }));
  });
  await helper.context().setOffline(false);
  await expect(shown(helper, "sharing-unsent")).toHaveCount(0, { timeout: 45_000 });
  expect(uploads).toBe(2);
  for (const device of [owner, helper]) await expect(shown(device, "combined-total")).toHaveText("¥2,000");
  await expectStock(owner, "新刊", 6);
  await openTab(owner, "sales");
  await expect(shown(owner, "sale-row")).toHaveCount(3);
});

test("a wrong passphrase, then joining, a reload, removal and leaving", async ({ page: owner, newPage }) => {
  const helper = await openDevices(owner, newPage);
  const passphrase = await createSession(owner);
  await openMore(helper, "sharing");
  await shown(helper, "join-passphrase").fill("AAAAA-AAAAA");
  await tap(helper, "session-join");
  await expect(helper.getByText("Session not found")).toBeVisible();
  await expectAccessible(helper);

  await joinSession(helper, passphrase);
  await expect(shown(owner, "member-row")).toContainText("はる");
  await expectAccessible(owner);
  await helper.reload();
  await sell(helper, { 新刊: 1 });
  await expect(shown(owner, "combined-total")).toHaveText("¥500");

  await tap(owner, "member-remove");
  await owner.getByTestId("confirm").click();
  await expect(tile(helper, "新刊")).toHaveCount(0);
  await expect(shown(owner, "passphrase")).not.toHaveText(passphrase);
  await tap(owner, "session-leave");
  await owner.getByTestId("confirm").click();
  await expect(shown(owner, "session-create")).toBeVisible();
});
