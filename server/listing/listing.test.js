import assert from "node:assert/strict";
import { afterEach, beforeEach, describe, it } from "node:test";
import sharp from "sharp";
import { makePhoto } from "../../test/support/photos.js";
import { buyLocally, createClient, DATABASES, outcome, startServer } from "../../test/support/server.js";
import { SISTER_APP_KEY, sisterApp } from "../../test/support/sister.js";

const DAY = "2027-08-14";
const DETAILS = {
  name: "ホシゾラ書房",
  eventName: "Comiket",
  eventDate: DAY,
  space: "東A-12b",
  description: "100%創作",
};
const photo = (await makePhoto()).toString("base64");
const publish = (device, fields) => device.put("/listing", { ...DETAILS, images: [], ...fields });

for (const database of DATABASES) {
  describe(`listing on ${database}`, () => {
    let server, sister, owner;
    beforeEach(async () => {
      server = await startServer({ database, env: { SISTER_APP_KEY } });
      sister = sisterApp(server.url);
      owner = await server.device();
    });
    afterEach(() => server.close());

    it("publishes details and images without their location, and deletes them when turned off", async () => {
      await publish(owner, { images: [photo, photo] });
      await publish(owner, { images: [photo] });
      const [{ id, images, ...details }] = (await sister.search({})).circles;
      assert.deepEqual([details, images.length], [DETAILS, 1]);
      assert.ok(!owner.circleId.replaceAll("-", "").includes(id));
      const { width, height, exif } = await sharp(await sister.image(images[0])).metadata();
      assert.deepEqual([width, height, exif], [80, 120, undefined]);

      await (await server.device()).delete("/listing");
      assert.equal((await sister.search({})).circles.length, 1);
      await owner.delete("/listing");
      assert.deepEqual([await server.db("listings"), await server.db("listing_images")], [[], []]);
      assert.equal(outcome(await sister.get(images[0])), "404 not_found");
    });

    it("keeps the old listing when a new one is refused", async () => {
      await publish(owner);
      assert.equal(
        outcome(await publish(owner, { space: "new", images: [photo.slice(0, 99)] })),
        "422 image_unreadable",
      );
      assert.equal(outcome(await publish(owner, { images: Array(5).fill(photo) })), "400 invalid_request");
      assert.deepEqual((await publish(owner, { images: Array(100_000).fill(0) })).body.fields, ["/images"]);
      assert.equal((await sister.search({})).circles[0].space, DETAILS.space);
    });

    it("searches every word, whatever its case, width or kana, and reads wildcards as text", async () => {
      await publish(owner);
      const hits = async (query) => (await sister.search(query)).circles.length;
      for (const q of ["ほしぞら", "ﾎｼｿﾞﾗ　ＣＯＭＩＫＥＴ", "a-12", "100%", "\0"])
        assert.equal(await hits({ q }), 1, q);
      for (const q of ["ホシゾラ 月", "ホ%ラ", "_", "!", "'"]) assert.equal(await hits({ q }), 0, q);
      assert.deepEqual([await hits({ eventDate: DAY }), await hits({ eventDate: "2027-08-15" })], [1, 0]);
    });

    it("pages through the results", async () => {
      await Promise.all(Array.from({ length: 55 }, async () => publish(await server.device())));
      const first = await sister.search({});
      const second = await sister.search({ after: first.next });
      assert.deepEqual(
        [new Set([...first.circles, ...second.circles].map(({ id }) => id)).size, second.next],
        [55, null],
      );
    });

    it("counts each buyer once per date, and tells only for a purchased date", async () => {
      await publish(owner);
      const [{ id }] = (await sister.search({})).circles;
      for (const buyer of ["a", "b", "b", "c"]) await sister.register(id, DAY, buyer);
      await sister.register(id, "2027-08-15", "a");
      const count = (eventDate, device = owner) => device.get(`/registrants?eventDate=${eventDate}`);
      assert.equal(outcome(await count(DAY)), "402 not_purchased");

      await buyLocally(owner, "registrant_count_day", { eventDate: DAY });
      assert.deepEqual((await count(DAY)).body, { count: 3 });
      assert.equal(outcome(await count("2027-08-15")), "402 not_purchased");
      assert.equal(outcome(await count(DAY, await server.device())), "402 not_purchased");

      await owner.delete("/listing");
      assert.equal(outcome(await sister.register(id, DAY, "d")), "404 not_found");
      await sister.unregister(id, DAY, "c");
      assert.deepEqual((await count(DAY)).body, { count: 2 });
    });

    it("admits only the service key, and no one where none is set", async (t) => {
      const keyless = await startServer({ storage: server.storage });
      t.after(keyless.close);
      const refused = [server.client, owner, keyless.client, createClient(keyless.url, SISTER_APP_KEY)];
      for (const client of refused) assert.equal(outcome(await client.get("/sister/circles")), "401 unauthorized");
      assert.equal(outcome(await publish(createClient(server.url, SISTER_APP_KEY))), "401 unauthorized");
    });
  });
}
