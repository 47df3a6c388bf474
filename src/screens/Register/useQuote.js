import { useSyncExternalStore } from "react";
import { quoteCart } from "../../../core/cart";
import { useBooth } from "../../state/booth";
import { useCart } from "../../state/cart";

let latest = {};

function snapshot() {
  const { cart, lastSale } = useCart.getState();
  const { items, circle } = useBooth.getState();
  if (latest.cart !== cart || latest.lastSale !== lastSale || latest.items !== items || latest.circle !== circle) {
    latest = { cart, lastSale, items, circle, quote: quoteCart(cart, items, circle) };
  }
  return latest;
}

function subscribe(listener) {
  const stops = [useCart.subscribe(listener), useBooth.subscribe(listener)];
  return () => stops.forEach((stop) => stop());
}

const everything = (state) => state;

/**
 * `{cart, quote, lastSale, items, circle}`, priced once however many parts ask. A part that selects a plain value is
 * redrawn only when that value changes, which is what keeps a tap quick.
 */
export const useQuote = (select = everything) => useSyncExternalStore(subscribe, () => select(snapshot()));
