import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, beforeEach, describe, it } from "node:test";
import { makeChain, signTransaction, trusting } from "../../test/support/appStore.js";
import { startGooglePlay } from "../../test/support/googlePlay.js";
import { createClient, createStorage, creditsOf, DATABASES, outcome, startServer } from "../../test/support/server.js";

const productId = "scan_credits_5";
const chain = await makeChain();
const stranger = await makeChain();
const root = chain[2];

for (const database of DATABASES) {
  describe(`store receipts on ${database}`, () => {
    let storage, google, server, buyer;
    before(async () => {
      storage = await createStorage(database);
      google = await startGooglePlay(storage.env.DATA_DIR);
      server = await startServer({ storage, env: { MODEL_API_KEY: "key", ...trusting(chain), ...google.env } });
    });
    beforeEach(async () => (buyer = await server.device()));
    after(async () => {
      await server.close();
      await storage.remove();
      await google.close();
    });
    const redeem = async (store, receipt, client = buyer) =>
      outcome(await client.post("/purchases", { store, productId, receipt }));
    const sign = (fields, signers = chain, key = undefined) =>
      signTransaction(signers, { productId, appAccountToken: buyer.circleId, ...fields }, key);

    it("App Store: grants a transaction once, however often it is signed or sent", async () => {
      const fields = { transactionId: "2000000123", quantity: 2, appAccountToken: buyer.circleId.toUpperCase() };
      const outcomes = await Promise.all([1, 2, 3].map(async () => redeem("app_store", await sign(fields))));
      assert.deepEqual([outcomes, await creditsOf(buyer)], [["200", "200", "200"], 10]);
    });

    const FORGED = {
      "another root": () => sign({}, stranger),
      "our root behind another chain": () => sign({}, [stranger[0], stranger[1], root]),
      "another leaf before our chain": () => sign({}, [stranger[0], chain[1], root]),
      "another signing key": () => sign({}, chain, stranger[0].privateKey),
      "two certificates": () => sign({}, chain.slice(1)),
      "a leaf without Apple's mark": async () => sign({}, await makeChain({ root, leaf: { oid: null } })),
      "an intermediate without Apple's mark": async () =>
        sign({}, await makeChain({ root, intermediate: { oid: null } })),
      "an intermediate that is no authority": async () =>
        sign({}, await makeChain({ root, intermediate: { ca: false } })),
      "an expired leaf": async () => sign({}, await makeChain({ root, leaf: { notAfter: new Date("2021-01-01") } })),
      "an edited payload": async () =>
        (await sign({}))
          .split(".")
          .with(1, (await sign({ quantity: 9 })).split(".")[1])
          .join("."),
      "no signature": async () => (await sign({})).replace(/[^.]+$/, ""),
      "no signing date": () => sign({ signedDate: undefined }),
      "another app": () => sign({ bundleId: "other.app" }),
      "another product": () => sign({ productId: "scan_credits_20" }),
      "another circle": () => sign({ appAccountToken: randomUUID() }),
      "no circle": () => sign({ appAccountToken: undefined }),
      "the Sandbox environment": () => sign({ environment: "Sandbox" }),
      "the Xcode environment": () => sign({ environment: "Xcode" }),
      "a refund": () => sign({ revocationDate: Date.now() }),
      "no JWS": () => "receipt",
    };
    for (const [flaw, make] of Object.entries(FORGED)) {
      it(`App Store: grants nothing with ${flaw}`, async () => {
        assert.deepEqual([await redeem("app_store", await make()), await creditsOf(buyer)], ["422 receipt_invalid", 0]);
      });
    }

    it("App Store: trusts only Apple's root by default", async (t) => {
      const usual = await startServer({ storage, env: { MODEL_API_KEY: "key", APP_STORE_BUNDLE_ID: "test.booth" } });
      t.after(usual.close);
      assert.equal(
        await redeem("app_store", await sign({}), createClient(usual.url, buyer.token)),
        "422 receipt_invalid",
      );
    });

    // The token endpoint comes first, while the server holds no access token yet.
    for (const [step, status] of [
      ["token", 400],
      ["lookUp", 429],
      ["lookUp", 503],
      ["lookUp", 401],
      ["consume", 500],
    ]) {
      it(`Google Play: a ${status} at ${step} means later, and the retry grants once and consumes`, async () => {
        const token = google.sell(productId, buyer.circleId);
        google.outages.set(step, status);
        assert.equal(await redeem("google_play", token), "503 purchase_later");
        assert.deepEqual([await redeem("google_play", token), await redeem("google_play", token)], ["200", "200"]);
        assert.deepEqual([await creditsOf(buyer), google.isConsumed(token)], [5, true]);
        assert.ok(!server.logs.join("").includes(token));
      });
    }

    it("Google Play: grants and consumes nothing for a purchase that is not this circle's paid one", async () => {
      const state = (purchaseState) =>
        google.sell(productId, buyer.circleId, { purchaseStateContext: { purchaseState } });
      const sold = [
        state("CANCELLED"),
        google.sell("scan_credits_20", buyer.circleId),
        google.sell(productId, randomUUID()),
        google.sell(productId, buyer.circleId, { testPurchaseContext: { fopType: "TEST" } }),
      ];
      for (const token of [...sold, "unknown", "..", "a/b?c"]) {
        assert.equal(await redeem("google_play", token), "422 receipt_invalid");
      }
      assert.equal(await redeem("google_play", state("PENDING")), "503 purchase_later");
      assert.deepEqual([await creditsOf(buyer), sold.some(google.isConsumed)], [0, false]);
    });
  });
}
