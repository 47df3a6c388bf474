/** How long a helper who has not heard that a session ended may go on selling: the rest of an event day. */
export const GRACE_MS = 24 * 60 * 60 * 1000;

const FIELDS = ["id", "name", "device_id as deviceId", "circle_id as circleId", "session_id as sessionId"];

const present = (db) => db("share_members").whereNull("sells_until");

export const findMember = (db, deviceId, id) =>
  db("share_members")
    .where({ device_id: deviceId, id })
    .first([...FIELDS, "sells_until as sellsUntil"]);

export const currentMember = (db, deviceId) =>
  present(db).where({ device_id: deviceId }).orderBy("joined_at", "desc").first(FIELDS);

/** The helpers now in the circles' sessions, in the order in which they joined. */
export const listMembers = (db, circleIds) =>
  present(db).whereIn("circle_id", circleIds).orderBy(["joined_at", "id"]).select(FIELDS);

/** Every place, past or present, that the devices have had. */
export const listGrants = (db, deviceIds) =>
  db("share_members")
    .whereIn("device_id", deviceIds)
    .select("circle_id as circleId", "event_id as eventId", "device_id as deviceId", "sells_until as sellsUntil");

export const addMember = (trx, session, { id, deviceId, name }) =>
  trx("share_members").insert({
    device_id: deviceId,
    id,
    circle_id: session.circleId,
    session_id: session.id,
    event_id: session.eventId,
    name,
    joined_at: Date.now(),
  });

/** Ends a membership. Sales made up to `sellsUntil` can still be uploaded, and that time is never extended. */
export const endMember = (trx, { deviceId, id }, sellsUntil) =>
  trx("share_members")
    .where({ device_id: deviceId, id })
    .where((either) => either.whereNull("sells_until").orWhere("sells_until", ">", sellsUntil))
    .update({ sells_until: sellsUntil });

export const endMembers = (trx, circleId) =>
  present(trx)
    .where({ circle_id: circleId })
    .update({ sells_until: Date.now() + GRACE_MS });
