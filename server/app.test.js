import assert from "node:assert/strict";
import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { describe, it } from "node:test";
import { brotliCompressSync } from "node:zlib";
import { createStorage, DATABASES, spawnServer, startServer } from "../test/support/server.js";

async function start(t, options) {
  const server = await startServer(options);
  t.after(server.close);
  return server;
}

for (const database of DATABASES) {
  it(`starts three processes at once on one empty ${database} database, and stops them cleanly`, async (t) => {
    const storage = await createStorage(database);
    t.after(storage.remove);
    const starting = [1, 2, 3].map(() => spawnServer({ storage }));
    t.after(() => Promise.allSettled(starting.map(async (server) => (await server).close())));
    const servers = await Promise.all(starting);
    const health = await Promise.all(servers.map(async ({ client }) => (await client.get("/health")).status));
    assert.deepEqual(await Promise.all(servers.map((server) => server.close())), [0, 0, 0]);
    assert.deepEqual(health, [200, 200, 200]);
  });
}

describe("refusals", () => {
  it("are codes", async (t) => {
    const { client } = await start(t);
    const answers = [
      await client.get("/nothing"),
      await client.get("/%zz"),
      await client.post("/devices", { deviceId: 1 }),
      await client.post("/devices", { padding: "x".repeat(20_000) }),
    ];
    assert.deepEqual(
      answers.map(({ status, body }) => `${status} ${body.code}`),
      ["404 not_found", "400 invalid_request", "400 invalid_request", "413 too_large"],
    );
  });

  it("stop a flood, whatever address it claims to be forwarded for", async (t) => {
    const flood = async ({ url }) => {
      const statuses = [];
      for (const last of [1, 2, 3]) {
        statuses.push((await fetch(`${url}/health`, { headers: { "x-forwarded-for": `192.0.2.${last}` } })).status);
      }
      return statuses;
    };
    const env = { ADDRESS_RATE_LIMIT: "2" };
    assert.deepEqual(await flood(await start(t, { env })), [200, 200, 429]);
    assert.deepEqual(await flood(await start(t, { env: { ...env, TRUST_PROXY: "loopback" } })), [200, 200, 200]);
  });

  it("limit each device by itself", async (t) => {
    const server = await start(t, { env: { DEVICE_RATE_LIMIT: "1" } });
    const [busy, other] = [await server.device(), await server.device()];
    const recover = async ({ post, circleId, recoveryKey }) =>
      (await post("/circles/recover", { circleId, recoveryKey })).status;
    assert.deepEqual([await recover(busy), await recover(busy), await recover(other)], [200, 429, 200]);
  });
});

it("logs route patterns and failures, but no paths, queries or values", async (t) => {
  const server = await start(t);
  await server.client.get("/private-path?nickname=private-name");
  await server.db.schema.renameTable("circles", "gone");
  const circleId = "12345678-1234-4234-8234-123456789abc";
  await assert.rejects(server.device({ circleId }), /server_error/);
  const logged = server.logs.join("");
  assert.match(logged, /"route":"\/devices".*no such table/);
  assert.doesNotMatch(logged, /private-|12345678-/);
});

it("serves the web build compressed, caching only hashed files", async (t) => {
  const storage = await createStorage();
  t.after(storage.remove);
  const WEB_DIR = join(storage.env.DATA_DIR, "web");
  const [bundle, frame] = [`index-${"a".repeat(32)}.js`, `scanner.${"b".repeat(32)}.html`];
  await mkdir(WEB_DIR);
  for (const name of ["index.html", "sw.js", bundle, frame]) await writeFile(join(WEB_DIR, name), "plain");
  await writeFile(join(WEB_DIR, `${bundle}.br`), brotliCompressSync("packed"));
  const { url, client } = await start(t, { env: { WEB_DIR } });
  const header = async (path, name) => (await client.get(path)).headers.get(name);

  assert.equal(await (await fetch(`${url}/${bundle}`, { headers: { "accept-encoding": "br" } })).text(), "packed");
  assert.match(await header(`/${bundle}`, "cache-control"), /immutable/);
  assert.equal(await header("/", "cache-control"), "no-cache");
  assert.equal(await header("/sw.js", "cache-control"), "no-cache");
  assert.equal(await header(`/missing-${"c".repeat(32)}.js`, "cache-control"), "no-store");
  assert.match(await header("/", "content-security-policy"), /script-src 'self' 'wasm-unsafe-eval';/);
  assert.equal(await header(`/${frame}`, "content-security-policy"), "frame-ancestors 'self'");
});
