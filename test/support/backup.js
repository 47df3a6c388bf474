import { appendFileSync, writeFileSync } from "node:fs";
import { emptyCart, saleFromCart } from "../../core/cart.js";
import { restoreBackup } from "../../src/data/backup/restore.js";
import { writeBackup } from "../../src/data/backup/write.js";
import { loadBooth } from "../../src/data/booth.js";
import { insertSales } from "../../src/data/sales.js";
import { setUpBooth, TEST_DEVICE_ID } from "./booth.js";
import { openTestDatabase } from "./sqlite.js";

export const PREFERENCES = { language: "en", appearance: "system" };

const SALES_A_DAY = 500;
const DAY_MS = 86_400_000;

export async function backupText(db, preferences = PREFERENCES) {
  const parts = [];
  await db.read((tx) => writeBackup(tx, { preferences, write: (text) => parts.push(text) }));
  return parts.join("");
}

/** Text or bytes as a picked file. Small chunks cut through characters and tokens. */
export function sourceOf(content, chunkSize = 1021) {
  const bytes = Buffer.from(content);
  return {
    size: bytes.length,
    async *chunks() {
      for (let offset = 0; offset < bytes.length; offset += chunkSize) yield bytes.subarray(offset, offset + chunkSize);
    },
  };
}

export const restoreText = (db, content) => restoreBackup(db, sourceOf(content), { preferences: PREFERENCES });

/** Adds `count` sales of one to three lines, 500 a day on one day a week, ending yesterday. Stock stays as it is. */
export async function addHistory(db, count) {
  const { circle, event, items } = await db.read(loadBooth);
  const itemIds = [...items.keys()].filter((id) => !items.get(id).deleted);
  const days = Math.ceil(count / SALES_A_DAY);
  for (let day = 0; day < days; day++) {
    const opening = (Math.floor(Date.parse(db.now()) / DAY_MS) - 1 - (days - 1 - day) * 7) * DAY_MS + 3_600_000;
    const sales = Array.from({ length: Math.min(SALES_A_DAY, count - day * SALES_A_DAY) }, (_, n) => {
      const chosen = new Set([0, 1, 2].slice(0, 1 + (n % 3)).map((line) => itemIds[(n * 7 + line) % itemIds.length]));
      const cart = {
        ...emptyCart(db.newId()),
        lines: [...chosen].map((itemId) => ({ itemId, qty: 1 + (n % 2), price: null })),
        method: n % 4 === 3 ? "cashless" : "cash",
        memo: n % 20 === 0 ? "差し入れをいただいた" : "",
      };
      const at = new Date(opening + n * 40_000).toISOString();
      return saleFromCart(cart, { items, circle, eventId: event.id, deviceId: TEST_DEVICE_ID, at });
    });
    await db.write((tx) => insertSales(tx, sales));
  }
}

/** Writes a valid backup file with that many sales and items (`新刊 1`, `新刊 2`, …), and returns its path. */
export async function makeBackupFile(path, { sales, items, language = "en" }) {
  const db = await openTestDatabase();
  const item = (_, n) => ({
    name: `新刊 ${n + 1}`,
    price: 500 + (n % 6) * 100,
    stock: 9999,
    consignment: n % 10 === 9,
  });
  await setUpBooth(db, Array.from({ length: items }, item));
  await addHistory(db, sales);
  writeFileSync(path, "");
  const preferences = { ...PREFERENCES, language };
  await db.read((tx) => writeBackup(tx, { preferences, write: (text) => appendFileSync(path, text) }));
  return path;
}
