import { mkdirSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import knex from "knex";
import SqliteClient from "knex/lib/dialects/better-sqlite3/index.js";
import SqliteTransaction from "knex/lib/dialects/sqlite3/execution/sqlite-transaction.js";
import pg from "pg";

const MIGRATIONS = fileURLToPath(new URL("migrations", import.meta.url));
const MIGRATION_LOCK = 0x626f6f74;

// Counts and sums arrive as numbers, as they do from SQLite.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

// A plain BEGIN fails, instead of waiting, when another process (an operator command) writes in the middle of it.
class WritingTransaction extends SqliteTransaction {
  begin(connection) {
    return this.query(connection, "BEGIN IMMEDIATE;");
  }
}

class WaitingSqliteClient extends SqliteClient {
  transaction(...args) {
    return new WritingTransaction(this, ...args);
  }
}

function configureSqlite(connection, done, triesLeft = 50) {
  try {
    // FULL: an acknowledged sale survives a power cut.
    connection.exec("PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA secure_delete = ON");
    done();
  } catch (error) {
    // When two processes turn a new file to WAL at once, SQLite fails one instead of letting it wait.
    if (!error.code?.startsWith("SQLITE_BUSY") || triesLeft === 0) return done(error);
    setTimeout(configureSqlite, 100, connection, done, triesLeft - 1);
  }
}

function sqlite(dataDir) {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return {
    client: WaitingSqliteClient,
    connection: { filename: join(dataDir, "booth-register.sqlite") },
    useNullAsDefault: true,
    pool: { afterCreate: configureSqlite },
  };
}

const postgres = (url) => ({ client: "pg", connection: url, pool: { min: 0, max: 10 } });

/** Opens the database and brings its schema up to date. Several processes may do so at once. */
export async function openDatabase({ databaseUrl, dataDir }) {
  // Without compileSqlOnError, a failed query's message, which is logged, holds none of its values.
  const db = knex({ ...(databaseUrl ? postgres(databaseUrl) : sqlite(dataDir)), compileSqlOnError: false });
  try {
    await db.transaction(async (trx) => {
      if (databaseUrl) await trx.raw("select pg_advisory_xact_lock(?)", [MIGRATION_LOCK]);
      await trx.migrate.latest({ directory: MIGRATIONS, disableTransactions: true });
    });
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
