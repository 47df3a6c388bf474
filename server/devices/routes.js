import { z } from "zod";
import { ApiError } from "../errors.js";
import { perDevice } from "../limits.js";
import { bearerToken } from "../secrets.js";
import { moveCircle, registerDevice } from "./queries.js";

const TOKEN = /^[\w-]{32,128}$/;
const circleProof = z.object({ circleId: z.uuid(), recoveryKey: z.string().min(22).max(128) });

export default async function deviceRoutes(app) {
  app.post("/devices", { schema: { body: circleProof.extend({ deviceId: z.uuid() }) } }, async (request) => {
    const token = bearerToken(request) ?? "";
    if (!TOKEN.test(token)) throw new ApiError(401, "unauthorized");
    const { circleId } = await registerDevice(app.db, token, request.body);
    return { holdsCircle: circleId !== null };
  });

  app.post(
    "/circles/recover",
    { onRequest: app.requireDevice, config: { rateLimit: perDevice(10) }, schema: { body: circleProof } },
    async (request) => {
      await moveCircle(app.db, request.device.id, request.body);
      return { holdsCircle: true };
    },
  );
}
