import { usageBatch } from "../../core/usage.js";
import { forgetHourly } from "../housekeeping.js";
import { addUsage, forgetOldBatches } from "./queries.js";

export default async function usageRoutes(app) {
  forgetHourly(app, () => forgetOldBatches(app.db));

  // No token: the server must not learn whose counts these are.
  app.post(
    "/usage",
    {
      onRequest: app.limiter({ max: Math.ceil(app.config.addressRateLimit / 100), timeWindow: "1 minute" }),
      bodyLimit: 128 * 1024,
      schema: { body: usageBatch },
    },
    async (request, reply) => {
      await addUsage(app.db, request.body);
      return reply.code(204).send();
    },
  );
}
