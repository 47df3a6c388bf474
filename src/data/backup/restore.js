import { withLargeCache } from "../largeCache.js";
import { resetSync } from "../syncState.js";
import { getStatisticsOn, setStatisticsOn } from "../usage.js";
import { CLEARED_TABLES, REBUILT_TABLES } from "./format.js";
import { readBackup } from "./read.js";
import { addSafetyCopy, dropOldSafetyCopies } from "./safetyCopies.js";
import { TABLES } from "./tables.js";

const SAFETY_COPY_SHARE = 0.25;

async function replaceAll(tx, source, { preferences, onProgress = () => {} }) {
  const statisticsWereOn = await getStatisticsOn(tx);
  await addSafetyCopy(tx, { preferences, onProgress: (part) => onProgress(part * SAFETY_COPY_SHARE) });

  // Sections may come in any order. SQLite checks the references at the commit, and then turns this off again.
  await tx.run("PRAGMA defer_foreign_keys = ON");
  for (const table of [...CLEARED_TABLES, ...REBUILT_TABLES]) await tx.run(`DELETE FROM ${table}`);
  for (const table of Object.values(TABLES).reverse()) await table.clear(tx);

  const summary = await readBackup(tx, source, {
    onRecords: (section, records) => TABLES[section].insert(tx, records),
    onProgress: (part) => onProgress(SAFETY_COPY_SHARE + part * (1 - SAFETY_COPY_SHARE)),
  });
  // A file can turn statistics off, and never on.
  if (!statisticsWereOn || !(await getStatisticsOn(tx))) await setStatisticsOn(tx, false);
  await dropOldSafetyCopies(tx);
  await resetSync(tx);
  return summary;
}

/**
 * Replaces all data with a backup's in one transaction, and returns `readBackup`'s summary.
 * `options` are `onProgress`, and `preferences`: the current language and appearance, for the safety copy.
 */
export async function restoreBackup(db, source, options) {
  const summary = await db.write((tx) => withLargeCache(tx, () => replaceAll(tx, source, options)));
  // Gives back the space of a log as large as the data. The restore is committed whether or not this works.
  await db.read((tx) => tx.all("PRAGMA wal_checkpoint(TRUNCATE)")).catch(() => {});
  return summary;
}
