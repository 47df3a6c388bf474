import { getSetting, setSetting } from "./settings.js";

export const getEvent = (tx, id) => tx.get("SELECT * FROM events WHERE id = ?", [id]);

export const listEvents = (tx, circleId) =>
  tx.all("SELECT * FROM events WHERE circleId = ? ORDER BY date DESC, rowid DESC", [circleId]);

/** The event that checkout sells into. Its circle decides whose items and tax settings the Register uses. */
export const getActiveEvent = async (tx) => getEvent(tx, await getSetting(tx, "activeEventId"));

export const setActiveEvent = (tx, id) => setSetting(tx, "activeEventId", id);

/** Stores an event, or updates its name, type and date. */
export const putEvent = (tx, { id, circleId, name, type, date }) =>
  tx.run(
    `INSERT INTO events (id, circleId, name, type, date) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET name = excluded.name, type = excluded.type, date = excluded.date
     WHERE circleId = excluded.circleId`,
    [id, circleId, name, type, date],
  );

/** Makes an event active, creating it unless the circle has one of that name and date. */
export async function addEvent(tx, event) {
  const twin = await tx.get("SELECT id FROM events WHERE circleId = ? AND name = ? AND date = ?", [
    event.circleId,
    event.name,
    event.date,
  ]);
  const id = twin?.id ?? tx.newId();
  await putEvent(tx, { ...event, id });
  await setActiveEvent(tx, id);
  return id;
}
