// Rules for stored and exchanged values, shared by forms, backups and the server.
// An issue's message is a code under `errors.` in the locales.
import { z } from "zod";
import { METHODS } from "./cart.js";
import { businessDate } from "./dates.js";
import { LIMITS } from "./limits.js";
import { TAX_MODES, totalLines } from "./tax.js";

export const id = z.uuid();
export const instant = z.iso.datetime();
export const date = z.iso.date("notDate");

export const whole = (min, max) => z.int("notNumber").min(min, "tooSmall").max(max, "tooLarge");

/** Trimmed text of at most `max` characters, where an emoji counts as one. */
export const text = (max) =>
  z
    .string()
    .trim()
    .refine((value) => !value.includes("\0"), "badCharacter")
    .refine((value) => value.length <= max * 2 && [...value].length <= max, { error: "tooLong", params: { max } });

export const requiredText = (max) => text(max).min(1, "required");

export const name = requiredText(LIMITS.name);
export const price = whole(0, LIMITS.price);
export const amount = whole(0, LIMITS.amount);
export const qty = whole(1, LIMITS.qty);
export const taxRate = whole(0, LIMITS.taxRate);
export const taxMode = z.enum(TAX_MODES);
export const invoiceNumber = z.string().regex(/^T\d{13}$/, "notInvoiceNumber");
export const components = z
  .array(z.object({ itemId: id, qty }))
  .min(1, "setEmpty")
  .max(LIMITS.setComponents, "setTooLarge");

export const saleLine = z.object({
  itemId: id,
  nameSnapshot: name,
  unitPrice: price,
  qty,
  taxRate,
  consignment: z.boolean(),
});

/** The part of a sale that may leave the device. Check it with `addsUp`. */
export const sharedSale = z.object({
  id,
  eventId: id,
  at: instant,
  businessDate: date,
  method: z.enum(METHODS),
  taxMode,
  taxRate,
  subtotal: amount,
  tax: amount,
  total: amount,
  reservationId: id.nullable(),
  voided: z.boolean(),
  lines: z.array(saleLine).min(1).max(LIMITS.cartLines),
  moves: z.array(z.object({ itemId: id, qty: z.int().min(1) })).max(LIMITS.items),
});

/** Whether a sale's totals follow from its lines, and its business date from its time. */
export function addsUp(sale) {
  const totals = totalLines(sale.lines, sale.taxMode);
  return (
    ["subtotal", "tax", "total"].every((field) => totals[field] === sale[field]) &&
    sale.businessDate === businessDate(sale.at)
  );
}
