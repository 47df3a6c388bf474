import { useState } from "react";
import { useTranslation } from "react-i18next";
import { businessDate } from "../../../core/dates";
import { formatCount } from "../../../core/numbers";
import { checkFileSize, readBackup } from "../../data/backup/read";
import { restoreBackup } from "../../data/backup/restore";
import { safetyCopySource } from "../../data/backup/safetyCopies";
import { writeBackup } from "../../data/backup/write";
import { withLargeCache } from "../../data/largeCache";
import { countUnsentSales } from "../../data/outbox";
import { getActiveSession } from "../../data/shareSessions";
import { useAction } from "../../components/hooks/useAction";
import { useProgress } from "../../components/hooks/useProgress";
import { confirm } from "../../services/confirm";
import { db } from "../../services/database";
import { formatInstant } from "../../services/dates";
import { exportFile, pickFile } from "../../services/files";
import { usePreferences } from "../../state/preferences";

const backupFile = (instant, suffix = "") => ({
  name: `booth-register-${businessDate(instant)}${suffix}.json`,
  mimeType: "application/json",
});

async function confirmRestore(t, { circle, exportedAt, itemCount, saleCount }) {
  const unsent = await db.read(countUnsentSales);
  const session = await db.read(getActiveSession);
  const paragraphs = [
    t("backup.confirm.file", { name: circle.name, date: formatInstant(exportedAt) }),
    t("backup.confirm.counts", { items: formatCount(itemCount), sales: formatCount(saleCount) }),
    unsent > 0 && t("backup.confirm.unsent", { unsent }),
    session?.role === "member" && t("backup.confirm.helping"),
    t("backup.confirm.safety"),
  ];
  return confirm({
    title: t("backup.confirm.title"),
    message: paragraphs.filter(Boolean).join("\n\n"),
    action: t("backup.confirm.action"),
    destructive: true,
  });
}

/** The Backup screen's actions. `outcome` is `{error}` after a failure or, with no error, a restore. */
export function useBackup() {
  const { t } = useTranslation();
  const [progress, track] = useProgress();
  const [outcome, setOutcome] = useState(null);
  const [run] = useAction(async (job) => {
    setOutcome(null);
    await job().catch((error) => setOutcome({ error }));
  });

  const save = (file, produce) =>
    track(t("backup.exporting"), (onProgress) =>
      exportFile(file, (write) => db.read((tx) => withLargeCache(tx, () => produce(tx, write, onProgress)))),
    );

  function exportBackup(tx, write, onProgress) {
    const encoder = new TextEncoder();
    let size = 0;
    // A backup that could never be restored must not look like a success.
    function writeWithinLimit(text) {
      checkFileSize((size += encoder.encode(text).length));
      return write(text);
    }
    return writeBackup(tx, { preferences: usePreferences.getState(), write: writeWithinLimit, onProgress });
  }

  const exportCopy = (copy) => async (tx, write, onProgress) => {
    let done = 0;
    for await (const text of safetyCopySource(copy).chunks(tx)) {
      await write(text);
      onProgress((done += text.length) / copy.size);
    }
  };

  async function restore(source) {
    const summary = await track(t("backup.checking"), (onProgress) =>
      db.read((tx) => readBackup(tx, source, { onProgress })),
    );
    if (!(await confirmRestore(t, summary))) return;
    const { language, appearance } = await track(t("backup.restoring"), (onProgress) =>
      restoreBackup(db, source, { preferences: usePreferences.getState(), onProgress }),
    );
    usePreferences.setState({ language, appearance });
    setOutcome({ error: null });
  }

  async function restoreFile() {
    const file = await pickFile();
    if (!file) return;
    try {
      checkFileSize(file.size);
      await restore(file);
    } finally {
      file.release();
    }
  }

  return {
    progress,
    outcome,
    exportBackup: () => run(() => save(backupFile(db.now()), exportBackup)),
    restoreFile: () => run(restoreFile),
    exportCopy: (copy) => run(() => save(backupFile(copy.at, "-before-restore"), exportCopy(copy))),
    restoreCopy: (copy) => run(() => restore(safetyCopySource(copy))),
  };
}
