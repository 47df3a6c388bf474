import { csvHeader, csvRows } from "../../../core/csv.js";
import { JAPAN_OFFSET_MINUTES } from "../../../core/dates.js";
import { sumOf } from "../../../core/tax.js";
import { listEvents } from "../../data/events.js";
import { totalsBy } from "../../data/reports.js";
import { selectSales } from "../../data/sales.js";

const BATCH = 500;
const LINE_COLUMNS = ["item", "unitPrice", "qty", "amount", "consignment", "taxRate", "tax"];
const SALE_COLUMNS = ["subtotal", "total", "consigned", "received", "change", "memo"];
const COLUMNS = ["date", "time", "saleId", "event", "method", "taxMode", ...LINE_COLUMNS, ...SALE_COLUMNS];
const WORDS = ["included", "excluded", "yes", "no"];

const japanTime = (at) => new Date(Date.parse(at) + JAPAN_OFFSET_MINUTES * 60_000).toISOString().slice(11, 19);

// A sale's own amounts stand on its first line, and each rate's tax on that rate's first, so that every column sums.
function rowsOf(sale, eventName, words) {
  const heading = [
    sale.businessDate,
    japanTime(sale.at),
    sale.id,
    eventName,
    words.methods[sale.method],
    words[sale.taxMode],
  ];
  const unwrittenTax = new Map(sale.taxes.map(({ rate, tax }) => [rate, tax]));
  return sale.lines.map(({ nameSnapshot, unitPrice, qty, consignment, taxRate }, position) => {
    const tax = unwrittenTax.get(taxRate);
    unwrittenTax.delete(taxRate);
    const line = [
      nameSnapshot,
      unitPrice,
      qty,
      unitPrice * qty,
      consignment ? words.yes : words.no,
      taxRate / 100,
      tax,
    ];
    return [...heading, ...line, ...SALE_COLUMNS.map((column) => (position === 0 ? sale[column] : null))];
  });
}

/** Passes `write` a circle's live sales as CSV, oldest first, one row a line. */
export async function writeSalesCsv(tx, { circleId, t, write, onProgress }) {
  const words = Object.fromEntries(WORDS.map((word) => [word, t(`sales.csv.${word}`)]));
  words.methods = t("register.methods", { returnObjects: true });
  const eventNames = new Map((await listEvents(tx, circleId)).map(({ id, name }) => [id, name]));
  const count = sumOf(await totalsBy(tx, circleId, "year"), (year) => year.count);
  const clause = `WHERE circleId = ? AND (at, seq) > (?, ?) AND NOT voided ORDER BY at, seq LIMIT ${BATCH}`;

  await write(csvHeader(COLUMNS.map((column) => t(`sales.csv.${column}`))));
  let last = { at: "", seq: 0 };
  for (let done = 0; done < count; done += BATCH) {
    const sales = await selectSales(tx, clause, [circleId, last.at, last.seq]);
    await write(csvRows(sales.flatMap((sale) => rowsOf(sale, eventNames.get(sale.eventId), words))));
    onProgress((done + sales.length) / count);
    last = sales.at(-1);
  }
}
