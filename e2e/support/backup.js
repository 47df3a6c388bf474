import { expect } from "@playwright/test";
import { readFile } from "node:fs/promises";
import { openMore, shown, tap } from "./app.js";

const LONG = { timeout: 240_000 };

/** On the Backup screen, picks a file: a path, or its content as a Buffer. */
export async function chooseBackup(page, file) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), tap(page, "backup-restore")]);
  await chooser.setFiles(
    Buffer.isBuffer(file) ? { name: "backup.json", mimeType: "application/json", buffer: file } : file,
  );
}

export async function confirmRestore(page) {
  await page.getByTestId("confirm").click(LONG);
  await expect(shown(page, "backup-restored")).toBeVisible(LONG);
}

/** Restores a file through the UI of an app that is past onboarding, and stays on the Backup screen. */
export async function restoreBackup(page, file) {
  await openMore(page, "backup");
  await chooseBackup(page, file);
  await confirmRestore(page);
}

/** Taps a control, and gives the file that it downloads as `{name, path, read()}`. */
export async function download(page, testID) {
  const [file] = await Promise.all([page.waitForEvent("download", LONG), shown(page, testID).first().click()]);
  const path = await file.path();
  return { name: file.suggestedFilename(), path, read: () => readFile(path) };
}
