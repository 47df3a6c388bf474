import { existsSync } from "node:fs";
import { join } from "node:path";
import closeWithGrace from "close-with-grace";
import { z } from "zod";
import { createApp } from "./app.js";
import { readConfig, UsageError } from "./config.js";
import { openDatabase } from "./database.js";
import { readUsage } from "./usage/queries.js";
import { grantCredits } from "./wallet/ledger.js";

const HELP = `Usage: booth-register [command]

  serve                        Serve the app and its backend (the default)
  grant SUPPORT_ID CREDITS     Give scan credits to the circle whose Store screen shows this id
  usage [DAYS]                 Print launches and screen views per day (default: the last 30 days)
  help                         Show this text

Settings are environment variables: HOST, PORT, DATA_DIR, DATABASE_URL, PUBLIC_URL and those in docs/server.md.`;

const count = (max) => z.coerce.number().int().min(1).max(max);

async function serve(config) {
  const app = await createApp(config);
  // The delay lets a cloud scan under way finish.
  closeWithGrace({ delay: config.scanTimeoutMs + 10_000, skip: ["beforeExit"] }, async ({ err }) => {
    if (err) app.log.error({ err }, "stopping after an error");
    await app.close();
  });
  const address = await app.listen({ host: config.host, port: config.port }).catch(async (error) => {
    await app.close();
    throw new UsageError(`Cannot listen (${error.message}). Set PORT or HOST to another value.`);
  });
  console.log(`Booth Register is at ${address}`);
  if (!existsSync(join(config.webDir, "index.html"))) {
    app.log.warn("There is no web build, so only the backend is served. Run `npm run build`.");
  }
}

async function withDatabase(config, work) {
  const db = await openDatabase(config);
  return work(db).finally(() => db.destroy());
}

async function grant(config, circleId, credits) {
  const balance = await withDatabase(config, (db) => grantCredits(db, circleId, credits));
  if (balance === undefined) throw new UsageError("No circle in this database has that id.");
  console.log(`Granted ${credits}. The circle now has ${balance}.`);
}

async function usage(config, days) {
  const rows = await withDatabase(config, (db) => readUsage(db, days));
  console.log(["day\tname\tcount", ...rows.map((row) => `${row.day}\t${row.name}\t${row.count}`)].join("\n"));
}

const COMMANDS = new Map([
  ["serve", { run: serve, operands: z.tuple([]) }],
  ["grant", { run: grant, operands: z.tuple([z.uuid(), count(100_000)]) }],
  ["usage", { run: usage, operands: z.tuple([count(3660).default(30)]) }],
]);

export async function runCommand([name = "serve", ...given], environment) {
  if (["help", "--help", "-h"].includes(name)) return console.log(HELP);
  const command = COMMANDS.get(name);
  const operands = command?.operands.safeParse(given).data;
  if (!operands) throw new UsageError(HELP);
  await command.run(readConfig(environment), ...operands);
}
