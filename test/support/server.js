import { spawn } from "node:child_process";
import { randomBytes, randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";
import pg from "pg";
import { createApp } from "../../server/app.js";
import { readConfig } from "../../server/config.js";

export const COMMAND = fileURLToPath(new URL("../../bin/booth-register.js", import.meta.url));

/** The databases that server tests run on. */
export const DATABASES = process.env.TEST_DATABASE_URL ? ["sqlite", "postgres"] : ["sqlite"];

// Nothing listens here, so a test that forgets its stand-in still stays on this machine.
const NOWHERE = "http://127.0.0.1:1";
const BASE_ENV = { PORT: "0", LOG_LEVEL: "info", MODEL_BASE_URL: NOWHERE, GOOGLE_PLAY_BASE_URL: NOWHERE };

async function administer(sql) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

/** An empty database: `env` points a server at it, and `remove()` deletes it. */
export async function createStorage(database = "sqlite") {
  const DATA_DIR = await mkdtemp(join(tmpdir(), "booth-register-"));
  const removeFolder = () => rm(DATA_DIR, { recursive: true, force: true });
  if (database === "sqlite") return { env: { DATA_DIR }, remove: removeFolder };

  const name = `booth_${randomBytes(8).toString("hex")}`;
  await administer(`create database ${name}`);
  const url = new URL(process.env.TEST_DATABASE_URL);
  url.pathname = name;
  return {
    env: { DATA_DIR, DATABASE_URL: url.href },
    remove: () => Promise.all([removeFolder(), administer(`drop database ${name} with (force)`)]),
  };
}

/** `get`, `post`, `put` and `delete`, each giving `{ status, headers, body }` whatever the status. */
export function createClient(url, token) {
  const send = (method) => async (path, json) => {
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(json && { "content-type": "application/json" }),
      },
      body: json && JSON.stringify(json),
    });
    const isJson = response.headers.get("content-type")?.includes("json");
    return { status: response.status, headers: response.headers, body: await response[isJson ? "json" : "text"]() };
  };
  return { get: send("GET"), post: send("POST"), put: send("PUT"), delete: send("DELETE") };
}

/** A client for a registered device, with its `deviceId`, `token`, `circleId` and `recoveryKey`. */
export async function registerDevice(url, given = {}) {
  const secret = () => randomBytes(32).toString("hex");
  const identity = { deviceId: randomUUID(), token: secret(), circleId: randomUUID(), recoveryKey: secret(), ...given };
  const client = createClient(url, identity.token);
  const { deviceId, circleId, recoveryKey } = identity;
  const { status, body } = await client.post("/devices", { deviceId, circleId, recoveryKey });
  if (status !== 200) throw new Error(`Registration failed: ${body.code}`);
  return { ...identity, ...client, ...body };
}

const connect = (url) => ({ url, client: createClient(url), device: (given) => registerDevice(url, given) });

/**
 * A real server in this process, on a free loopback port. It gets an empty database that `close()` removes, unless
 * `storage` is given, which lets several servers, or a restarted one, share a database.
 */
export async function startServer({ database, storage, env } = {}) {
  const used = storage ?? (await createStorage(database));
  const logs = [];
  const config = readConfig({ ...BASE_ENV, ...used.env, ...env });
  const app = await createApp(config, { logStream: { write: (line) => logs.push(line) } });
  const url = await app.listen({ host: config.host, port: config.port });
  async function close() {
    const closing = app.close();
    app.server.closeAllConnections();
    await closing;
    if (!storage) await used.remove();
  }
  return { ...connect(url), app, db: app.db, storage: used, logs, close };
}

/** The `booth-register` command as a process of its own. `close(signal)` gives its exit code. */
export async function spawnServer({ storage, env }) {
  const child = spawn(process.execPath, [COMMAND], {
    env: { ...BASE_ENV, LOG_LEVEL: "silent", ...storage.env, ...env },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exited = once(child, "exit").then(([code]) => code);
  const url = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on("line", (line) => line.startsWith("Booth") && resolve(/http:\S+/.exec(line)[0]));
    exited.then((code) => reject(new Error(`The server exited with ${code}`)));
  });
  function close(signal = "SIGTERM") {
    child.kill(signal);
    return exited;
  }
  return { ...connect(url), pid: child.pid, close };
}

/** A response as one comparable value: its status, then its error code if it has one. */
export const outcome = ({ status, body }) => [status, body.code].join(" ").trim();

/** A purchase through the local Billing's kind of receipt. */
export const buyLocally = (device, productId, fields) =>
  device.post("/purchases", { store: "local", productId, receipt: randomUUID(), ...fields });

export const creditsOf = async (device) => (await device.get("/wallet")).body.credits;
