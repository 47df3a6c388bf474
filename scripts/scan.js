// Runs the app's own scanner page in headless Chromium, and prints one JSON line for each image.
import { readFile, stat } from "node:fs/promises";
import { resolve } from "node:path";
import { parseArgs } from "node:util";
import { chromium } from "@playwright/test";
import sharp from "sharp";
import { MENU_LANGUAGES, SCAN_ERRORS, SCAN_LIMITS } from "../core/menuProtocol.js";
import { buildScanner } from "./build-scanner.js";
import { launchOptions } from "./chromium.js";
import { hostScanner } from "./scanner-host.js";

function readArguments() {
  try {
    const options = { lang: { type: "string", default: MENU_LANGUAGES[0] } };
    const { values, positionals } = parseArgs({ options, allowPositionals: true });
    if (!MENU_LANGUAGES.includes(values.lang)) throw new Error(`Unknown language "${values.lang}"`);
    if (positionals.length === 0) throw new Error("No image given");
    return { lang: values.lang, files: positionals };
  } catch (error) {
    console.error(`${error.message}\nUsage: npm run -s scan -- [--lang ${MENU_LANGUAGES.join("|")}] FILE…`);
    process.exit(2);
  }
}

async function scanFile(scan, path, lang) {
  if ((await stat(path)).size > SCAN_LIMITS.bytes) throw new Error(SCAN_ERRORS.tooLarge);
  const bytes = await readFile(path);
  const message = await scan(bytes, lang);
  if (message.type === "error") throw new Error(message.code);
  // The page draws as much of a cut-off file as there is, which would pass half a menu off as all of it.
  await sharp(bytes, { failOn: "truncated" })
    .resize(8)
    .toBuffer()
    .catch(() => Promise.reject(new Error(SCAN_ERRORS.unreadable)));
  return message.rows.map(({ name, price }) => ({ name, price }));
}

const { lang, files } = readArguments();
await buildScanner();
const browser = await chromium.launch(launchOptions);
const scan = await hostScanner(await browser.newPage());
for (const file of files) {
  const start = performance.now();
  const outcome = await scanFile(scan, resolve(process.env.INIT_CWD ?? ".", file), lang).then(
    (rows) => ({ rows }),
    ({ message }) => ({ rows: [], error: message }),
  );
  if (outcome.error) process.exitCode = 1;
  console.log(JSON.stringify({ file, ...outcome, ms: Math.round(performance.now() - start) }));
}
await browser.close();
