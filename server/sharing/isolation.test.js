import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, describe, test } from "node:test";
import { DATABASES, startServer } from "../../test/support/server.js";
import { addHelper, leave, openCircle, openSocket, reserve, upload } from "../../test/support/sharing.js";

for (const database of DATABASES) {
  describe(`one circle's data on ${database}`, () => {
    let server;
    before(async () => (server = await startServer({ database })));
    after(() => server.close());

    async function busyBooth() {
      const owner = await openCircle(server);
      const session = await owner.share();
      const helper = await addHelper(server, session);
      const sale = owner.sale();
      await upload(owner, sale);
      const path = await owner.publish();
      await reserve(server.url + path, { [owner.items[0].id]: 2 }, { nickname: "内緒" });
      const [reservation] = await owner.reservations();
      const reads = [
        "/sessions/current",
        "/sales",
        "/reservations/settings",
        `/reservations?eventId=${owner.event.id}`,
      ];
      async function everything() {
        const replies = await Promise.all([...reads.map((read) => owner.get(read)), helper.get(reads[0])]);
        return replies.map(({ body }) => body);
      }

      /** Calls every route with this booth's ids. */
      const callEveryRoute = (device) => [
        ...reads.map((read) => () => device.get(read)),
        () => device.post("/sales", { sales: [{ ...sale, voided: true }] }),
        () => device.post("/sales", { sales: [owner.sale({ at: "2099-01-01T00:00:00.000Z" })] }),
        () => leave(device, session),
        () => leave(device, helper.session),
        () => device.delete(`/sessions/members/${helper.session.id}`),
        () =>
          device.post("/reservations/settings", { version: 99, event: owner.event, published: false, cutoffAt: null }),
        () =>
          device.put("/snapshot", {
            version: 99,
            cursor: 0,
            circle: { name: "別", taxMode: "excluded", taxRate: 0, invoiceNumber: null },
            events: [{ ...owner.event, name: "別" }],
            items: [{ ...owner.items[0], stock: 0 }],
            reservations: [{ id: reservation.id, status: "cancelled" }],
          }),
        () => device.post("/sessions", { id: session.id, event: owner.event }),
      ];
      const secrets = [session.passphrase, path.slice(3), "内緒", owner.deviceId];
      return { owner, session, sale, everything, callEveryRoute, secrets };
    }

    const OUTSIDERS = {
      "no token": () => server.client,
      "another circle": () => server.device(),
      "a phone with a copy of the circle's id": ({ owner }) => server.device({ circleId: owner.circleId }),
      async "a past helper"({ session }) {
        const helper = await addHelper(server, session);
        await leave(helper, helper.session);
        return helper;
      },
    };

    for (const [who, arrive] of Object.entries(OUTSIDERS)) {
      test(`cannot be read or changed by ${who}`, async () => {
        const booth = await busyBooth();
        const device = await arrive(booth);
        const untouched = await booth.everything();
        for (const call of booth.callEveryRoute(device)) {
          const { status, body } = await call();
          assert.ok(status < 500);
          for (const secret of [...booth.secrets, "新刊"]) assert.ok(!JSON.stringify(body).includes(secret), secret);
        }
        assert.deepEqual(await booth.everything(), untouched);
      });
    }

    test("a present helper reads no sale, nickname or passphrase, and changes nothing but its own sales", async () => {
      const booth = await busyBooth();
      const helper = await addHelper(server, booth.session);
      const untouched = await booth.everything();
      const addsOwnSale = 5;
      for (const call of booth.callEveryRoute(helper).toSpliced(addsOwnSale, 1)) {
        const text = JSON.stringify((await call()).body);
        for (const secret of booth.secrets) assert.ok(!text.includes(secret), secret);
      }
      assert.deepEqual(await booth.everything(), untouched);
      assert.deepEqual(await upload(helper, booth.owner.sale({ eventId: randomUUID() })), ["not_member"]);
    });

    test("two circles may use the same event, session, item and sale ids", async () => {
      const { owner, session, sale, everything } = await busyBooth();
      const untouched = await everything();
      const twin = await openCircle(server, { event: owner.event, items: owner.items });
      await twin.post("/sessions", { id: session.id, event: owner.event });
      assert.deepEqual(await upload(twin, twin.sale({ id: sale.id, qty: 4 })), [null]);
      assert.equal((await twin.totals()).total, 2000);
      assert.deepEqual(await everything(), untouched);
    });

    test("the old phone hears nothing once the recovery key has moved the circle", async () => {
      const { owner } = await busyBooth();
      const old = await openSocket(server.url, owner.token);
      const phone = await server.device({ circleId: owner.circleId });
      await phone.post("/circles/recover", { circleId: owner.circleId, recoveryKey: owner.recoveryKey });
      assert.deepEqual(await upload(phone, owner.sale()), [null]);
      assert.equal(await old.closed, 4403);
      assert.deepEqual(old.heard, [{ type: "ready" }]);
      assert.deepEqual(await upload(owner, owner.sale()), ["not_member"]);
    });
  });
}
