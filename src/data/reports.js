// Every figure here comes from daily_totals, so its cost follows the days sold on and not the number of sales.
const SUMS = `coalesce(sum(count), 0) AS count, coalesce(sum(total), 0) AS total,
  coalesce(sum(total) FILTER (WHERE method = 'cash'), 0) AS cash,
  coalesce(sum(total) FILTER (WHERE method = 'cashless'), 0) AS cashless,
  coalesce(sum(tax), 0) AS tax, coalesce(sum(consigned), 0) AS consigned`;

const PREFIX_LENGTH = { day: "YYYY-MM-DD".length, month: "YYYY-MM".length, year: "YYYY".length };

/** Live sales by `day`, `month` or `year` in Japan time, newest first. A period with none is left out. */
export const totalsBy = (tx, circleId, unit) =>
  tx.all(
    `SELECT substr(businessDate, 1, ?) AS period, ${SUMS} FROM daily_totals
     WHERE circleId = ? AND count > 0 GROUP BY period ORDER BY period DESC`,
    [PREFIX_LENGTH[unit], circleId],
  );

/** Live sales from one business date to another, both included. */
export const totalsBetween = (tx, circleId, first, last) =>
  tx.get(`SELECT ${SUMS} FROM daily_totals WHERE circleId = ? AND businessDate BETWEEN ? AND ?`, [
    circleId,
    first,
    last,
  ]);
