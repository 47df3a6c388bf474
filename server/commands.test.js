import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { after, before, describe, it } from "node:test";
import { businessDate } from "../core/dates.js";
import { COMMAND, creditsOf, DATABASES, outcome, startServer } from "../test/support/server.js";

const run = (args, env) =>
  new Promise((resolve) => {
    execFile(process.execPath, [COMMAND, ...args], { env }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
  });

for (const database of DATABASES) {
  describe(`operator commands on ${database}`, () => {
    let server;
    before(async () => (server = await startServer({ database, env: { PUBLIC_URL: "https://booth.example" } })));
    after(() => server.close());
    const command = (...args) => run(args, server.storage.env);

    it("grants real credits while the server runs", async () => {
      const device = await server.device();
      assert.equal((await command("grant", device.circleId, "7")).stdout, "Granted 7. The circle now has 7.\n");
      const refused = await Promise.all([command("grant", randomUUID(), "7"), command("grant", device.circleId, "-7")]);
      assert.deepEqual([refused.map(({ code }) => code), await creditsOf(device)], [[2, 2], 7]);
    });

    it("prints usage, with each batch counted once and nothing else let in", async () => {
      const day = businessDate(Date.now());
      const counts = [
        { day, name: "launch", count: 2 },
        { day, name: "Register", count: 5 },
        { day: "2001-01-01", name: "launch", count: 1 },
      ];
      const send = (fields) => server.client.post("/usage", { batchId: randomUUID(), counts, ...fields });
      const batchId = randomUUID();
      await Promise.all([send({ batchId }), send({ batchId }), send({ counts: counts.toReversed() })]);
      assert.equal(outcome(await send({ deviceId: randomUUID() })), "400 invalid_request");
      assert.equal(outcome(await send({ counts: [{ day, name: "新刊 500", count: 1 }] })), "400 invalid_request");
      const lines = (await command("usage")).stdout.trim().split("\n");
      assert.deepEqual(lines.slice(1).sort(), [`${day}\tRegister\t10`, `${day}\tlaunch\t4`]);
      assert.equal((await server.db("usage_counts")).length, 2);
    });

    it("says so when its port is taken", async () => {
      const { code, stderr } = await run([], { ...server.storage.env, PORT: new URL(server.url).port });
      assert.equal(code, 2);
      assert.match(stderr, /^Cannot listen/);
    });
  });
}

it("names every wrong setting, without its value", async () => {
  const env = {
    PORT: "http",
    DATABASE_URL: "mysql://u:secret@db",
    SISTER_APP_KEY: "secret",
    GOOGLE_PLAY_KEY_FILE: COMMAND,
  };
  const { code, stderr } = await run([], env);
  assert.equal(code, 2);
  for (const name of Object.keys(env)) assert.match(stderr, new RegExp(name));
  assert.doesNotMatch(stderr, /secret/);
});
