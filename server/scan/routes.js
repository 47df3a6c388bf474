import { z } from "zod";
import { ApiError } from "../errors.js";
import { forgetHourly } from "../housekeeping.js";
import { base64Image, cleanImage } from "../images.js";
import { perDevice } from "../limits.js";
import { readCredits } from "../wallet/ledger.js";
import { awaitAttempt, beginAttempt, completeAttempt, failAttempt, forgetOldAttempts } from "./attempts.js";
import { scanFailure } from "./failures.js";
import { createMenuReader } from "./model.js";

// A hold outlasts the model's time by a quarter, which leaves time to store the result.
const HOLD_FACTOR = 1.25;

export default async function scanRoutes(app) {
  const { config, db } = app;
  const readMenu = config.model && createMenuReader(config.model, app.log);
  forgetHourly(app, () => forgetOldAttempts(db));

  async function requireModel() {
    if (!readMenu) throw scanFailure("scan_unavailable");
  }

  async function runAttempt(circleId, id, image) {
    try {
      const deadline = AbortSignal.timeout(config.scanTimeoutMs);
      const rows = await readMenu(await cleanImage(image), deadline);
      await completeAttempt(db, config, { circleId, id, rows });
      return rows;
    } catch (error) {
      await failAttempt(db, id, error instanceof ApiError ? error.code : "scan_failed");
      throw error;
    }
  }

  app.post(
    "/scan",
    {
      onRequest: [app.requireCircle, requireModel],
      bodyLimit: 8 * 1024 * 1024,
      config: { rateLimit: perDevice(30) },
      schema: { body: z.object({ scanId: z.uuid(), image: base64Image, model: z.string().optional() }) },
    },
    async ({ device: { circleId }, body: { scanId, image, model } }) => {
      // The user agreed to send the image to the model that the app named, and to no other.
      if (model && model !== config.model.id) throw new ApiError(409, "model_changed");
      const heldUntil = Date.now() + Math.ceil(config.scanTimeoutMs * HOLD_FACTOR);
      const { id, isNew } = await beginAttempt(db, config, { circleId, scanId, heldUntil });
      const rows = await (isNew ? runAttempt(circleId, id, image) : awaitAttempt(db, id));
      return { rows, credits: await readCredits(db, config, circleId) };
    },
  );
}
