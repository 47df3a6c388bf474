import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, describe, it } from "node:test";
import { startModel } from "../../test/support/model.js";
import { makePhoto } from "../../test/support/photos.js";
import { buyLocally, createClient, creditsOf, DATABASES, outcome, startServer } from "../../test/support/server.js";
import { grantCredits } from "./ledger.js";

const PUBLIC_URL = "https://booth.example";
const DAY = { eventDate: "2027-08-14" };

for (const database of DATABASES) {
  describe(`the wallet on ${database}`, () => {
    let server;
    before(async () => (server = await startServer({ database })));
    after(() => server.close());

    /** The same device and database, on a server with other settings. */
    async function under(t, env, device) {
      const other = await startServer({ storage: server.storage, env });
      t.after(other.close);
      return createClient(other.url, device.token);
    }

    it("grants a receipt once, to one circle", async () => {
      const [buyer, other] = [await server.device(), await server.device()];
      const receipt = randomUUID();
      const replies = await Promise.all([1, 2, 3, 4].map(() => buyLocally(buyer, "scan_credits_5", { receipt })));
      assert.deepEqual(
        replies.map(({ body }) => body.credits),
        [5, 5, 5, 5],
      );
      assert.equal(outcome(await buyLocally(other, "scan_credits_5", { receipt })), "422 receipt_invalid");
      assert.equal(await creditsOf(other), 0);
    });

    it("sells a day once, and leaves the second receipt good for another day", async () => {
      const buyer = await server.device();
      const buyDay = (fields) => buyLocally(buyer, "registrant_count_day", fields);
      const receipt = randomUUID();
      assert.equal(outcome(await buyDay()), "400 invalid_request");
      await buyDay(DAY);
      assert.equal(outcome(await buyDay({ ...DAY, receipt })), "409 already_purchased");
      await buyDay({ eventDate: "2027-08-15", receipt });
      const { body } = await buyDay({ eventDate: "2027-08-16", receipt });
      assert.deepEqual(body.registrantCountDays, ["2027-08-14", "2027-08-15"]);
    });

    for (const env of [{ MODEL_API_KEY: "key" }, { PUBLIC_URL }]) {
      it(`refuses local receipts, and what they granted, once ${Object.keys(env)} is set`, async (t) => {
        const buyer = await server.device();
        await buyLocally(buyer, "scan_credits_50");
        await buyLocally(buyer, "registrant_count_day", DAY);
        await grantCredits(server.db, buyer.circleId, 2);
        const deployed = await under(t, env, buyer);
        assert.equal(outcome(await buyLocally(deployed, "scan_credits_5")), "403 purchases_unavailable");
        const { credits, registrantCountDays, billing } = (await deployed.get("/wallet")).body;
        assert.deepEqual([credits, registrantCountDays, billing], [2, [], "store"]);
        assert.equal(outcome(await deployed.get(`/registrants?eventDate=${DAY.eventDate}`)), "402 not_purchased");
      });
    }

    it("spends free credits before real ones", async (t) => {
      const model = await startModel();
      t.after(model.close);
      const buyer = await server.device();
      await grantCredits(server.db, buyer.circleId, 2);
      const trial = await under(t, { ...model.env, TEST_ALLOW_LOCAL_BILLING: "true" }, buyer);
      await buyLocally(trial, "scan_credits_5");
      const image = (await makePhoto()).toString("base64");
      await Promise.all([1, 2, 3, 4, 5, 6].map(() => trial.post("/scan", { scanId: randomUUID(), image })));
      assert.equal(await creditsOf(await under(t, model.env, buyer)), 1);
    });

    it("does not sell what a deployed server cannot deliver", async (t) => {
      const buyer = await server.device();
      const deployed = await under(t, { PUBLIC_URL, MODEL_API_KEY: "key", TEST_ALLOW_LOCAL_BILLING: "true" }, buyer);
      assert.ok((await deployed.get("/wallet")).body.products.every(({ kind }) => kind === "credits"));
      assert.equal(outcome(await buyLocally(deployed, "registrant_count_day", DAY)), "403 purchases_unavailable");
    });

    it("follows the circle to a new device", async () => {
      const old = await server.device();
      await buyLocally(old, "scan_credits_5");
      const proof = { circleId: old.circleId, recoveryKey: old.recoveryKey };
      const fresh = await server.device(proof);
      assert.equal(outcome(await fresh.get("/wallet")), "403 circle_elsewhere");
      await fresh.post("/circles/recover", proof);
      assert.deepEqual([await creditsOf(fresh), outcome(await old.get("/wallet"))], [5, "403 circle_elsewhere"]);
    });
  });
}
