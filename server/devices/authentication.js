import fastifyPlugin from "fastify-plugin";
import { ApiError } from "../errors.js";
import { perDevice } from "../limits.js";
import { bearerToken } from "../secrets.js";
import { findDevice } from "./queries.js";

/**
 * Two `onRequest` hooks that set `request.device` to `{ id, circleId }` before any body is read:
 * `app.requireDevice` admits every registered device, and `app.requireCircle` only one that holds its circle.
 */
export const authentication = fastifyPlugin(async (app) => {
  const limitDevice = app.limiter(perDevice(app.config.deviceRateLimit));

  async function requireDevice(request, reply) {
    const token = bearerToken(request);
    request.device = token && (await findDevice(app.db, token));
    if (!request.device) throw new ApiError(401, "unauthorized");
    await limitDevice(request, reply);
  }

  async function requireCircle(request, reply) {
    await requireDevice(request, reply);
    if (!request.device.circleId) throw new ApiError(403, "circle_elsewhere");
  }

  app.decorateRequest("device", null);
  app.decorate("requireDevice", requireDevice);
  app.decorate("requireCircle", requireCircle);
});
