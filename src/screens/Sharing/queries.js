import { getCircle } from "../../data/circles";
import { getEvent } from "../../data/events";
import { countRefusedSales, countUnsentSales } from "../../data/outbox";
import { getActiveSession } from "../../data/shareSessions";

async function withBooth(tx, session) {
  const event = await getEvent(tx, session.eventId);
  return { ...session, event, circle: await getCircle(tx, event.circleId) };
}

export async function loadSharing(tx) {
  const session = await getActiveSession(tx);
  const refused = await countRefusedSales(tx);
  return {
    session: session && (await withBooth(tx, session)),
    refused,
    unsent: (await countUnsentSales(tx)) - refused,
  };
}
