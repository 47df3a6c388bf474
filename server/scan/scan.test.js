import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { readdir, readFile } from "node:fs/promises";
import { request } from "node:http";
import { join } from "node:path";
import { after, before, describe, it } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import sharp from "sharp";
import { fails, MENU_ROWS, MODEL_FAILURES, NEVER, reads, startModel } from "../../test/support/model.js";
import { makePhoto } from "../../test/support/photos.js";
import { createClient, creditsOf, DATABASES, outcome, spawnServer, startServer } from "../../test/support/server.js";
import { grantCredits } from "../wallet/ledger.js";
import { FAILURES_PER_DAY, forgetOldAttempts } from "./attempts.js";

const image = (await makePhoto()).toString("base64");
const scan = (client, fields) => client.post("/scan", { scanId: randomUUID(), image, ...fields });
const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));

for (const database of DATABASES) {
  describe(`cloud scan on ${database}`, () => {
    let model, server, impatient;
    before(async () => {
      model = await startModel();
      server = await startServer({ database, env: model.env });
      impatient = await startServer({ storage: server.storage, env: { ...model.env, MODEL_TIMEOUT_MS: "1000" } });
    });
    after(async () => {
      await impatient.close();
      await server.close();
      await model.close();
    });

    async function seller(credits, at = server) {
      const device = await at.device();
      await grantCredits(at.db, device.circleId, credits);
      model.images.length = 0;
      return device;
    }

    it("gives the rows for one credit, and sends the model a small upright image with no metadata", async () => {
      const device = await seller(2);
      const photo = await makePhoto(4000, 3000);
      assert.ok((await sharp(photo).metadata()).exif);
      assert.deepEqual((await scan(device, { image: photo.toString("base64") })).body, { rows: MENU_ROWS, credits: 1 });
      const { width, height, exif } = await sharp(model.images[0]).metadata();
      assert.deepEqual([width, height, exif], [1500, 2000, undefined]);
    });

    it("keeps the image in no file, table or log, whether the scan works or fails", async (t) => {
      // A database of its own: reading SQLite's files from this process drops the process's locks on them.
      const server = await startServer({ database, env: model.env });
      t.after(server.close);
      const device = await seller(2, server);
      await scan(device);
      model.play(fails(400));
      await scan(device);
      const { DATA_DIR } = server.storage.env;
      const files = await Promise.all((await readdir(DATA_DIR)).map((name) => readFile(join(DATA_DIR, name))));
      const tables =
        database === "postgres" ? await server.db("pg_tables").where({ schemaname: "public" }).pluck("tablename") : [];
      const rows = JSON.stringify(await Promise.all(tables.map((table) => server.db(table))));
      const kept = Buffer.concat([...files, Buffer.from(rows + server.logs.join(""))]);
      assert.ok(kept.includes(device.circleId));
      for (const jpeg of [Buffer.from(image, "base64"), model.images[0]]) {
        const piece = jpeg.subarray(1500, 1530);
        for (const form of [piece, piece.toString("base64"), piece.join()]) assert.ok(!kept.includes(form));
      }
      assert.doesNotMatch(server.logs.join(""), new RegExp(`${device.token}|test-model-key|星降る`));
    });

    for (const [name, { replies, code }] of Object.entries(MODEL_FAILURES)) {
      it(`charges nothing for ${name}, and lets the same scan be tried again`, async () => {
        const device = await seller(1);
        const scanId = randomUUID();
        model.play(...replies);
        const failed = await scan(replies[0] === NEVER ? createClient(impatient.url, device.token) : device, {
          scanId,
        });
        assert.equal(failed.body.code, code);
        assert.notEqual(failed.status, 401);
        assert.deepEqual([model.images.length, await creditsOf(device)], [replies.length, 1]);
        assert.deepEqual((await scan(device, { scanId })).body, { rows: MENU_ROWS, credits: 0 });
      });
    }

    it("waits as long as the model asks before its one retry", async () => {
      const device = await seller(1);
      const asked = [];
      const noting = (reply) => () => (asked.push(Date.now()), reply);
      model.play(noting(fails(429, { headers: { "retry-after": "1" } })), noting(reads(MENU_ROWS)));
      assert.equal((await scan(device)).status, 200);
      assert.ok(asked[1] - asked[0] >= 990);
    });

    it("debits once for twenty simultaneous scans on one credit, across two servers", async (t) => {
      const second = await spawnServer({ storage: server.storage, env: model.env });
      t.after(() => second.close());
      const device = await seller(1);
      const clients = [device, createClient(second.url, device.token)];
      const outcomes = (await times(20, (index) => scan(clients[index % 2]))).map(outcome);
      assert.deepEqual(outcomes.sort(), ["200", ...Array(19).fill("402 no_credits")]);
      assert.deepEqual([model.images.length, await creditsOf(device)], [1, 0]);
    });

    it("replays a lost answer free, also while it is still being made and with no credit left", async () => {
      const device = await seller(1);
      const scanId = randomUUID();
      const { arrived, release } = model.pause();
      const lost = request(`${server.url}/scan`, {
        method: "POST",
        headers: { authorization: `Bearer ${device.token}`, "content-type": "application/json" },
      });
      lost.on("error", () => {}).end(JSON.stringify({ scanId, image }));
      await arrived;
      lost.destroy();
      const waiting = times(5, () => scan(device, { scanId }));
      await sleep(100);
      release();
      for (const { body } of [...(await waiting), await scan(device, { scanId })]) {
        assert.deepEqual(body, { rows: MENU_ROWS, credits: 0 });
      }
      assert.equal(model.images.length, 1);
      assert.equal(outcome(await scan(await server.device(), { scanId })), "402 no_credits");
    });

    it("frees the credit that a killed process held", async () => {
      const doomed = await spawnServer({ storage: server.storage, env: model.env });
      const device = await seller(1);
      const { arrived } = model.pause();
      const cut = assert.rejects(scan(createClient(doomed.url, device.token)));
      await arrived;
      await doomed.close("SIGKILL");
      await cut;
      assert.deepEqual([outcome(await scan(device)), await creditsOf(device)], ["402 no_credits", 1]);
      await server.db("scan_attempts").where({ circle_id: device.circleId }).decrement("held_until", 80_000);
      assert.equal((await scan(device)).body.credits, 0);
    });

    it("does not debit an answer that comes after its hold went to another scan", async () => {
      const device = await seller(1);
      const { arrived, release } = model.pause();
      const late = scan(device);
      await arrived;
      await server.db("scan_attempts").where({ circle_id: device.circleId }).decrement("held_until", 80_000);
      assert.equal((await scan(device)).status, 200);
      release();
      assert.deepEqual([outcome(await late), await creditsOf(device)], ["504 scan_timeout", 0]);
    });

    it("finishes a scan under way when it is told to stop", async () => {
      const stopping = await spawnServer({ storage: server.storage, env: model.env });
      const device = await seller(1);
      const { arrived, release } = model.pause();
      const running = scan(createClient(stopping.url, device.token));
      await arrived;
      const exited = stopping.close();
      await sleep(200);
      release();
      assert.deepEqual([(await running).body.credits, await exited], [0, 0]);
    });

    it("caps failed scans for a day, and then forgets them", async () => {
      const device = await seller(1);
      for (let failed = 0; failed < FAILURES_PER_DAY; failed++) {
        model.play(reads([]));
        assert.equal(outcome(await scan(device)), "422 scan_empty");
      }
      assert.equal(outcome(await scan(device)), "429 scan_limit");
      await server.db("scan_attempts").where({ circle_id: device.circleId }).update({ held_until: 0 });
      assert.equal(await forgetOldAttempts(server.db), FAILURES_PER_DAY);
      assert.equal((await scan(device)).status, 200);
    });

    it("refuses what is not a usable image, free and without asking the model", async () => {
      const device = await seller(1);
      const huge = sharp({ create: { width: 6000, height: 5000, channels: 3, background: "white" } });
      const given = [btoa("<svg/>"), image.slice(0, 200), (await huge.jpeg().toBuffer()).toString("base64")];
      const outcomes = [];
      for (const bad of given) outcomes.push(outcome(await scan(device, { image: bad })));
      assert.deepEqual(outcomes, ["400 invalid_request", "422 image_unreadable", "422 image_unreadable"]);
      assert.deepEqual([model.images.length, await creditsOf(device)], [0, 1]);
    });

    it("answers 401 and 413 from the headers, before any of the body is sent", async () => {
      async function announce(token) {
        const headers = { authorization: `Bearer ${token}`, "content-type": "application/json", "content-length": 9e6 };
        const upload = request(`${server.url}/scan`, { method: "POST", headers }).on("error", () => {});
        upload.flushHeaders();
        const [{ statusCode }] = await once(upload, "response");
        upload.destroy();
        return statusCode;
      }
      assert.deepEqual(
        [await announce(""), await announce("wrong"), await announce((await seller(1)).token)],
        [401, 401, 413],
      );
    });

    it("sends nothing to a model that the user was not told of", async () => {
      const refused = await scan(await seller(1), { model: "an-earlier-model" });
      assert.deepEqual([outcome(refused), model.images.length], ["409 model_changed", 0]);
    });

    it("is unavailable on a server with no model key", async (t) => {
      const keyless = await startServer({ storage: server.storage });
      t.after(keyless.close);
      const client = createClient(keyless.url, (await seller(1)).token);
      assert.equal(outcome(await scan(client)), "503 scan_unavailable");
      const { model: name, credits } = (await client.get("/wallet")).body;
      assert.deepEqual([name, credits], [null, 1]);
    });
  });
}
