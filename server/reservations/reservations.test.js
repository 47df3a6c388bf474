import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, describe, test } from "node:test";
import { DATABASES, startServer } from "../../test/support/server.js";
import { addHelper, makeItem, newFormKey, openCircle, reserve, upload } from "../../test/support/sharing.js";

for (const database of DATABASES) {
  describe(`reservations on ${database}`, () => {
    let server;
    before(async () => (server = await startServer({ database })));
    after(() => server.close());

    async function publish(options) {
      const owner = await openCircle(server, options);
      const url = server.url + (await owner.publish());
      return { owner, url, take: (qty, form) => reserve(url, { [owner.items[0].id]: qty }, form) };
    }

    test("2,000 attendees racing for 100 copies get exactly 100, numbered 1 to 100", async () => {
      const { owner, take } = await publish({ items: [makeItem({ stock: 100 })] });
      // 200 connections at a time stays under the usual limit on open files.
      const tenInTurn = async () => {
        const replies = [];
        while (replies.length < 10) replies.push(await take(1));
        return replies;
      };
      const replies = (await Promise.all(Array.from({ length: 200 }, tenInTurn))).flat();
      const numbers = replies.flatMap(({ number }) => number ?? []).sort((a, b) => a - b);
      assert.deepEqual(
        numbers,
        Array.from({ length: 100 }, (_, index) => index + 1),
      );
      assert.equal(replies.filter(({ status }) => status === 409).length, 1900);
      assert.equal((await owner.reservations()).length, 100);
    });

    test("a refusal uses no number, and a repeated form gets its first one, even after the cutoff", async () => {
      const { owner, take } = await publish();
      const formKey = newFormKey();
      const twice = await Promise.all([take(6, { formKey }), take(6, { formKey })]);
      assert.deepEqual(
        twice.map(({ number }) => number),
        [1, 1],
      );
      assert.equal((await take(5)).status, 409);
      assert.equal((await take(3)).number, 2);

      await owner.publish({ cutoffAt: new Date().toISOString() });
      const late = await take(1);
      assert.deepEqual([late.status, late.number], [409, null]);
      assert.match(late.html, /Reception is closed/);
      assert.equal((await take(6, { formKey })).number, 1);
    });

    test("a set counts against its components, also beside them in one form and after it is deleted", async () => {
      const book = makeItem({ stock: 5 });
      const set = makeItem({ stock: 0, components: [{ itemId: book.id, qty: 2 }] });
      const { owner, url, take } = await publish({ items: [book, set] });
      assert.equal((await reserve(url, { [set.id]: 2, [book.id]: 2 })).status, 409);
      assert.equal((await reserve(url, { [set.id]: 2 })).number, 1);
      await owner.snapshot({ items: [book] });
      assert.equal((await take(2)).status, 409);
      assert.equal((await take(1)).number, 2);
    });

    test("copies are held across the circle's events, and numbers run by event", async () => {
      const { owner, take } = await publish();
      const otherUrl = server.url + (await owner.publish({ event: { ...owner.event, id: randomUUID() } }));
      await take(8);
      assert.equal((await reserve(otherUrl, { [owner.items[0].id]: 3 })).status, 409);
      assert.equal((await reserve(otherUrl, { [owner.items[0].id]: 2 })).number, 1);
    });

    test("a helper's sale counts once, before and after the owner's snapshot includes it", async () => {
      const { owner, take } = await publish();
      await upload(await addHelper(server, await owner.share()), owner.sale({ qty: 7 }));
      assert.equal((await take(4)).status, 409);
      const { cursor } = (await owner.get("/sales")).body;
      await owner.snapshot({ cursor, items: [{ ...owner.items[0], stock: 3 }] });
      assert.equal((await take(3)).number, 1);
    });

    test("a pickup, its void and a cancellation move the held copies; an older snapshot or setting is ignored", async () => {
      const { owner, take } = await publish();
      await take(4);
      const [{ id }] = await owner.reservations();
      const report = (status, stock, version) =>
        owner.snapshot({ version, items: [{ ...owner.items[0], stock }], reservations: [{ id, status }] });
      await report("picked", 6, 10);
      assert.equal((await take(7)).status, 409);
      await report("open", 10, 12);
      assert.deepEqual((await report("picked", 99, 11)).body, { applied: false, version: 12 });
      assert.equal((await take(7)).status, 409);
      await report("cancelled", 10, 13);
      assert.equal((await take(9)).number, 2);

      await owner.publish({ version: 20, published: false });
      await owner.publish({ version: 19 });
      assert.equal((await take(1)).status, 409);
    });

    test("one browser makes five reservations, and its menu links to them", async () => {
      const { url, take } = await publish();
      const headers = { cookie: (await fetch(url)).headers.get("set-cookie").split(";")[0] };
      const replies = [];
      for (let n = 0; n < 6; n++) replies.push(await take(1, { headers }));
      assert.deepEqual(
        replies.map(({ number }) => number),
        [1, 2, 3, 4, 5, null],
      );
      assert.ok(replies[5].html.includes(new URL(replies[0].url).pathname));
      assert.ok(!(await (await fetch(url)).text()).includes(new URL(replies[0].url).pathname));
    });

    test("a bad form is shown again with its cause, and reserves nothing", async () => {
      const { owner, url, take } = await publish();
      for (const qty of [11, -1, 1.5, "five"]) assert.match((await take(qty)).html, /Enter whole numbers/);
      assert.match((await take(0)).html, /at least one item/);
      for (const nickname of [" ", "あ".repeat(21), "a\0b"]) {
        const { status, html } = await take(3, { nickname });
        assert.equal(status, 400);
        assert.match(html, /Enter a nickname[^]*value="3"/);
      }
      assert.equal((await reserve(url, { [randomUUID()]: 1 })).status, 409);
      assert.equal((await take(1, { formKey: "x" })).status, 400);
      for (const path of [`/r/${newFormKey()}`, "/r/%00"]) assert.equal((await server.client.get(path)).status, 404);
      assert.deepEqual(await owner.reservations(), []);
      assert.equal((await take("２", { nickname: "🌸".repeat(20) })).number, 1);
    });

    test("markup stays text, the page is not indexed, and nobody sees another's nickname", async () => {
      const markup = '"><b>{{qty}}</b>';
      const options = { items: [makeItem({ name: markup })], circle: { name: markup }, event: { name: markup } };
      const { owner, url, take } = await publish(options);
      for (const { html } of [await take(1, { nickname: markup }), await take(99, { nickname: markup })]) {
        assert.doesNotMatch(html, /<b>|<script/);
        assert.ok(html.includes("&quot;&gt;&lt;b&gt;{{qty}}"));
      }
      assert.equal((await owner.reservations())[0].nickname, markup);
      await take(1, { nickname: "内緒" });
      const menu = await fetch(url);
      assert.match(menu.headers.get("x-robots-tag"), /noindex/);
      assert.doesNotMatch(await menu.text(), /内緒/);
    });

    test("prices include tax, and the total is the register's at today's price", async () => {
      const { owner, url, take } = await publish({
        items: [makeItem({ price: 105 })],
        circle: { taxMode: "excluded" },
      });
      assert.match(await (await fetch(url)).text(), /¥115/);
      const receipt = await take(3);
      assert.match(receipt.html, /¥346/);
      await owner.snapshot({ items: [{ ...owner.items[0], price: 200 }] });
      await owner.publish({ published: false });
      assert.match(await (await fetch(receipt.url)).text(), /¥660/);
      assert.doesNotMatch(await (await fetch(url)).text(), /新刊/);
    });

    test("the page speaks the browser's language or the chosen one, with every text translated", async () => {
      const { url } = await publish();
      const read = async (query, accepted) =>
        (await fetch(url + query, { headers: { "accept-language": accepted } })).text();
      assert.match(await read("", "de, fr-CA;q=0.8, en;q=0.5"), /<html lang="fr"/);
      assert.match(await read("", "de"), /<html lang="ja"/);
      const keysOf = (texts) => Object.entries(texts).map(([key, value]) => (value.trim ? key : keysOf(value)));
      for (const lang of ["ja", "en", "zh", "ko", "fr"]) {
        const [texts, english] = await Promise.all([lang, "en"].map((code) => import(`../../locales/${code}/page.js`)));
        assert.deepEqual(keysOf(texts.default), keysOf(english.default));
        assert.ok((await read(`?lang=${lang}`, "en")).includes(`<button>${texts.default.page.submit}<`));
      }
    });
  });
}
