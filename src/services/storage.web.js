import { AppError } from "../../core/errors";

// The browser's file system has no shared memory, so SQLite's write-ahead log needs the file to itself.
// The log is replayed at each start, so it is kept short.
export const STORAGE_PRAGMAS = "PRAGMA locking_mode = EXCLUSIVE; PRAGMA wal_autocheckpoint = 200";

// Long enough for the page that a reload replaces to let go.
const WAIT_MS = 2000;
let claimed = false;

/** Holds the database for this tab until it closes, and asks the browser never to evict it. */
export async function claimStorage() {
  if (claimed) return;
  if (!window.isSecureContext) throw new AppError("insecureOrigin");
  await new Promise((resolve, reject) => {
    const holdForever = () => new Promise(() => resolve());
    navigator.locks
      .request("database", { signal: AbortSignal.timeout(WAIT_MS) }, holdForever)
      .catch(() => reject(new AppError("openElsewhere")));
  });
  claimed = true;
  navigator.storage.persist();
}
