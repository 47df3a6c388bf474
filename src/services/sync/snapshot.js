import { SHARING_LIMITS, toSnapshotCircle, toSnapshotItem } from "../../../core/sharing.js";
import { getOwnCircle } from "../../data/circles.js";
import { listEvents } from "../../data/events.js";
import { loadItems } from "../../data/items.js";
import { acknowledge, enqueueAbove, enqueueSnapshot, waiting } from "../../data/outbox.js";
import { listPages } from "../../data/reservationPages.js";
import { listStatuses } from "../../data/reservations.js";
import { getActiveSession } from "../../data/shareSessions.js";
import { getCursor } from "../../data/syncState.js";
import { SALES_FEED } from "./sales.js";

/** The ids of the events at which helpers or attendees are looking at this circle's items. */
export async function eventsOnShow(tx) {
  const session = await getActiveSession(tx);
  const published = (await listPages(tx)).filter((page) => page.published);
  return new Set([...(session?.role === "owner" ? [session] : []), ...published].map(({ eventId }) => eventId));
}

async function nextSnapshot(tx, forced) {
  const [row] = await waiting(tx, "snapshot");
  if (!row) return null;
  const changed = await waiting(tx, "reservation", SHARING_LIMITS.snapshotStatuses);
  const onShow = await eventsOnShow(tx);
  if (!forced && changed.length === 0 && onShow.size === 0) return null;
  const circle = await getOwnCircle(tx);
  const items = [...(await loadItems(tx, circle.id)).values()];
  const body = {
    version: row.seq,
    cursor: await getCursor(tx, SALES_FEED),
    circle: toSnapshotCircle(circle),
    events: (await listEvents(tx, circle.id))
      .filter(({ id }) => onShow.has(id))
      .slice(0, SHARING_LIMITS.snapshotEvents),
    items: items.filter(({ deleted, reserved }) => !deleted || reserved > 0).map(toSnapshotItem),
    reservations: await listStatuses(
      tx,
      changed.map(({ key }) => key),
    ),
  };
  return { row, changed, body };
}

/** Sends items, stock and reservation statuses as of one moment, if they have changed and the server needs them. */
export async function pushSnapshot({ db, http }, { forced = false } = {}) {
  for (let next; (next = await db.read((tx) => nextSnapshot(tx, forced)));) {
    const { row, changed, body } = next;
    const { applied, version } = (await http.put("/snapshot", body)).data;
    const hasMore = changed.length === SHARING_LIMITS.snapshotStatuses;
    await db.write(async (tx) => {
      await (applied ? acknowledge(tx, [row, ...changed]) : enqueueAbove(tx, row, version));
      if (hasMore) await enqueueSnapshot(tx);
    });
    if (applied && !hasMore) return;
  }
}
