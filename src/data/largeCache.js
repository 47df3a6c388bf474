const LARGE_KIB = 64 * 1024;

/**
 * Runs a job that visits every sale with a larger page cache. Sales are indexed by random ids, so once those indexes
 * outgrow SQLite's usual cache, nearly every row costs a read from disk.
 */
export async function withLargeCache(tx, job) {
  const { cache_size: usual } = await tx.get("PRAGMA cache_size");
  await tx.run(`PRAGMA cache_size = -${LARGE_KIB}`);
  try {
    return await job();
  } finally {
    await tx.run(`PRAGMA cache_size = ${usual}`);
  }
}
