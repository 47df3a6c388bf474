import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, describe, test } from "node:test";
import { DATABASES, startServer } from "../../test/support/server.js";
import { addHelper, eventually, join, leave, openCircle, openSocket, upload } from "../../test/support/sharing.js";

const refusal = ({ status, body }) => [status, body.code];

for (const database of DATABASES) {
  describe(`sessions on ${database}`, () => {
    let server;
    before(async () => (server = await startServer({ database })));
    after(() => server.close());

    test("joining forgives case, width, hyphens and look-alike letters, and gives the owner's booth", async () => {
      const owner = await openCircle(server);
      assert.match((await owner.share()).passphrase, /^[0-9A-HJKMNP-TV-Z]{10}$/);
      await server.db("share_sessions").where({ circle_id: owner.circleId }).update({ passphrase: "AB01CDEF23" });
      const { session } = (await join(await server.device(), " ａｂoｌc ー def-23")).body;
      assert.deepEqual([session.role, session.passphrase, session.event.id], ["member", null, owner.event.id]);
      assert.deepEqual(session.catalog.items, owner.items);
    });

    test("a wrong passphrase gives 404, and the eleventh try is throttled", async () => {
      const { passphrase } = await (await openCircle(server)).share();
      const device = await server.device();
      for (let n = 0; n < 10; n++) assert.deepEqual(refusal(await join(device, "WRONG")), [404, "session_not_found"]);
      assert.deepEqual(refusal(await join(device, passphrase)), [429, "rate_limited"]);
    });

    test("late repeats of create, join and leave change nothing", async () => {
      const owner = await openCircle(server);
      const session = await owner.share();
      assert.deepEqual(await owner.share(), session);
      const helper = await addHelper(server, session);
      await leave(helper, helper.session);
      assert.equal((await join(helper, session.passphrase, { id: helper.session.id })).body.session, null);
      const again = (await join(helper, session.passphrase)).body.session;
      await leave(helper, helper.session);
      assert.equal((await helper.get("/sessions/current")).body.session.id, again.id);
      await leave(owner, session);
      assert.equal((await owner.post("/sessions", { id: session.id, event: owner.event })).body.session, null);
      assert.equal((await join(helper, session.passphrase)).status, 404);
    });

    test("a device is in one session, never its own circle's, and a session holds twenty helpers", async () => {
      const [owner, rival] = [await openCircle(server), await openCircle(server)];
      const session = await owner.share();
      await rival.share();
      const copy = await server.device({ circleId: owner.circleId });
      assert.deepEqual(refusal(await join(copy, session.passphrase)), [409, "own_session"]);
      assert.deepEqual(refusal(await join(rival, session.passphrase)), [409, "already_sharing"]);
      const joins = await Promise.all(
        Array.from({ length: 22 }, async () => join(await server.device(), session.passphrase)),
      );
      assert.equal(joins.filter(({ body }) => body.code === "session_full").length, 2);
    });

    test("the socket pushes joins, totals and leaves, and closes on a removed helper", async () => {
      const owner = await openCircle(server);
      const session = await owner.share();
      const ownerSocket = await openSocket(server.url, owner.token);
      const helper = await addHelper(server, session);
      const helperSocket = await openSocket(server.url, helper.token);
      await upload(helper, owner.sale());
      await eventually(() => assert.equal(helperSocket.heard.at(-1).totals.total, 500));

      const { body } = await owner.delete(`/sessions/members/${helper.session.id}`);
      assert.equal(await helperSocket.closed, 4403);
      assert.notEqual(body.session.passphrase, session.passphrase);
      assert.equal((await join(helper, session.passphrase)).status, 404);
      const types = ["ready", "member_joined", "totals", "member_left"];
      await eventually(() =>
        assert.deepEqual(
          ownerSocket.heard.map(({ type }) => type),
          types,
        ),
      );
      await leave(owner, session);
      assert.equal(await ownerSocket.closed, 4403);
    });

    test("the socket says nothing to an unknown token or to a device with no session", async () => {
      for (const token of [randomUUID(), (await server.device()).token, 7]) {
        const { heard, closed } = await openSocket(server.url, token);
        await closed;
        assert.deepEqual(heard, []);
      }
    });
  });
}
