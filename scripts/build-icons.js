// Draws the app's icons from its one vector mark.
import { mkdirSync } from "node:fs";
import { join } from "node:path";
import sharp from "sharp";
import { root } from "./run.js";

const GROUND = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">
  <linearGradient id="g" x2="1" y2="1"><stop stop-color="#4553d6"/><stop offset="1" stop-color="#1ea7d9"/></linearGradient>
  <rect width="1024" height="1024" fill="url(#g)"/></svg>`;

const [assets, web] = ["src/assets/generated", "public/generated"].map((folder) => join(root, folder));
for (const folder of [assets, web]) mkdirSync(folder, { recursive: true });

const mark = join(assets, "mark.png");
const icon = join(assets, "icon.png");
await sharp(join(root, "src/assets/mark.svg")).toFile(mark);
await sharp(Buffer.from(GROUND))
  .composite([{ input: mark }])
  .removeAlpha()
  .toFile(icon);
for (const size of [192, 512])
  await sharp(icon)
    .resize(size)
    .toFile(join(web, `icon-${size}.png`));
