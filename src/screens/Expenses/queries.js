import { EXPENSE_CATEGORIES } from "../../../core/books.js";
import { sumOf } from "../../../core/tax.js";
import { totalsBetween, totalsBy } from "../../data/reports.js";

export const putExpense = (tx, { id, date, category, amount, note }) =>
  tx.run(
    `INSERT INTO expenses (id, date, category, amount, note) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET
       (date, category, amount, note) = (excluded.date, excluded.category, excluded.amount, excluded.note)`,
    [id, date, category, amount, note],
  );

export const deleteExpense = (tx, id) => tx.run("DELETE FROM expenses WHERE id = ?", [id]);

/** The years (`YYYY`) that have a sale or an expense. */
export async function yearsInUse(tx, circleId) {
  const spent = await tx.all("SELECT DISTINCT substr(date, 1, 4) AS period FROM expenses");
  return [...new Set([...spent, ...(await totalsBy(tx, circleId, "year"))].map(({ period }) => period))];
}

/** A calendar year's live sales, its expenses (newest first) with their sums, and the balance. */
export async function yearSummary(tx, circleId, year) {
  const range = [`${year}-01-01`, `${year}-12-31`];
  const sales = await totalsBetween(tx, circleId, ...range);
  const expenses = await tx.all(
    "SELECT * FROM expenses WHERE date BETWEEN ? AND ? ORDER BY date DESC, rowid DESC",
    range,
  );
  const categories = EXPENSE_CATEGORIES.map((category) => ({
    category,
    amount: sumOf(expenses, (expense) => (expense.category === category ? expense.amount : 0)),
  }));
  const spent = sumOf(expenses, ({ amount }) => amount);
  return { year, sales, expenses, categories, spent, balance: sales.total - spent };
}
