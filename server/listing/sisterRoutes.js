import { z } from "zod";
import { ApiError } from "../errors.js";
import { bearerToken, hashSecret } from "../secrets.js";
import { findImage, isListed, register, searchListings, unregister } from "./queries.js";

const listingId = z.string().regex(/^[0-9a-f]{32}$/);
const search = z.object({
  q: z.string().max(100).default(""),
  eventDate: z.iso.date().optional(),
  after: listingId.default(""),
});
const interest = z.object({ listingId, eventDate: z.iso.date(), buyerId: z.string().min(1).max(100) });

const REGISTRATION = "/sister/circles/:listingId/registrations/:eventDate/:buyerId";

/** For the sister app's own backend, which holds the service key. */
export default async function sisterRoutes(app) {
  const { config, db } = app;
  const keyHash = config.sisterKey && hashSecret(config.sisterKey);

  // Comparing hashes keeps the comparison's timing from telling anything about the key.
  app.addHook("onRequest", async (request) => {
    if (hashSecret(bearerToken(request) ?? "") !== keyHash) throw new ApiError(401, "unauthorized");
  });

  app.get("/sister/circles", { schema: { querystring: search } }, (request) => searchListings(db, request.query));

  app.get("/sister/images/:id", { schema: { params: z.object({ id: z.uuid() }) } }, async ({ params }, reply) => {
    const jpeg = await findImage(db, params.id);
    if (!jpeg) throw new ApiError(404, "not_found");
    return reply.type("image/jpeg").send(jpeg);
  });

  app.put(REGISTRATION, { schema: { params: interest } }, async ({ params }, reply) => {
    if (!(await isListed(db, params.listingId))) throw new ApiError(404, "not_found");
    await register(db, params);
    return reply.code(204).send();
  });

  app.delete(REGISTRATION, { schema: { params: interest } }, async ({ params }, reply) => {
    await unregister(db, params);
    return reply.code(204).send();
  });
}
