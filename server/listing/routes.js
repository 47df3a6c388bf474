import { z } from "zod";
import { listOf } from "../../core/lists.js";
import { listingDetails, MAX_LISTING_IMAGES } from "../../core/listing.js";
import { ApiError } from "../errors.js";
import { base64Image, cleanImage } from "../images.js";
import { perDevice } from "../limits.js";
import { readPurchasedDays } from "../wallet/ledger.js";
import { countRegistrants, deleteListing, isListed, listingIdOf, replaceListing } from "./queries.js";

export default async function listingRoutes(app) {
  const { config, db } = app;
  app.addHook("onRequest", app.requireCircle);

  app.get("/listing", async ({ device }) => ({ listed: await isListed(db, listingIdOf(device.circleId)) }));

  app.put(
    "/listing",
    {
      // Devices are free to make, so an address has a ceiling of its own on storing images.
      onRequest: app.limiter({ max: Math.ceil(config.addressRateLimit / 100), timeWindow: "1 hour" }),
      bodyLimit: 8 * 1024 * 1024,
      config: { rateLimit: perDevice(20) },
      schema: { body: listingDetails.extend({ images: listOf(base64Image, MAX_LISTING_IMAGES) }) },
    },
    async ({ device, body: { images, ...details } }, reply) => {
      await replaceListing(db, device.circleId, details, await Promise.all(images.map(cleanImage)));
      return reply.code(204).send();
    },
  );

  app.delete("/listing", async ({ device }, reply) => {
    await deleteListing(db, device.circleId);
    return reply.code(204).send();
  });

  app.get(
    "/registrants",
    { schema: { querystring: z.object({ eventDate: z.iso.date() }) } },
    async ({ device: { circleId }, query: { eventDate } }) => {
      const days = await readPurchasedDays(db, config, circleId);
      if (!days.includes(eventDate)) throw new ApiError(402, "not_purchased");
      return { count: await countRegistrants(db, circleId, eventDate) };
    },
  );
}
