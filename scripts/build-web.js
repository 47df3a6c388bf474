// Exports the web app to dist/web, with the service worker that lets it start offline, and compressed copies.
import { readdir, readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { gzip } from "node:zlib";
import { generateSW } from "workbox-build";
import { root, run } from "./run.js";

const output = join(root, "dist/web");

run("npx", ["expo", "export", "--platform", "web", "--output-dir", output]);
await rm(join(output, "metadata.json"));

// A new worker waits until the app is closed or the seller asks for it, so an update never interrupts a sale.
const { warnings } = await generateSW({
  globDirectory: output,
  globPatterns: ["**/*"],
  globIgnores: [],
  swDest: join(output, "sw.js"),
  maximumFileSizeToCacheInBytes: 100 * 2 ** 20,
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});
if (warnings.length > 0) throw new Error(warnings.join("\n"));

const compressible = (await readdir(output, { recursive: true })).filter((file) => /\.(js|html|wasm|ttf)$/.test(file));
await Promise.all(
  compressible.map(async (file) => {
    const path = join(output, file);
    await writeFile(`${path}.gz`, await promisify(gzip)(await readFile(path)));
  }),
);
