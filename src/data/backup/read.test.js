import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { sourceOf } from "../../../test/support/backup.js";
import { BACKUP_LIMITS } from "./format.js";
import { checkFileSize, readBackup } from "./read.js";

const VERSION_1 = readFileSync(new URL("fixtures/version-1.json", import.meta.url), "utf8");
const OPENING = '{"format":"booth-register-backup","version":1';

function edited(edit) {
  const file = JSON.parse(VERSION_1);
  edit(file);
  return JSON.stringify(file);
}

function versionLast(file) {
  delete file.version;
  Object.assign(file, { version: 2 }).items[0].price = { yen: 500 };
}

const at = (section, number, field) => ({ section, number, ...(field && { field }) });

const REFUSED = {
  "an empty file": ["", "backupForeign"],
  "a CSV file": ["date,total\r\n", "backupForeign"],
  "another app's JSON": ['{"version":1,"items":[{"name":"x"}]}', "backupForeign"],
  "a JSON list": ["[1,2]", "backupForeign"],
  "a right version and no tables": [`${OPENING}}`, "backupIncomplete"],
  "a missing section": [edited((file) => delete file.sales), "backupIncomplete", { section: "sales" }],
  "a section that is no list": [edited((file) => (file.expenses = {})), "backupIncomplete", { section: "expenses" }],
  "no own circle": [edited((file) => (file.circles[0].own = false)), "backupIncomplete", { section: "circles" }],
  "a file cut inside a name": [VERSION_1.slice(0, VERSION_1.indexOf("髙")), "backupTruncated"],
  "broken JSON": [VERSION_1.replace('"items":[', '"items":[,'), "backupMalformed"],
  "two files run together": [VERSION_1 + VERSION_1, "backupMalformed"],
  "a newer version": [edited((file) => (file.version = 2)), "backupNewer"],
  "a newer version, named last": [edited(versionLast), "backupNewer"],
  "a price as text": [edited((file) => (file.items[1].price = "100")), "backupValue", at("items", 2, "price")],
  "a day that never was": [edited((file) => (file.expenses[0].date = "2026-02-30")), "backupValue"],
  "a sale with no lines": [edited((file) => delete file.sales[0].lines), "backupValue", at("sales", 1, "lines")],
  "a picture that is an address": [edited((file) => (file.images[0].dataUri = "/cover.png")), "backupValue"],
  "a device's setting": [edited((file) => file.settings.push({ key: "wallet", value: 99 })), "backupValue"],
  "a changed total": [edited((file) => file.sales[1].total++), "backupSums"],
  "wrong change": [edited((file) => file.sales[0].change++), "backupSums"],
  "a sale twice": [edited((file) => file.sales.push(file.sales[1])), "backupDuplicate", at("sales", 5)],
  "a pickup twice": [edited((file) => file.sales.push({ ...file.sales[0], id: randomUUID() })), "backupDuplicate"],
  "a lost picture": [edited((file) => (file.images = [])), "backupReference", at("items", 1, "imageId")],
  "a lost event": [edited((file) => (file.sales[0].eventId = randomUUID())), "backupReference"],
  "another circle's event": [edited((file) => (file.sales[0].eventId = file.events[1].id)), "backupReference"],
  "a set with a lost part": [
    edited((file) => file.items.splice(1, 1)),
    "backupReference",
    at("items", 4, "components"),
  ],
};

for (const [fault, [text, code, params]] of Object.entries(REFUSED)) {
  test(`refuses ${fault}`, () => assert.rejects(readBackup(null, sourceOf(text)), { code, ...(params && { params }) }));
}

test("refuses deep nesting and an endless value without reading on", async () => {
  for (const [start, filler, limit] of [
    ["[", "[", 1],
    ['["', "x", BACKUP_LIMITS.recordBytes / 2 ** 16 + 2],
  ]) {
    let read = 0;
    async function* chunks() {
      yield `${OPENING},"images":${start}`;
      while (++read) yield filler.repeat(2 ** 16);
    }
    await assert.rejects(readBackup(null, { size: 1, chunks }), { code: "backupMalformed" });
    assert.ok(read <= limit, `read ${read} chunks`);
  }
});

test("refuses a file over the size limit", () => {
  checkFileSize(BACKUP_LIMITS.fileBytes);
  assert.throws(() => checkFileSize(BACKUP_LIMITS.fileBytes + 1), { code: "backupTooLarge", params: { max: 512 } });
});

test("accepts a helper's sale, which has no cash figures and may name an item that is gone", async () => {
  const text = edited(({ sales: [sale] }) => {
    Object.assign(sale, { received: null, change: null, reservationId: randomUUID() });
    sale.lines[0].itemId = sale.moves[0].itemId = randomUUID();
  });
  assert.equal((await readBackup(null, sourceOf(text))).saleCount, 4);
});

test("progress rises to 1", async () => {
  const steps = [];
  await readBackup(null, sourceOf(VERSION_1), { onProgress: (part) => steps.push(part) });
  assert.ok(steps.length > 3 && steps.every((part, index) => part > (steps[index - 1] ?? 0)));
  assert.equal(steps.at(-1), 1);
});
