import { AppError } from "../../../core/errors.js";
import { BACKUP_LIMITS, FORMAT, header, SECTIONS, VERSION } from "./format.js";
import { createLinkCheck } from "./links.js";
import { createParser } from "./parse.js";

export function checkFileSize(bytes) {
  if (bytes > BACKUP_LIMITS.fileBytes) throw new AppError("backupTooLarge", { max: BACKUP_LIMITS.fileBytes / 2 ** 20 });
}

function checkOrigin({ format, version }) {
  if (format !== FORMAT) throw new AppError("backupForeign");
  if (Number.isInteger(version) && version > VERSION) throw new AppError("backupNewer");
}

function checkRecord(value, place) {
  const { data, error } = SECTIONS[place.section].schema.safeParse(value);
  if (!error) return data;
  const [{ message, path }] = error.issues;
  throw new AppError(message === "sums" ? "backupSums" : "backupValue", { ...place, field: path.join(".") || "{}" });
}

/**
 * Reads and checks a whole backup, and returns its header with a summary, or throws the cause as an AppError.
 * `source` has a `size` and `chunks(tx)`, an async iterable of bytes or text. `onRecords(section, records)` gets
 * records as they are read, before the rest is known to be sound.
 */
export async function readBackup(tx, source, { onRecords = () => {}, onProgress = () => {} } = {}) {
  const parser = createParser();
  const links = createLinkCheck();
  let problem = null;
  let done = 0;

  function checkAll(records) {
    const batches = new Map();
    for (const { value, ...place } of records) {
      const record = checkRecord(value, place);
      links.add(record, place);
      if (!batches.has(place.section)) batches.set(place.section, []);
      batches.get(place.section).push(record);
    }
    return batches;
  }

  for await (const chunk of source.chunks(tx)) {
    const records = parser.write(chunk);
    let batches = [];
    try {
      if (!problem) batches = checkAll(records);
    } catch (error) {
      problem = error;
    }
    // A bad record may only mean a newer version, and an editor that sorts keys moves the version to the end.
    if ("format" in parser.fields && "version" in parser.fields) {
      checkOrigin(parser.fields);
      if (problem) throw problem;
    }
    for (const [section, batch] of batches) await onRecords(section, batch);
    done += chunk.length;
    onProgress(done / source.size);
  }

  parser.end();
  checkOrigin(parser.fields);
  const { data, error } = header.safeParse(parser.fields);
  const missing = error?.issues[0].path[0] ?? Object.keys(SECTIONS).find((name) => !parser.lists.has(name));
  if (missing) throw new AppError("backupIncomplete", { section: missing });
  return { ...data, ...links.finish() };
}
