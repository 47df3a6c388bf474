import { formatRate, formatYen } from "../../../core/numbers";
import { formatInstant } from "../../services/dates";

// Food and newspapers. An invoice must mark the lines that it applies to.
const REDUCED_RATE = 800;

/** One `{label, amount}` for what each rate applies to, and one for its tax. */
const taxRows = (t, { taxes, taxMode }) =>
  taxes.flatMap(({ rate, amount, tax }) => [
    { label: t(`receipt.taxable.${taxMode}`, { rate: formatRate(rate) }), amount },
    { label: t(`receipt.tax.${taxMode}`, { rate: formatRate(rate) }), amount: tax },
  ]);

/** A receipt's content, for the screen and for sharing: `heading` and `notes` are text, and `sections` are rows. */
export function describeReceipt(t, { sale, circle, event }) {
  const reduced = (line) => line.taxRate === REDUCED_RATE;
  const lineRow = (line) => ({
    label: `${line.nameSnapshot}${reduced(line) ? " ※" : ""}  ${formatYen(line.unitPrice)} × ${line.qty}`,
    amount: line.unitPrice * line.qty,
  });
  const payment =
    sale.received === null
      ? [{ label: t(`register.methods.${sale.method}`), amount: sale.total }]
      : [
          { label: t("register.received"), amount: sale.received },
          { label: t("register.change"), amount: sale.change },
        ];
  return {
    title: circle.name,
    heading: [
      sale.voided && t("receipt.voidMark"),
      event.name,
      formatInstant(sale.at),
      circle.invoiceNumber && t("receipt.invoiceNumber", { number: circle.invoiceNumber }),
    ].filter(Boolean),
    sections: [
      sale.lines.map(lineRow),
      [...taxRows(t, sale), { label: t("register.total"), amount: sale.total, strong: true }],
      payment,
    ],
    notes: sale.lines.some(reduced) ? [t("receipt.reducedNote")] : [],
  };
}

/** The receipt as a message. The seller's memo is not part of it. */
export const receiptText = ({ title, heading, sections, notes }) =>
  [
    [title, ...heading],
    ...sections.map((rows) => rows.map(({ label, amount }) => `${label}  ${formatYen(amount)}`)),
    notes,
  ]
    .map((block) => block.join("\n"))
    .join("\n\n")
    .trim();
