export const TAX_MODES = ["included", "excluded"];

/** Rates are whole hundredths of a percent, so 10% is 1000 and no tax passes through a float. */
export const DEFAULT_TAX_RATE = 1000;
const WHOLE = 10_000;

function taxOn(amount, rate, taxMode) {
  const divisor = taxMode === "included" ? WHOLE + rate : WHOLE;
  return Number((BigInt(amount) * BigInt(rate)) / BigInt(divisor));
}

export const sumOf = (list, valueOf) => list.reduce((sum, entry) => sum + valueOf(entry), 0);

/**
 * Totals `{unitPrice, qty, taxRate}` lines. Tax is floored once per rate, as Japan's invoice rules require.
 * `taxes` has one `{rate, amount, tax}` a rate, highest first, where `amount` sums that rate's lines as priced.
 */
export function totalLines(lines, taxMode) {
  const amounts = new Map();
  for (const { unitPrice, qty, taxRate } of lines) amounts.set(taxRate, (amounts.get(taxRate) ?? 0) + unitPrice * qty);
  const taxes = [...amounts]
    .sort(([a], [b]) => b - a)
    .map(([rate, amount]) => ({ rate, amount, tax: taxOn(amount, rate, taxMode) }));
  const subtotal = sumOf(taxes, ({ amount }) => amount);
  const tax = sumOf(taxes, (entry) => entry.tax);
  return { subtotal, tax, total: taxMode === "included" ? subtotal : subtotal + tax, taxes };
}
