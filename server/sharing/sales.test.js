import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, describe, test } from "node:test";
import { DATABASES, startServer } from "../../test/support/server.js";
import { addHelper, join, leave, openCircle, upload } from "../../test/support/sharing.js";

const inMinutes = (minutes) => new Date(Date.now() + minutes * 60_000).toISOString();

for (const database of DATABASES) {
  describe(`shared sales on ${database}`, () => {
    let server;
    before(async () => (server = await startServer({ database })));
    after(() => server.close());

    async function openBooth() {
      const owner = await openCircle(server);
      const session = await owner.share();
      return { owner, session, helper: await addHelper(server, session) };
    }

    test("a retry, a void and then the first upload again leave 500, 0 and 0", async () => {
      const { owner, helper } = await openBooth();
      const sale = owner.sale();
      const totals = [];
      for (const sent of [sale, sale, { ...sale, voided: true }, sale]) {
        assert.deepEqual(await upload(helper, sent), [null]);
        totals.push((await owner.totals()).total);
      }
      assert.deepEqual(totals, [500, 500, 0, 0]);
    });

    test("copies of a sale that arrive together count once, and a void may come first", async () => {
      const { owner, helper } = await openBooth();
      const [kept, voided] = [owner.sale({ qty: 3, method: "cashless" }), owner.sale()];
      await Promise.all(
        Array.from({ length: 30 }, () => upload(helper, { ...voided, voided: true }, kept, voided, kept)),
      );
      const { version, ...totals } = await owner.totals();
      assert.deepEqual(totals, { count: 1, items: 3, total: 1500, cash: 0 });
    });

    test("a bad sale is refused by itself, and fields outside the protocol are not stored", async () => {
      const { owner, helper } = await openBooth();
      const bad = [{ total: 1 }, { itemCount: 9 }, { lines: [] }, { reservationId: randomUUID() }].map(owner.sale);
      const refusals = await upload(helper, ...bad, owner.sale({ memo: "秘密" }));
      assert.deepEqual(refusals, [...bad.map(() => "invalid_sale"), null]);
      assert.doesNotMatch(JSON.stringify(await server.db("shared_sales")), /秘密/);
    });

    test("an upload or a snapshot past its limits, or with a broken set, is refused whole", async () => {
      const { owner } = await openBooth();
      const junk = Array(500_000).fill(0);
      assert.deepEqual(await upload(owner, owner.sale({ lines: junk })), ["invalid_sale"]);
      assert.deepEqual(await upload(owner), []);
      assert.deepEqual((await owner.post("/sales", { sales: junk })).body.fields, ["/sales"]);
      const brokenSet = { ...owner.items[0], components: [{ itemId: randomUUID(), qty: 1 }] };
      for (const items of [junk, [brokenSet], [null]]) assert.equal((await owner.snapshot({ items })).status, 400);
    });

    test("a sale never changes, and only its seller or the owner voids it", async () => {
      const { owner, session, helper } = await openBooth();
      const other = await addHelper(server, session);
      const sale = owner.sale();
      await upload(helper, sale, owner.sale({ id: sale.id, qty: 9 }));
      assert.deepEqual(await upload(other, sale, { ...sale, voided: true }), [null, "sale_conflict"]);
      assert.equal((await owner.totals()).total, 500);
      await upload(owner, owner.sale({ id: sale.id, qty: 9, voided: true }));
      assert.equal((await owner.totals()).total, 0);
    });

    test("a new session counts the event's earlier sales once", async () => {
      const { owner, session, helper } = await openBooth();
      const sales = [owner.sale(), owner.sale()];
      await upload(owner, sales[0]);
      await upload(helper, sales[1]);
      await leave(owner, session);
      await owner.share();
      await upload(owner, ...sales);
      assert.equal((await owner.totals()).total, 1000);
    });

    test("a helper who left uploads earlier sales and their voids, and nothing later", async () => {
      const { owner, helper } = await openBooth();
      const earlier = owner.sale();
      await leave(helper, helper.session);
      assert.deepEqual(await upload(helper, earlier, owner.sale({ at: inMinutes(5) })), [null, "not_member"]);
      assert.deepEqual(await upload(helper, { ...earlier, voided: true }), [null]);
      assert.equal((await helper.get("/sessions/current")).body.session, null);
    });

    test("a helper who has not heard that the session ended sells on for the day; a removed one does not", async () => {
      const { owner, session, helper } = await openBooth();
      const removed = await addHelper(server, session);
      await owner.delete(`/sessions/members/${removed.session.id}`);
      await leave(owner, session);
      const [today, nextWeek] = [90, 7 * 24 * 60].map((minutes) => owner.sale({ at: inMinutes(minutes) }));
      assert.deepEqual(await upload(helper, today, nextWeek), [null, "not_member"]);
      await removed.post("/sessions/leave", { id: removed.session.id, at: inMinutes(200) });
      const late = owner.sale({ at: inMinutes(90) });
      assert.deepEqual(await upload(removed, late), ["not_member"]);
      await join(removed, (await owner.share()).passphrase);
      assert.deepEqual(await upload(removed, late), [null]);
    });

    test("the cursor pages through every sale, and brings one back when it is voided", async () => {
      const { owner, helper } = await openBooth();
      const sales = Array.from({ length: 250 }, () => owner.sale());
      await Promise.all([0, 50, 100, 150, 200].map((start) => upload(helper, ...sales.slice(start, start + 50))));
      const pulled = [];
      let page = { cursor: 0, more: true };
      while (page.more) pulled.push(...(page = (await owner.get(`/sales?after=${page.cursor}`)).body).sales);
      assert.deepEqual(pulled.map(({ id }) => id).sort(), sales.map(({ id }) => id).sort());
      await upload(helper, { ...sales[0], voided: true });
      const { body } = await owner.get(`/sales?after=${page.cursor}`);
      assert.deepEqual(body.sales, [{ ...sales[0], voided: true, deviceId: helper.deviceId }]);
      assert.deepEqual(body.events, [owner.event]);
    });
  });
}
