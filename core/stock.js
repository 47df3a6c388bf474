export const CORRECTION_REASONS = ["sample", "gift", "damage", "restock"];

/**
 * The stock that `{itemId, qty}` lines draw on, as `{itemId, qty}` with each item once.
 * A set draws on its components. `items` is a Map by id.
 */
export function stockMoves(lines, items) {
  const moved = new Map();
  for (const { itemId, qty } of lines) {
    for (const part of items.get(itemId)?.components ?? [{ itemId, qty: 1 }]) {
      moved.set(part.itemId, (moved.get(part.itemId) ?? 0) + part.qty * qty);
    }
  }
  return [...moved].map(([itemId, qty]) => ({ itemId, qty }));
}

function wholeUnits(item, items, copiesOf) {
  const counts = item.components?.map(({ itemId, qty }) => Math.floor(copiesOf(items.get(itemId)) / qty));
  return Math.max(0, counts ? Math.min(...counts) : copiesOf(item));
}

/** Copies in the booth. Stock is signed underneath, and a set has as many as its scarcest component makes. */
export const onHand = (item, items) => wholeUnits(item, items, ({ stock }) => stock);

/** Copies left to sell after reserved ones, never below 0. */
export const available = (item, items) => wholeUnits(item, items, ({ stock, reserved }) => stock - reserved);

/** The items that `lines` take more of than is left. A pickup may also take reserved copies. */
export const overdrawnItems = (lines, items, isPickup) =>
  stockMoves(lines, items).flatMap(({ itemId, qty }) => {
    const item = items.get(itemId);
    return qty > (isPickup ? onHand : available)(item, items) ? [item] : [];
  });

/** Whether selling an item needs an age check: it is marked 18+, or is a set that holds one that is. */
export const isAdult = (item, items) =>
  item.adult || Boolean(item.components?.some(({ itemId }) => items.get(itemId).adult));
