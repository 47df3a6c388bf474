import { RESERVATION_LIMITS } from "../../core/reservations.js";
import { stockMoves } from "../../core/stock.js";
import { lockCircle } from "../devices/queries.js";
import { loadFreeStock } from "../sharing/snapshots.js";
import { findPage } from "./pages.js";
import { addReservation, findByFormKey, listByBrowser } from "./queries.js";

/** The cutoff is judged by the server's clock. */
export const isOpen = ({ published, cutoffAt, lastNumber }) =>
  published && (cutoffAt === null || Date.now() < Date.parse(cutoffAt)) && lastNumber < RESERVATION_LIMITS.perEvent;

/** A line with its item's name and price, which stand in if the item is ever gone from the snapshot. */
export function describeLine(line, { items, circle }) {
  const item = items.get(line.itemId);
  return item ? { ...line, name: item.name, unitPrice: item.price, taxRate: item.taxRate ?? circle.taxRate } : line;
}

// Lines are judged together, since a set and its components draw on the same copies.
const canSupply = (lines, items) =>
  lines.every(({ itemId }) => items.get(itemId)?.deleted === false) &&
  stockMoves(lines, items).every(({ itemId, qty }) => items.get(itemId).stock >= qty);

/** Makes the reservation, unless its form already has. Gives null, or the reason for a refusal, which uses no number. */
export async function reserve(trx, { pageSlug, event }, form) {
  await lockCircle(trx, event.circleId);
  const page = await findPage(trx, pageSlug);
  if (await findByFormKey(trx, page, form.formKey)) return null;
  const stock = isOpen(page) && (await loadFreeStock(trx, event.circleId));
  if (!stock) return "closed";
  if (!canSupply(form.lines, stock.items)) return "soldOut";
  if ((await listByBrowser(trx, page, form.browserHash)).length >= RESERVATION_LIMITS.perBrowser) return "tooMany";
  await addReservation(trx, page, { ...form, lines: form.lines.map((line) => describeLine(line, stock)) });
  return null;
}
