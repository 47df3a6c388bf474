// What the templates show.
import { formatYen } from "../../../core/numbers.js";
import { japanTime, pagePath, RESERVATION_LIMITS } from "../../../core/reservations.js";
import { onHand } from "../../../core/stock.js";
import { totalLines } from "../../../core/tax.js";
import { describeLine, isOpen } from "../reserve.js";
import { QTY_PREFIX } from "./form.js";

const withTax = (lines, { circle }) => formatYen(totalLines(lines, circle.taxMode).total);

function menuRows(stock, typed) {
  const items = [...stock.items.values()].filter(({ deleted }) => !deleted);
  return items.map((item) => ({
    name: item.name,
    adult: item.adult,
    price: withTax([describeLine({ itemId: item.id, qty: 1 }, stock)], stock),
    max: Math.min(onHand(item, stock.items), RESERVATION_LIMITS.qty),
    field: QTY_PREFIX + item.id,
    typed: typed[QTY_PREFIX + item.id] ?? "",
  }));
}

export function menuView({ page, stock, mine, form: { formKey, typed = {}, problem } }) {
  const open = Boolean(stock) && isOpen(page);
  return {
    path: pagePath(page.pageSlug),
    circleName: stock?.circle.name,
    event: page.event,
    cutoff: page.cutoffAt && japanTime(page.cutoffAt),
    open,
    problem: open ? problem : "closed",
    rows: stock ? menuRows(stock, typed) : [],
    nickname: typed.nickname ?? "",
    limits: RESERVATION_LIMITS,
    formKey,
    mine,
  };
}

/** Prices are today's, since those are what the register will charge. */
export function receiptView({ page, snapshot, reservation }) {
  const lines = reservation.lines.map((line) => describeLine(line, snapshot));
  return {
    ...reservation,
    path: pagePath(page.pageSlug),
    circleName: snapshot.circle.name,
    event: page.event,
    lines,
    total: withTax(lines, snapshot),
  };
}
