import { z } from "zod";
import { listOf } from "../../core/lists.js";
import { id, instant } from "../../core/schemas.js";
import { isSound, joinForm, sharedEvent, SHARING_LIMITS, snapshot, uploadedSale } from "../../core/sharing.js";
import { ApiError } from "../errors.js";
import { perDevice } from "../limits.js";
import { batched } from "./batched.js";
import { openBus } from "./bus.js";
import { BATCH_SALES, listChanges, storeSales } from "./sales.js";
import { createSession, joinSession, leaveSession, removeMember } from "./sessions.js";
import { applySnapshot } from "./snapshots.js";
import { createSockets } from "./sockets.js";
import { viewSession } from "./view.js";

const MEGABYTE = 1024 * 1024;
const FAILED_JOINS = 10;

// Each sale is checked by itself, so that a bad one holds up no other.
const upload = z.object({ sales: listOf(z.looseObject({ id }), SHARING_LIMITS.uploadSales) });
const changes = z.object({ after: z.coerce.number().int().min(0).default(0) });

function soundSale(candidate) {
  const { data } = uploadedSale.safeParse(candidate);
  return data && isSound(data) ? data : null;
}

export default async function sharingRoutes(app) {
  const { db } = app;
  const sockets = createSockets(app);
  const bus = await openBus({ ...sockets, databaseUrl: app.config.databaseUrl, log: app.log });
  app.addHook("onClose", async () => bus.close());

  const anyDevice = (schema, options) => ({ onRequest: app.requireDevice, schema, ...options });
  const owner = (schema, options) => ({ onRequest: app.requireCircle, schema, ...options });
  const current = async ({ device }) => ({ session: await viewSession(db, device) });

  app.post("/sessions", owner({ body: z.object({ id, event: sharedEvent }) }), async (request) => {
    await db.transaction((trx) => createSession(trx, request.device, request.body));
    return current(request);
  });

  const failedJoins = app.createRateLimit(perDevice(FAILED_JOINS, "10 minutes"));
  app.post("/sessions/join", anyDevice({ body: joinForm.extend({ id, circleId: id }) }), async (request) => {
    if ((await failedJoins(request, { increment: false })).remaining === 0) throw new ApiError(429, "rate_limited");
    if (await db.transaction((trx) => joinSession(trx, bus, request.device, request.body))) return current(request);
    await failedJoins(request);
    throw new ApiError(404, "session_not_found");
  });

  app.post("/sessions/leave", anyDevice({ body: z.object({ id, at: instant }) }), async (request) => {
    await db.transaction((trx) => leaveSession(trx, bus, request.device, request.body));
    return {};
  });

  app.delete("/sessions/members/:id", owner({ params: z.object({ id }) }), async (request) => {
    await db.transaction((trx) => removeMember(trx, bus, request.device.circleId, request.params.id));
    return current(request);
  });

  app.get("/sessions/current", anyDevice(), current);

  app.get("/sessions/socket", { websocket: true }, sockets.accept);

  const store = batched((requests) => storeSales(db, bus, requests), {
    limit: BATCH_SALES,
    weigh: ({ sales }) => sales.length,
  });
  app.post("/sales", anyDevice({ body: upload }, { bodyLimit: 2 * MEGABYTE }), async ({ device, body }) => {
    const sales = body.sales.map(soundSale);
    const refusals = await store({ device, sales: sales.filter(Boolean) });
    const refusalOf = (sale) => (sale ? refusals.shift() : "invalid_sale");
    return { results: sales.map((sale, index) => ({ id: body.sales[index].id, refused: refusalOf(sale) })) };
  });

  app.get("/sales", owner({ querystring: changes }), ({ device, query }) =>
    listChanges(db, device.circleId, query.after),
  );

  app.put("/snapshot", owner({ body: snapshot }, { bodyLimit: 8 * MEGABYTE }), ({ device, body }) =>
    db.transaction((trx) => applySnapshot(trx, bus, device.circleId, body)),
  );
}
