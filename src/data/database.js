import { AppError } from "../../core/errors.js";
import { MIGRATIONS } from "./migrations/index.js";

const WRITTEN_TABLE = /^\s*(?:INSERT(?: OR \w+)? INTO|UPDATE|DELETE FROM) (\w+)/;

/**
 * Opens the app's database over a driver with `exec(sql)`, `run(sql, params)` → changed rows and `all(sql, params)`.
 * Every access waits in one queue, because overlapping transactions on one connection corrupt each other.
 * A task gets a `tx` and must use only that: calling `db.read` or `db.write` inside one would wait for itself.
 */
export async function openDatabase({ driver, newId, now = () => new Date().toISOString() }) {
  const listeners = new Set();
  let queue = Promise.resolve();

  function enqueue(job) {
    const result = queue.then(job);
    queue = result.catch(() => {});
    return result;
  }

  function createTx(tables) {
    const all = (sql, params = []) => driver.all(sql, params);
    return {
      newId,
      now,
      all,
      get: async (sql, params) => (await all(sql, params))[0] ?? null,
      async run(sql, params = []) {
        const changes = await driver.run(sql, params);
        if (changes > 0) tables.add(WRITTEN_TABLE.exec(sql)?.[1]);
        return changes;
      },
    };
  }

  async function transaction(task) {
    try {
      await driver.run("BEGIN IMMEDIATE", []);
      const result = await task();
      await driver.run("COMMIT", []);
      return result;
    } catch (error) {
      // SQLite rolls back by itself after some errors, and then has no transaction left to end.
      await driver.exec("ROLLBACK").catch(() => {});
      throw error;
    }
  }

  await driver.exec("PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON");
  const [{ user_version: version }] = await driver.all("PRAGMA user_version", []);
  if (version > MIGRATIONS.length) throw new AppError("databaseNewer");
  for (let done = version; done < MIGRATIONS.length; done++) {
    await transaction(() => driver.exec(`${MIGRATIONS[done]}; PRAGMA user_version = ${done + 1}`));
  }

  return {
    newId,
    now,

    read: (task) => enqueue(() => task(createTx(new Set()))),

    /** Runs `task` in a transaction, then tells listeners `{tables, origin}`: the tables that its statements changed. */
    write: (task, { origin } = {}) =>
      enqueue(async () => {
        const tables = new Set();
        const result = await transaction(() => task(createTx(tables)));
        if (tables.size > 0) listeners.forEach((listener) => queueMicrotask(() => listener({ tables, origin })));
        return result;
      }),

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
