import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, describe, it } from "node:test";
import { createClient, DATABASES, startServer } from "../../test/support/server.js";
import { findDevice } from "./queries.js";

for (const database of DATABASES) {
  describe(`device identity on ${database}`, () => {
    let server;
    before(async () => (server = await startServer({ database })));
    after(() => server.close());
    const circleOf = async ({ token }) => (await findDevice(server.db, token)).circleId;
    const proof = ({ circleId, recoveryKey }) => ({ circleId, recoveryKey });

    it("binds a circle to the first token that names it", async () => {
      const circleId = randomUUID();
      const devices = await Promise.all(Array.from({ length: 8 }, () => server.device({ circleId })));
      const holders = devices.filter((device) => device.holdsCircle);
      assert.equal(holders.length, 1);
      assert.equal((await server.device(holders[0])).holdsCircle, true);
    });

    it("keeps only hashes of the token and the recovery key", async () => {
      const { token, recoveryKey } = await server.device();
      const kept = JSON.stringify([await server.db("devices"), await server.db("circles"), server.logs]);
      assert.ok(!kept.includes(token) && !kept.includes(recoveryKey));
    });

    it("refuses another token for a known device id, and a short token", async () => {
      const { deviceId } = await server.device();
      await assert.rejects(server.device({ deviceId }), /unauthorized/);
      await assert.rejects(server.device({ token: "short" }), /unauthorized/);
    });

    it("answers 401 to a missing or wrong token", async () => {
      const body = proof(await server.device());
      for (const client of [server.client, createClient(server.url, "x".repeat(64))]) {
        const response = await client.post("/circles/recover", body);
        assert.deepEqual([response.status, response.body], [401, { code: "unauthorized" }]);
      }
    });

    it("moves a circle to the device with the recovery key, and away from the old one", async () => {
      const old = await server.device();
      const fresh = await server.device(proof(old));
      assert.equal(await circleOf(fresh), null);

      const wrong = await fresh.post("/circles/recover", { ...proof(old), recoveryKey: "w".repeat(64) });
      assert.deepEqual([wrong.status, wrong.body.code], [403, "recovery_refused"]);
      assert.equal(await circleOf(old), old.circleId);

      assert.equal((await fresh.post("/circles/recover", proof(old))).status, 200);
      assert.deepEqual([await circleOf(fresh), await circleOf(old)], [old.circleId, null]);
      assert.equal((await server.device(old)).holdsCircle, false);
    });

    it("lets a device go back to a circle that it still holds", async () => {
      const first = await server.device();
      const second = await server.device({ deviceId: first.deviceId, token: first.token });
      assert.equal(await circleOf(first), second.circleId);
      await server.device(first);
      assert.equal(await circleOf(first), first.circleId);
    });
  });
}
