import { listEvents } from "../../data/events";
import { getPage, listPages } from "../../data/reservationPages";
import { eventsWithOpenReservations, listReservations } from "../../data/reservations";

/** An event's page and reservations, and the events to choose from: those that still take or hold copies. */
export async function loadReservations(tx, circleId, eventId, activeEventId) {
  const published = (await listPages(tx)).filter((page) => page.published).map((page) => page.eventId);
  const listed = new Set([eventId, activeEventId, ...published, ...(await eventsWithOpenReservations(tx))]);
  const events = (await listEvents(tx, circleId)).filter(({ id }) => listed.has(id));
  const page = await getPage(tx, eventId);
  return {
    events,
    event: events.find(({ id }) => id === eventId),
    page: { ...page, pastCutoff: page.cutoffAt !== null && page.cutoffAt <= tx.now() },
    reservations: await listReservations(tx, eventId),
  };
}
