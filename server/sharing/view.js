import { getEvent } from "./events.js";
import { listMembers } from "./members.js";
import { findPlace } from "./sessions.js";
import { loadFreeStock } from "./snapshots.js";
import { loadTotals } from "./totals.js";

async function loadCatalog(db, circleId) {
  const { circle, items } = await loadFreeStock(db, circleId);
  return { circle: { ...circle, id: circleId }, items: [...items.values()].filter(({ deleted }) => !deleted) };
}

/** The device's open session as its role may see it, or null. Only an owner gets the passphrase. */
export async function viewSession(db, device) {
  const place = await findPlace(db, device);
  if (!place) return null;
  const { session, member } = place;
  const { circleId, eventId } = session;
  return {
    id: (member ?? session).id,
    remoteId: session.id,
    role: member ? "member" : "owner",
    passphrase: member ? null : session.passphrase,
    event: { ...(await getEvent(db, circleId, eventId)), circleId },
    members: (await listMembers(db, [circleId])).map(({ id, name }) => ({ id, name })),
    totals: (await loadTotals(db, [[circleId, eventId]]))(circleId, eventId),
    catalog: member ? await loadCatalog(db, circleId) : null,
  };
}
