import { z } from "zod";
import { ApiError } from "../errors.js";
import { perDevice } from "../limits.js";
import { hashSecret } from "../secrets.js";
import { createAppStore } from "./appStore.js";
import { createGooglePlay } from "./googlePlay.js";
import { enterPurchase, readCredits, readPurchasedDays } from "./ledger.js";
import { PRODUCTS, productsOnSale } from "./products.js";

const purchaseBody = z.object({
  store: z.enum(["local", "app_store", "google_play"]),
  productId: z.enum(PRODUCTS.map(({ id }) => id)),
  receipt: z.string().min(1).max(15_000),
  eventDate: z.iso.date().optional(),
});

export default async function walletRoutes(app) {
  const { config, db } = app;
  const products = productsOnSale(config);

  // Each turns `{ receipt, productId, circleId }` into `{ id, quantity, consume? }`, or throws.
  const verifiers = {
    local: config.localBilling && (async ({ receipt }) => ({ id: hashSecret(receipt), quantity: 1 })),
    app_store: config.appStore && createAppStore(config.appStore),
    google_play: config.googlePlay && createGooglePlay(config.googlePlay, app.log),
  };

  const readWallet = async (circleId) => ({
    credits: await readCredits(db, config, circleId),
    registrantCountDays: await readPurchasedDays(db, config, circleId),
    billing: config.localBilling ? "local" : "store",
    model: config.model?.id ?? null,
    products,
  });

  app.addHook("onRequest", app.requireCircle);

  app.get("/wallet", (request) => readWallet(request.device.circleId));

  app.post("/purchases", { config: { rateLimit: perDevice(30) }, schema: { body: purchaseBody } }, async (request) => {
    const { store, productId, receipt, eventDate } = request.body;
    const { circleId } = request.device;
    const product = products.find(({ id }) => id === productId);
    if (!verifiers[store] || !product) throw new ApiError(403, "purchases_unavailable");
    const isDay = product.kind === "registrantCount";
    if (isDay !== (eventDate !== undefined)) throw new ApiError(400, "invalid_request");

    const { id, quantity, consume } = await verifiers[store]({ receipt, productId, circleId });
    await enterPurchase(db, config, circleId, {
      id: `${store}:${id}`,
      book: store === "local" ? "local" : "real",
      credits: product.credits * quantity,
      eventDate,
    });
    // After the grant, so that a crash in between loses nothing: the app sends the receipt again.
    await consume?.();
    return readWallet(circleId);
  });
}
