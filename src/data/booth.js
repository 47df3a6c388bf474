import { getCircle, getOwnCircle } from "./circles.js";
import { getActiveEvent } from "./events.js";
import { loadItems } from "./items.js";

/** The tables that `loadBooth` reads. */
export const BOOTH_TABLES = ["circles", "events", "settings", "items", "reservations", "reservation_lines"];

/**
 * All that selling needs, or null before onboarding. `circle` is the active event's circle, whose `items` these are.
 * It differs from `ownCircle` while this device helps at another booth.
 */
export async function loadBooth(tx) {
  const ownCircle = await getOwnCircle(tx);
  if (!ownCircle) return null;
  const event = await getActiveEvent(tx);
  const circle = event.circleId === ownCircle.id ? ownCircle : await getCircle(tx, event.circleId);
  return { ownCircle, circle, event, items: await loadItems(tx, circle.id) };
}
