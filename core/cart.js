import { businessDate } from "./dates.js";
import { AppError } from "./errors.js";
import { LIMITS } from "./limits.js";
import { formatYen } from "./numbers.js";
import { stockMoves } from "./stock.js";
import { totalLines } from "./tax.js";

export const METHODS = ["cash", "cashless"];

/** A cart's id becomes its sale's id. A line's `price` is an override, or null for the item's current price. */
export const emptyCart = (id) => ({ id, lines: [], method: "cash", received: null, memo: "", reservationId: null });

export const qtyOf = (cart, itemId) => cart.lines.find((line) => line.itemId === itemId)?.qty ?? 0;

/** Changes an item's line (`{qty}`, `{price}` or both), adding it if new and dropping it at quantity 0. */
export function withLine(cart, itemId, change) {
  const known = cart.lines.some((line) => line.itemId === itemId);
  const lines = (known ? cart.lines : [...cart.lines, { itemId, qty: 0, price: null }])
    .map((line) => (line.itemId === itemId ? { ...line, ...change } : line))
    .filter(({ qty }) => qty > 0);
  if (lines.length > LIMITS.cartLines || change.qty > LIMITS.qty) throw new AppError("cartFull");
  return lines.length > 0 ? { ...cart, lines } : emptyCart(cart.id);
}

/**
 * Prices a cart at the items' current prices and the circle's current tax settings. `items` is a Map by id.
 * `change` is negative for a shortfall, and null when cashless. A deleted item stays only in a reservation.
 */
export function quoteCart(cart, items, { taxMode, taxRate }) {
  const lines = cart.lines.flatMap(({ itemId, qty, price }) => {
    const item = items.get(itemId);
    if (!item || (item.deleted && !cart.reservationId)) return [];
    return {
      itemId,
      nameSnapshot: item.name,
      unitPrice: price ?? item.price,
      qty,
      taxRate: item.taxRate ?? taxRate,
      consignment: item.consignment,
    };
  });
  const totals = totalLines(lines, taxMode);
  const change = cart.method === "cash" ? (cart.received ?? totals.total) - totals.total : null;
  return { ...totals, lines, change, payable: lines.length > 0 && (change ?? 0) >= 0 };
}

/** The sale that completing a cart makes. */
export function saleFromCart(cart, { items, circle, eventId, deviceId, at }) {
  const { payable, ...quote } = quoteCart(cart, items, circle);
  const memo = cart.memo.trim();
  if (!payable) throw new AppError("notPayable");
  if (quote.total > LIMITS.amount) throw new AppError("totalTooLarge", { max: formatYen(LIMITS.amount) });
  if ([...memo].length > LIMITS.memo) throw new AppError("memoTooLong", { max: LIMITS.memo });
  return {
    ...quote,
    id: cart.id,
    circleId: circle.id,
    eventId,
    deviceId,
    at,
    businessDate: businessDate(at),
    method: cart.method,
    taxMode: circle.taxMode,
    taxRate: circle.taxRate,
    received: cart.method === "cash" ? (cart.received ?? quote.total) : null,
    memo,
    reservationId: cart.reservationId,
    voided: false,
    moves: stockMoves(quote.lines, items),
  };
}
