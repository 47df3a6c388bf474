import Sqlite from "better-sqlite3";
import { randomUUID } from "node:crypto";
import { openDatabase } from "../../src/data/database.js";

// As expo-sqlite does: booleans and whole numbers are bound as integers.
const bind = (params) =>
  params.map((value) => (typeof value === "boolean" || Number.isInteger(value) ? BigInt(value) : value));

/** The app's database driver on real SQLite under Node. */
export function sqliteDriver(file = ":memory:") {
  const sqlite = new Sqlite(file);
  return {
    exec: async (sql) => void sqlite.exec(sql),
    run: async (sql, params) => sqlite.prepare(sql).run(bind(params)).changes,
    all: async (sql, params) => sqlite.prepare(sql).all(bind(params)),
    close: () => sqlite.close(),
  };
}

export const openTestDatabase = ({ driver = sqliteDriver(), ...options } = {}) =>
  openDatabase({ driver, newId: randomUUID, ...options });

/** Wraps a driver so that after `failAt(n)` its nth next statement throws, once. */
export function faultyDriver(driver = sqliteDriver()) {
  let countdown = 0;
  const guard = (call) => async (sql, params) => {
    if (--countdown === 0) throw new Error("injected failure");
    return call(sql, params);
  };
  return { ...driver, run: guard(driver.run), all: guard(driver.all), failAt: (nth) => (countdown = nth) };
}

/** Every row of every table, for comparing whole databases. */
export const dumpTables = (db) =>
  db.read(async (tx) => {
    const dump = {};
    for (const { name } of await tx.all("SELECT name FROM sqlite_schema WHERE type = 'table'")) {
      dump[name] = await tx.all(`SELECT * FROM ${name}`);
    }
    return dump;
  });
