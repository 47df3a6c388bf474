import { enqueue, isQueued } from "./outbox.js";
import { linkCircle } from "./syncState.js";

const UNSET = { published: false, cutoffAt: null, pageSlug: null };

const toPage = (row) => ({ ...row, published: Boolean(row.published) });

export const listPages = async (tx) => (await tx.all("SELECT * FROM reservation_settings")).map(toPage);

/** An event's page as the owner wants it. `pending` says that the server has not confirmed it yet. */
export async function getPage(tx, eventId) {
  const row = await tx.get("SELECT * FROM reservation_settings WHERE eventId = ?", [eventId]);
  return { ...(row ? toPage(row) : { ...UNSET, eventId }), pending: await isQueued(tx, "page", eventId) };
}

export const putPage = (tx, { eventId, published, cutoffAt, pageSlug }) =>
  tx.run(
    `INSERT INTO reservation_settings VALUES (?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET (published, cutoffAt, pageSlug) = (excluded.published, excluded.cutoffAt, excluded.pageSlug)
     WHERE (published, cutoffAt, pageSlug) IS NOT (excluded.published, excluded.cutoffAt, excluded.pageSlug)`,
    [eventId, published, cutoffAt, pageSlug],
  );

/** Changes `published`, `cutoffAt` or both. Nothing leaves the device before the page is first published. */
export async function changePage(tx, eventId, change) {
  const before = await getPage(tx, eventId);
  const page = { ...before, ...change };
  await putPage(tx, page);
  if (page.published) await linkCircle(tx);
  if (page.published || before.published || before.pageSlug || before.pending) await enqueue(tx, "page", [eventId]);
}
