import rateLimit from "@fastify/rate-limit";
import fastifyPlugin from "fastify-plugin";
import { ApiError } from "./errors.js";

const TRACKED_CLIENTS = 50_000;

/** A route's `config.rateLimit` for one device, on a route that authenticates in `onRequest`. */
export const perDevice = (max, timeWindow = "1 minute") => ({
  max,
  timeWindow,
  cache: TRACKED_CLIENTS,
  keyGenerator: (request) => request.device.id,
});

/** Adds `app.limiter(options)`, a hook that stacks with other limits, and the flood ceiling for one address. */
export const limits = fastifyPlugin(async (app) => {
  await app.register(rateLimit, { global: false });

  app.decorate("limiter", (options) => {
    const count = app.createRateLimit({ cache: TRACKED_CLIENTS, ...options });
    return async (request, reply) => {
      const { isExceeded, ttlInSeconds } = await count(request);
      if (!isExceeded) return;
      reply.header("retry-after", ttlInSeconds);
      throw new ApiError(429, "rate_limited");
    };
  });

  // Thousands of people in a hall share one carrier address, so this only stops floods.
  app.addHook("onRequest", app.limiter({ max: app.config.addressRateLimit, timeWindow: "1 minute" }));
});
