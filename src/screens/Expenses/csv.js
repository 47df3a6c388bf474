import { csvHeader, csvRows } from "../../../core/csv.js";

const COLUMNS = ["section", "date", "entry", "amount", "note"];

/** A `yearSummary` as one table: the summary, then expenses by category, then each expense, oldest first. */
export function summaryCsv({ year, sales, expenses, categories, spent, balance }, t) {
  const row = (section, entry, amount, date = year, note = "") => [
    t(`expenses.csv.${section}`),
    date,
    t(`expenses.${entry}`),
    amount,
    note,
  ];
  const rows = [
    row("summary", "sales", sales.total),
    ...["cash", "cashless", "consigned", "tax"].map((part) => row("summary", `ofSales.${part}`, sales[part])),
    row("summary", "spent", spent),
    row("summary", "balance", balance),
    ...categories.map(({ category, amount }) => row("byCategory", `categories.${category}`, amount)),
    ...[...expenses]
      .reverse()
      .map(({ category, amount, date, note }) => row("expense", `categories.${category}`, amount, date, note)),
  ];
  return csvHeader(COLUMNS.map((column) => t(`expenses.csv.${column}`))) + csvRows(rows);
}
