import { randomUUID } from "expo-crypto";
import { openDatabaseAsync } from "expo-sqlite";
import { openDatabase } from "../data/database";
import { claimStorage, STORAGE_PRAGMAS } from "./storage";

function createDriver(sqlite) {
  // Keeping statements prepared saves two of the three trips to SQLite's thread that each one would cost.
  const statements = new Map();

  async function execute(sql, params, read) {
    if (!statements.has(sql)) statements.set(sql, await sqlite.prepareAsync(sql));
    const statement = statements.get(sql);
    try {
      return await read(await statement.executeAsync(params));
    } catch (error) {
      // A statement that failed reports the same error again when it is next reset or finalised.
      statements.delete(sql);
      await statement.finalizeAsync().catch(() => {});
      throw error;
    }
  }

  return {
    exec: (sql) => sqlite.execAsync(sql),
    run: (sql, params) => execute(sql, params, (result) => result.changes),
    all: (sql, params) => execute(sql, params, (result) => result.getAllAsync()),
  };
}

/** The app's one database, as `src/data/database.js` describes it. Usable once `connectDatabase` has resolved. */
export const db = {};

export async function connectDatabase() {
  await claimStorage();
  const sqlite = await openDatabaseAsync("booth-register.db");
  await sqlite.execAsync(STORAGE_PRAGMAS);
  Object.assign(db, await openDatabase({ driver: createDriver(sqlite), newId: randomUUID }));
}
