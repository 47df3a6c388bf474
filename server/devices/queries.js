import { ApiError } from "../errors.js";
import { hashSecret } from "../secrets.js";

/** `{ id, circleId }` for a token, or undefined. `circleId` is null while another device holds the named circle. */
export function findDevice(db, token) {
  return db("devices")
    .leftJoin("circles", { "circles.id": "devices.circle_id", "circles.holder_id": "devices.id" })
    .where("token_hash", hashSecret(token))
    .first("devices.id", "circles.id as circleId");
}

/** Records the device, and binds the circle to it unless another device named that circle first. Safe to repeat. */
export function registerDevice(db, token, { deviceId, circleId, recoveryKey }) {
  const device = { id: deviceId, token_hash: hashSecret(token) };
  return db.transaction(async (trx) => {
    await trx("devices")
      .insert({ ...device, circle_id: circleId })
      .onConflict()
      .ignore();
    if (!(await trx("devices").where(device).update({ circle_id: circleId }))) throw new ApiError(401, "unauthorized");
    await trx("circles")
      .insert({ id: circleId, holder_id: deviceId, recovery_hash: hashSecret(recoveryKey) })
      .onConflict()
      .ignore();
    return findDevice(trx, token);
  });
}

/** Makes the device the circle's only holder, if the key is right. */
export function moveCircle(db, deviceId, { circleId, recoveryKey }) {
  return db.transaction(async (trx) => {
    const circle = { id: circleId, recovery_hash: hashSecret(recoveryKey) };
    if (!(await trx("circles").where(circle).update({ holder_id: deviceId }))) {
      throw new ApiError(403, "recovery_refused");
    }
    await trx("devices").where({ id: deviceId }).update({ circle_id: circleId });
  });
}

/** Makes the rest of this transaction the only one working on the circle, across processes. False if unknown. */
export async function lockCircle(trx, circleId) {
  // A write locks the row in both databases, and one that changes no key lets other tables go on referring to it.
  return (
    (await trx("circles")
      .where({ id: circleId })
      .update({ holder_id: trx.ref("holder_id") })) > 0
  );
}
