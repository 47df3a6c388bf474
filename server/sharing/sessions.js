// A circle has at most one open session. Its owner is whichever device holds the circle.
import { randomInt } from "node:crypto";
import { PASSPHRASE_ALPHABET, PASSPHRASE_LENGTH, SHARING_LIMITS } from "../../core/sharing.js";
import { lockCircle } from "../devices/queries.js";
import { ApiError } from "../errors.js";
import { putEvent } from "./events.js";
import { addMember, currentMember, endMember, endMembers, findMember, GRACE_MS, listMembers } from "./members.js";
import { hasSnapshot } from "./snapshots.js";

/** A sale made just before a removal may carry a later time, since the phone stamps it. */
const CLOCK_SKEW_MS = 5 * 60_000;

const newPassphrase = () =>
  Array.from({ length: PASSPHRASE_LENGTH }, () => PASSPHRASE_ALPHABET[randomInt(PASSPHRASE_ALPHABET.length)]).join("");

const openSessions = (db) =>
  db("share_sessions")
    .join("circles", "circles.id", "circle_id")
    .whereNotNull("passphrase")
    .select("share_sessions.id", "circle_id as circleId", "event_id as eventId", "passphrase", "holder_id as ownerId");

export const listOpenSessions = (db, circleIds) => openSessions(db).whereIn("circle_id", circleIds);

const sessionOf = (db, circleId) => openSessions(db).where({ circle_id: circleId }).first();

const setPassphrase = (trx, { circleId, id }, passphrase) =>
  trx("share_sessions").where({ circle_id: circleId, id }).update({ passphrase });

const announce = (trx, bus, type, { circleId, id, name }) =>
  bus.publish(trx, [{ circleId, type, member: { id, name } }]);

/** The open session that a device is in, as `{session, member}` with no `member` for its owner, or null. */
export async function findPlace(db, device) {
  const member = await currentMember(db, device.id);
  const circleId = member?.circleId ?? device.circleId;
  const session = circleId && (await sessionOf(db, circleId));
  return session && (!member || member.sessionId === session.id) ? { session, member } : null;
}

/** Opens a session unless the circle has one. The id of a session that has ended opens nothing. */
export async function createSession(trx, device, { id, event }) {
  const { circleId } = device;
  await lockCircle(trx, circleId);
  if (await currentMember(trx, device.id)) throw new ApiError(409, "already_sharing");
  if (await sessionOf(trx, circleId)) return;
  await putEvent(trx, circleId, event);
  await trx("share_sessions")
    .insert({ circle_id: circleId, id, event_id: event.id, passphrase: newPassphrase() })
    .onConflict(["circle_id", "id"])
    .ignore();
}

/** Joins the session with that passphrase. False if there is none. `circleId` is the device's own circle. */
export async function joinSession(trx, bus, device, { id, passphrase, name, circleId }) {
  const named = await openSessions(trx).where({ passphrase }).first();
  if (!named) return false;
  await lockCircle(trx, named.circleId);
  const session = await sessionOf(trx, named.circleId);
  if (session?.passphrase !== passphrase) return false;
  // A phone restored from the owner's backup has the owner's circle, and could not keep the two sets of books apart.
  if ([circleId, device.circleId].includes(session.circleId)) throw new ApiError(409, "own_session");

  const place = await findPlace(trx, device);
  if (place?.session.circleId === session.circleId || (await findMember(trx, device.id, id))) return true;
  if (place) throw new ApiError(409, "already_sharing");
  if (!(await hasSnapshot(trx, session.circleId))) throw new ApiError(409, "session_not_ready");
  const members = await listMembers(trx, [session.circleId]);
  if (members.length >= SHARING_LIMITS.members) throw new ApiError(409, "session_full");
  if (members.some((member) => member.id === id)) throw new ApiError(400, "invalid_request");
  await addMember(trx, session, { id, deviceId: device.id, name });
  await announce(trx, bus, "member_joined", { circleId: session.circleId, id, name });
  return true;
}

async function endSession(trx, bus, circleId, id) {
  await lockCircle(trx, circleId);
  const session = await sessionOf(trx, circleId);
  if (session?.id !== id) return;
  await setPassphrase(trx, session, null);
  await endMembers(trx, circleId);
  await bus.publish(trx, [{ circleId, type: "ended" }]);
}

/** Ends the place that `id` names, so a late repeat cannot end a newer one. `at` is by the clock that stamps sales. */
export async function leaveSession(trx, bus, device, { id, at }) {
  const member = await findMember(trx, device.id, id);
  if (!member) return device.circleId && endSession(trx, bus, device.circleId, id);
  const now = Date.now();
  await endMember(trx, member, Math.min(Math.max(now, Date.parse(at)), now + GRACE_MS));
  if (member.sellsUntil === null) await announce(trx, bus, "member_left", member);
}

/** Removes a helper, and changes the passphrase so that they cannot come back unasked. */
export async function removeMember(trx, bus, circleId, id) {
  await lockCircle(trx, circleId);
  const member = (await listMembers(trx, [circleId])).find((candidate) => candidate.id === id);
  if (!member) return;
  await endMember(trx, member, Date.now() + CLOCK_SKEW_MS);
  await setPassphrase(trx, { circleId, id: member.sessionId }, newPassphrase());
  await announce(trx, bus, "member_left", member);
}
