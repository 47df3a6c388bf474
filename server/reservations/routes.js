import { z } from "zod";
import { id, instant } from "../../core/schemas.js";
import { sharedEvent } from "../../core/sharing.js";
import attendeeRoutes from "./attendee/routes.js";
import { findEventPage, listPages, savePage } from "./pages.js";
import { listChanged } from "./queries.js";

const settings = z.object({
  version: z.int().min(1),
  event: sharedEvent,
  published: z.boolean(),
  cutoffAt: instant.nullable(),
});
const changes = z.object({ eventId: id, after: z.coerce.number().int().min(0).default(0) });

export default async function reservationRoutes(app) {
  const { db, requireCircle: onRequest } = app;

  app.post("/reservations/settings", { onRequest, schema: { body: settings } }, ({ device, body }) =>
    db.transaction((trx) => savePage(trx, device.circleId, body)),
  );

  app.get("/reservations/settings", { onRequest }, async ({ device }) => ({
    pages: await listPages(db, device.circleId),
  }));

  app.get("/reservations", { onRequest, schema: { querystring: changes } }, async ({ device, query }) => {
    // The cursor is read first: a change that lands in between is then sent twice instead of never.
    const page = await findEventPage(db, device.circleId, query.eventId);
    return { reservations: page ? await listChanged(db, page, query.after) : [], cursor: page?.lastChange ?? 0 };
  });

  await app.register(attendeeRoutes);
}
