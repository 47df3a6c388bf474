import cookie from "@fastify/cookie";
import formbody from "@fastify/formbody";
import helmet from "@fastify/helmet";
import websocket from "@fastify/websocket";
import Fastify from "fastify";
import { validatorCompiler } from "fastify-type-provider-zod";
import { openDatabase } from "./database.js";
import { authentication } from "./devices/authentication.js";
import deviceRoutes from "./devices/routes.js";
import { ApiError, sendError } from "./errors.js";
import { limits } from "./limits.js";
import listingRoutes from "./listing/routes.js";
import sisterRoutes from "./listing/sisterRoutes.js";
import { loggerOptions } from "./logging.js";
import reservationRoutes from "./reservations/routes.js";
import scanRoutes from "./scan/routes.js";
import sharingRoutes from "./sharing/routes.js";
import usageRoutes from "./usage/routes.js";
import walletRoutes from "./wallet/routes.js";
import { web } from "./web.js";

const FEATURES = [
  deviceRoutes,
  sharingRoutes,
  reservationRoutes,
  walletRoutes,
  scanRoutes,
  listingRoutes,
  sisterRoutes,
  usageRoutes,
  web,
];

/** The whole backend, not yet listening. Features find `app.config` and `app.db`. */
export async function createApp(config, { logStream } = {}) {
  const app = Fastify({
    logger: loggerOptions(config.logLevel, logStream),
    trustProxy: config.trustProxy,
    bodyLimit: 16 * 1024,
    requestTimeout: 120_000,
    frameworkErrors: sendError,
  });

  const db = await openDatabase(config);
  app.decorate("config", config);
  app.decorate("db", db);
  app.addHook("onClose", () => db.destroy());

  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(new ApiError(404, "not_found"), request, reply));
  app.addHook("onRequest", async (request, reply) => {
    reply.header("cache-control", "no-store");
  });

  // A connection that is busy when shutdown starts would otherwise stay open, and hold the shutdown up.
  app.addHook("onSend", async (request, reply) => {
    if (!app.server.listening) reply.header("connection", "close");
  });

  await app.register(helmet, {
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
    hsts: config.publicUrl?.startsWith("https:") ? { includeSubDomains: false } : false,
  });
  await app.register(websocket, { options: { maxPayload: 4096 } });
  await app.register(cookie);
  await app.register(formbody);
  await app.register(limits);
  await app.register(authentication);

  app.get("/health", async () => {
    await db.raw("select 1");
    return { status: "ok" };
  });
  for (const feature of FEATURES) await app.register(feature);
  return app;
}
