import { setTimeout as sleep } from "node:timers/promises";
import { makeBackupFile } from "../test/support/backup.js";
import { onboard, openTab, shown, tile } from "./support/app.js";
import { restoreBackup } from "./support/backup.js";
import { expect, test } from "./support/test.js";

test.use({ hasTouch: true, isMobile: true });

test("a finger's tap counts once, and a swipe over 500 tiles only scrolls", async ({ page, context }, testInfo) => {
  await onboard(page);
  await restoreBackup(page, await makeBackupFile(testInfo.outputPath("booth.json"), { items: 500, sales: 0 }));
  await openTab(page, "register");
  await tile(page, "新刊 1").tap();
  await tile(page, "新刊 1").tap();
  await shown(page, "tender-5000").tap();
  await expect(shown(page, "change")).toHaveText("¥4,000");

  const input = await context.newCDPSession(page);
  const touch = (type, y) => input.send("Input.dispatchTouchEvent", { type, touchPoints: y ? [{ x: 100, y }] : [] });
  await touch("touchStart", 450);
  for (let y = 420; y > 100; y -= 30) await touch("touchMove", y).then(() => sleep(16));
  await touch("touchEnd");
  await expect(tile(page, "新刊 1")).not.toBeInViewport();
  await expect(shown(page, "total")).toHaveText("¥1,000");
  expect(await shown(page, "tile").count()).toBeLessThan(40);

  await shown(page, "complete").tap();
  await expect(shown(page, "last-receipt")).toBeVisible();
});
