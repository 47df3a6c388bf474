import { z } from "zod";
import { listOf } from "../../core/lists.js";
import { MAX_USAGE_ROWS } from "../../core/usage.js";
import { forgetHourly } from "../housekeeping.js";
import { addUsage, forgetOldBatches } from "./queries.js";

// A name is `launch` or a screen's. It is letters only, so it can carry no figure.
const usageCount = z.strictObject({
  day: z.iso.date(),
  name: z.string().regex(/^[A-Za-z]{1,40}$/),
  count: z.int().min(1).max(100_000),
});
const usageBatch = z.strictObject({ batchId: z.uuid(), counts: listOf(usageCount, MAX_USAGE_ROWS) });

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
