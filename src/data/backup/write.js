import { FORMAT, VERSION } from "./format.js";
import { TABLES } from "./tables.js";

/** Passes `write` the text of a backup file, a batch of records at a time, so that memory stays flat. */
export async function writeBackup(tx, { preferences: { language, appearance }, write, onProgress = () => {} }) {
  let total = 0;
  for (const table of Object.values(TABLES)) total += await table.count(tx);

  const header = { format: FORMAT, version: VERSION, exportedAt: tx.now(), language, appearance };
  await write(JSON.stringify(header).slice(0, -1));
  let done = 0;
  for (const [name, table] of Object.entries(TABLES)) {
    await write(`,\n"${name}":[`);
    let last = null;
    for (let rows; (rows = await table.select(tx, last)).length > 0; last = rows.at(-1)) {
      await write(`${last ? "," : ""}${rows.map((row) => `\n${JSON.stringify(table.toRecord(row))}`)}`);
      done += rows.length;
      onProgress(done / total);
    }
    await write("]");
  }
  await write("}\n");
}
