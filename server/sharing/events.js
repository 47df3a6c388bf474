const FIELDS = ["id", "name", "type", "date"];

export const putEvent = (trx, circleId, event) =>
  trx("shared_events")
    .insert({ circle_id: circleId, ...event })
    .onConflict(["circle_id", "id"])
    .merge();

export const getEvent = (db, circleId, id) => db("shared_events").where({ circle_id: circleId, id }).first(FIELDS);

export const listEvents = (db, circleId) => db("shared_events").where({ circle_id: circleId }).select(FIELDS);

/** Those of the `[circleId, eventId]` pairs that exist. */
export const findEvents = (db, pairs) =>
  db("shared_events").whereIn(["circle_id", "id"], pairs).select("circle_id as circleId", "id as eventId");
