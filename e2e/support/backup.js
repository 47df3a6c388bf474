import { expect } from "@playwright/test";
import { readFile } from "node:fs/promises";

const LONG = { timeout: 240_000 };

export async function openBackup(page) {
  await page.getByTestId("tab-more").click();
  // A second tap on the active tab returns to its root.
  await page.getByTestId("tab-more").click();
  await page.getByTestId("more-backup").click();
}

/** On the Backup screen, picks a file: a path, or its content as a Buffer. */
export async function chooseBackup(page, file) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), page.getByTestId("backup-restore").click()]);
  await chooser.setFiles(
    Buffer.isBuffer(file) ? { name: "backup.json", mimeType: "application/json", buffer: file } : file,
  );
}

export async function confirmRestore(page) {
  await page.getByTestId("confirm").click(LONG);
  await expect(page.getByTestId("backup-restored")).toBeVisible(LONG);
}

/** Restores a file through the UI of an app that is past onboarding, and stays on the Backup screen. */
export async function restoreBackup(page, file) {
  await openBackup(page);
  await chooseBackup(page, file);
  await confirmRestore(page);
}

/** Taps a control, and gives the file that it downloads as `{name, path, read()}`. */
export async function download(page, testID) {
  const [file] = await Promise.all([page.waitForEvent("download", LONG), page.getByTestId(testID).first().click()]);
  const path = await file.path();
  return { name: file.suggestedFilename(), path, read: () => readFile(path) };
}
