import { replaceEqualDeep } from "@tanstack/react-query";
import { create } from "zustand";
import { BOOTH_TABLES, loadBooth } from "../data/booth";
import { db } from "../services/database";
import { notifyError } from "../services/Notifier";

/**
 * What `loadBooth` gives, kept up to date after every write, plus `shelf`: the ids of the items on sale, in order.
 * `ownCircle` is null until onboarding is done. Anything unchanged keeps its identity, so little is redrawn.
 */
export const useBooth = create(() => ({ ownCircle: null, circle: null, event: null, items: new Map(), shelf: [] }));

/** The `origin` of writes whose effect the Register applies itself, so that a sale does not reload every item. */
export const FROM_REGISTER = "register";

export async function refreshBooth() {
  const booth = await db.read(loadBooth);
  if (!booth) return;
  const { items, ...records } = booth;
  useBooth.setState(({ items: before, ...state }) => {
    for (const [id, item] of items) items.set(id, replaceEqualDeep(before.get(id), item));
    const shelf = [...items.values()].filter(({ deleted }) => !deleted).map(({ id }) => id);
    return { ...replaceEqualDeep(state, { ...records, shelf }), items };
  });
}

/** Mirrors the stock that a committed sale took. */
export function takeStock(moves) {
  const items = new Map(useBooth.getState().items);
  for (const { itemId, qty } of moves)
    items.set(itemId, { ...items.get(itemId), stock: items.get(itemId).stock - qty });
  useBooth.setState({ items });
}

export const watchBooth = () =>
  db.subscribe(({ tables, origin }) => {
    if (origin !== FROM_REGISTER && BOOTH_TABLES.some((table) => tables.has(table))) refreshBooth().catch(notifyError);
  });
