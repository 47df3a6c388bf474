// The built scanner page on its own, from file:// as on a phone, and the scan command that drives it.
import { spawnSync } from "node:child_process";
import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { expect, test } from "@playwright/test";
import sharp from "sharp";
import { SCAN_ERRORS, SCAN_LIMITS } from "../core/menuProtocol.js";
import { root } from "../scripts/run.js";
import { hostScanner } from "../scripts/scanner-host.js";

const FIXTURES = join(root, "e2e/fixtures");
const MENU = await readFile(join(FIXTURES, "menu.png"));
const ROWS = [
  { name: "星空の図書館", price: 500 },
  { name: "ねこの旅日記", price: 1000 },
  { name: "アクリルスタンド", price: 800 },
];

const rowsOf = ({ rows }) => rows.map(({ name, price }) => ({ name, price }));
const blank = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: "white" } })
    .png()
    .toBuffer();

/** A picture of some HTML in one of the app's own fonts, which every machine that runs the tests has. */
async function draw(context, script, html) {
  const folder = `node_modules/@expo-google-fonts/noto-sans-${script.toLowerCase()}/700Bold`;
  const font = await readFile(join(root, folder, `NotoSans${script}_700Bold.ttf`));
  const page = await context.newPage();
  await page.setViewportSize({ width: 800, height: 800 });
  const face = `@font-face{font-family:menu;src:url(data:font/ttf;base64,${font.toString("base64")})}`;
  await page.setContent(`<style>${face}</style><body style="font:44px/1.6 menu;margin:120px 80px">${html}`);
  await page.evaluate(() => document.fonts.ready);
  return page.screenshot();
}

test("a menu is read with rising progress, and the page can reach nothing", async ({ page }) => {
  const requests = [];
  page.on("request", (request) => /^(file|data|blob):/.test(request.url()) || requests.push(request.url()));
  const scan = await hostScanner(page);
  const progress = [];
  const result = await scan(MENU, "ja", (value) => progress.push(value));

  expect(rowsOf(result)).toEqual(ROWS);
  expect(result).toMatchObject({ type: "result", width: 700, height: 900 });
  expect(result.lines.map(({ text }) => text)).toContain("青空工房");
  expect(progress).toEqual(progress.toSorted((a, b) => a - b));
  expect(progress.at(-1)).toBe(1);
  expect(requests).toEqual([]);
  await expect(page.evaluate(() => fetch("data:,allowed"))).rejects.toThrow(/Failed to fetch/);
});

test("EXIF orientations 1, 3, 6 and 8 give the same rows, and so does a 48-megapixel photo", async ({ page }) => {
  const scan = await hostScanner(page);
  for (const [orientation, turn] of Object.entries({ 1: 0, 3: 180, 6: 270, 8: 90 })) {
    const turned = sharp(await sharp(MENU).rotate(turn).toBuffer()).withMetadata({ orientation: Number(orientation) });
    const result = await scan(await turned.jpeg({ quality: 95 }).toBuffer(), "ja");
    expect({ orientation, width: result.width, rows: rowsOf(result) }).toEqual({ orientation, width: 700, rows: ROWS });
  }
  expect(rowsOf(await scan(await sharp(MENU).resize(6000, 8000, { fit: "fill" }).jpeg().toBuffer(), "ja"))).toEqual(
    ROWS,
  );
});

test("bad and odd pictures are answered, and the next scan still works", async ({ page }) => {
  const scan = await hostScanner(page);
  for (const [bytes, code] of [
    [Buffer.alloc(0), SCAN_ERRORS.unreadable],
    [Buffer.from("not a picture"), SCAN_ERRORS.unreadable],
    [await blank(9000, 8000), SCAN_ERRORS.tooLarge],
    [Buffer.concat([MENU, Buffer.alloc(SCAN_LIMITS.bytes)]), SCAN_ERRORS.tooLarge],
  ]) {
    expect(await scan(bytes, "ja")).toEqual({ type: "error", code });
  }
  for (const [width, height] of [
    [1, 1],
    [8000, 2],
    [2, 8000],
    [600, 800],
  ]) {
    expect(await scan(await blank(width, height), "ja")).toMatchObject({ type: "result", rows: [], lines: [] });
  }
  expect(rowsOf(await scan(MENU, "ja"))).toEqual(ROWS);
});

test("vertical, outlined and mixed-size Japanese is read", async ({ page, context }) => {
  const scan = await hostScanner(page);
  const outlined = "color:#fff;-webkit-text-stroke:10px #c25;paint-order:stroke";
  const html = `<div style="writing-mode:vertical-rl;float:right">春を待つ手紙<br>五〇〇円</div>
    <p style="${outlined}">ひみつのレシピ</p><p><span style="font-size:24px">会場価格</span> 1000円</p>`;
  const { lines } = await scan(await draw(context, "JP", html), "ja");
  expect(lines.map(({ text }) => text.replaceAll(" ", "")).sort()).toEqual(
    ["春を待つ手紙", "五〇〇円", "ひみつのレシピ", "会場価格1000円"].sort(),
  );
});

for (const [lang, script, name, price] of [
  ["en", "JP", "Winter Sketchbook", "¥1,200"],
  ["zh", "SC", "春天的图书馆", "1200日元"],
  ["ko", "KR", "겨울 바다 여행", "1,200엔"],
  ["fr", "JP", "Rêves d'été", "1200 yen"],
]) {
  test(`a menu in ${lang} is read`, async ({ page, context }) => {
    const scan = await hostScanner(page);
    const result = await scan(await draw(context, script, `${name}<br>${price}`), lang);
    expect(rowsOf(result).map((row) => ({ ...row, name: row.name.replace("’", "'") }))).toEqual([
      { name, price: 1200 },
    ]);
  });
}

test("the scan command prints a line for each file, and goes on after a bad one", async () => {
  const cutOff = test.info().outputPath("cut-off.jpg");
  const jpeg = await sharp(MENU).jpeg().toBuffer();
  await writeFile(cutOff, jpeg.subarray(0, jpeg.length / 2));
  const { stdout, status } = spawnSync("node", [join(root, "scripts/scan.js"), "missing.png", cutOff, "menu.png"], {
    env: { ...process.env, INIT_CWD: FIXTURES },
    encoding: "utf8",
  });
  expect(
    stdout
      .trim()
      .split("\n")
      .map((line) => JSON.parse(line)),
  ).toEqual([
    { file: "missing.png", rows: [], error: expect.stringContaining("no such file"), ms: expect.any(Number) },
    { file: cutOff, rows: [], error: SCAN_ERRORS.unreadable, ms: expect.any(Number) },
    { file: "menu.png", rows: ROWS, ms: expect.any(Number) },
  ]);
  expect(status).toBe(1);
});
