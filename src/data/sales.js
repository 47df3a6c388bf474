import { AppError } from "../../core/errors.js";
import { totalLines } from "../../core/tax.js";
import { removeCart } from "./carts.js";
import { moveStock } from "./items.js";

const SALE_COLUMNS = `id, circleId, eventId, deviceId, at, businessDate, method, taxMode, taxRate, subtotal, tax, total,
  taxes, consigned, received, change, memo, reservationId, moves, voided, synced`;
const LINE_COLUMNS = "saleId, position, id, itemId, nameSnapshot, unitPrice, qty, taxRate, consignment";

const namesOf = (columns) => columns.split(/,\s+/);
const fromJson = (columns) => namesOf(columns).map((name) => `value ->> '${name}'`);
const jsonObject = (columns) => `json_object(${namesOf(columns).map((name) => `'${name}', ${name}`)})`;

const INSERT_SALES = `INSERT INTO sales (${SALE_COLUMNS})
  SELECT ${fromJson(SALE_COLUMNS)} FROM json_each(?) WHERE true ON CONFLICT DO NOTHING`;
const INSERT_LINES = `INSERT INTO sale_lines (${LINE_COLUMNS}) SELECT ${fromJson(LINE_COLUMNS)} FROM json_each(?)`;
const SELECT_SALES = `SELECT sales.*, (
    SELECT json_group_array(${jsonObject("id, itemId, nameSnapshot, unitPrice, qty, taxRate, consignment")})
    FROM (SELECT * FROM sale_lines WHERE saleId = sales.id ORDER BY position)
  ) AS lines FROM sales`;

const toSale = (row) => ({
  ...row,
  voided: Boolean(row.voided),
  synced: Boolean(row.synced),
  taxes: JSON.parse(row.taxes),
  moves: JSON.parse(row.moves),
  lines: JSON.parse(row.lines).map((line) => ({ ...line, consignment: Boolean(line.consignment) })),
});

function toRow({ lines, ...sale }) {
  const consignedLines = lines.filter((line) => line.consignment);
  return {
    received: null,
    change: null,
    memo: "",
    synced: false,
    ...sale,
    taxes: totalLines(lines, sale.taxMode).taxes,
    consigned: totalLines(consignedLines, sale.taxMode).total,
  };
}

/** Sales with their lines. `clause` is the SQL after `FROM sales`, with `?` for every value. */
export const selectSales = async (tx, clause, params) =>
  (await tx.all(`${SELECT_SALES} ${clause}`, params)).map(toSale);

export const getSale = async (tx, id) => (await selectSales(tx, "WHERE id = ?", [id]))[0] ?? null;

/** The sale that "Undo last" takes. The unary plus keeps SQLite walking back from the newest row. */
export async function lastLiveSale(tx, circleId, deviceId) {
  const clause = "WHERE +circleId = ? AND deviceId = ? AND NOT voided ORDER BY seq DESC LIMIT 1";
  return (await selectSales(tx, clause, [circleId, deviceId]))[0] ?? null;
}

/**
 * Stores sales and their lines in two statements, leaving stock alone. Returns false if a sale repeats an id or a
 * live pickup: one sale has then changed nothing, and a batch must be rolled back.
 */
export async function insertSales(tx, sales) {
  if ((await tx.run(INSERT_SALES, [JSON.stringify(sales.map(toRow))])) < sales.length) return false;
  const lines = sales.flatMap((sale) =>
    sale.lines.map((line, position) => ({ ...line, id: line.id ?? tx.newId(), saleId: sale.id, position })),
  );
  await tx.run(INSERT_LINES, [JSON.stringify(lines)]);
  return true;
}

/** Stores a sale and takes its stock. Returns false, having changed nothing, if it is already stored. */
export async function addSale(tx, sale) {
  if (!(await insertSales(tx, [sale]))) return false;
  if (!sale.voided) await moveStock(tx, sale.circleId, sale.moves, -1);
  return true;
}

/** Turns a cart into its sale. Repeating it changes nothing and returns false. */
export async function completeSale(tx, sale) {
  const added = await addSale(tx, sale);
  if (!added && !(await getSale(tx, sale.id))) throw new AppError("alreadyPickedUp");
  await removeCart(tx, sale.id);
  return added;
}

/** Voids a sale and gives back the stock that it took. Returns false if it was already void. */
export async function voidSale(tx, id) {
  if (!(await tx.run("UPDATE sales SET voided = 1 WHERE id = ? AND NOT voided", [id]))) return false;
  const { circleId, moves } = await getSale(tx, id);
  await moveStock(tx, circleId, moves, 1);
  return true;
}

/** Records whether the server has a sale as it now stands. */
export const markSynced = (tx, id, synced) => tx.run("UPDATE sales SET synced = ? WHERE id = ?", [synced, id]);
