import { getOwnCircle, updateOwnCircle } from "../../data/circles";
import { getActiveEvent, listEvents } from "../../data/events";
import { getSetting, setSetting } from "../../data/settings";
import { getWallet } from "../../data/wallet";

/** The saved `{space, description, images}` or null, and the event to list: the active one, unless it is another circle's. */
export async function loadListing(tx) {
  const circle = await getOwnCircle(tx);
  const active = await getActiveEvent(tx);
  const event = active.circleId === circle.id ? active : (await listEvents(tx, circle.id))[0];
  // A backup from before the consent hides it, but not that this device has listed or has reached the server.
  const mayBeListed = circle.sisterConsentAt || (await getSetting(tx, "hasListed")) || (await getWallet(tx)).billing;
  return { event, draft: await getSetting(tx, "listing"), mayBeListed: Boolean(mayBeListed) };
}

export const saveDraft = (tx, draft) => setSetting(tx, "listing", draft);

export async function recordConsent(tx) {
  await updateOwnCircle(tx, { sisterConsentAt: tx.now() });
  await setSetting(tx, "hasListed", true);
}
