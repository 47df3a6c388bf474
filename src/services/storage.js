export const STORAGE_PRAGMAS = "PRAGMA busy_timeout = 2000";

/** A phone app has its storage to itself. */
export async function claimStorage() {}
