import { getOwnCircle } from "../../data/circles";
import { getActiveEvent, listEvents } from "../../data/events";
import { getSetting, setSetting } from "../../data/settings";

/** The saved `{space, description, images}` or null, and the event to list: the active one, unless it is another circle's. */
export async function loadListing(tx) {
  const circle = await getOwnCircle(tx);
  const active = await getActiveEvent(tx);
  const event = active.circleId === circle.id ? active : (await listEvents(tx, circle.id))[0];
  return { event, draft: await getSetting(tx, "listing") };
}

export const saveDraft = (tx, draft) => setSetting(tx, "listing", draft);
