// Moves each section's records between its table and the file.
import { insertSales, selectSales } from "../sales.js";
import { SECTIONS } from "./format.js";

const BATCH = 500;

function plainTable(table, section) {
  const { schema, columns = Object.keys(schema.shape), order = ["rowid"], json = [], batch = BATCH, where } = section;
  const flags = columns.filter((column) => schema.shape?.[column].type === "boolean");
  const values = columns.map((column) =>
    json.includes(column) ? `nullif(value -> '${column}', 'null')` : `value ->> '${column}'`,
  );
  return {
    select(tx, last) {
      const after = last ? `(${order}) > (${order.map(() => "?")})` : "true";
      return tx.all(
        `SELECT ${order}, * FROM ${table} WHERE ${where} AND ${after} ORDER BY ${order} LIMIT ${batch}`,
        last ? order.map((column) => last[column]) : [],
      );
    },
    toRecord(row) {
      const record = Object.fromEntries(columns.map((column) => [column, row[column]]));
      for (const column of flags) record[column] = Boolean(record[column]);
      for (const column of json) record[column] = JSON.parse(record[column]);
      return record;
    },
    insert: (tx, records) =>
      tx.run(`INSERT INTO ${table} (${columns}) SELECT ${values} FROM json_each(?)`, [JSON.stringify(records)]),
  };
}

const sales = {
  select: (tx, last) => selectSales(tx, `WHERE seq > ? ORDER BY seq LIMIT ${BATCH}`, [last?.seq ?? 0]),
  toRecord: ({ seq, taxes, consigned, ...sale }) => sale,
  async insert(tx, records) {
    if (!(await insertSales(tx, records))) throw new Error("A sale in the backup is stored already");
  },
};

/** For each section: `count`, `clear`, `select` (the rows after `last`), `toRecord` and `insert`. */
export const TABLES = Object.fromEntries(
  Object.entries(SECTIONS).map(([table, { where = "true", ...section }]) => [
    table,
    {
      count: async (tx) => (await tx.get(`SELECT count(*) AS count FROM ${table} WHERE ${where}`)).count,
      clear: (tx) => tx.run(`DELETE FROM ${table} WHERE ${where}`),
      ...(table === "sales" ? sales : plainTable(table, { where, ...section })),
    },
  ]),
);
