// Version 1 of the backup file: a header, and a list of records for each section.
import { z } from "zod";
import { checklistItem, expense } from "../../../core/books.js";
import { DENOMINATIONS } from "../../../core/cash.js";
import { LIMITS } from "../../../core/limits.js";
import { listingDraft } from "../../../core/listing.js";
import * as rule from "../../../core/schemas.js";
import { CORRECTION_REASONS } from "../../../core/stock.js";
import { LANGUAGES } from "../../../locales/index.js";

const { id, date, name, amount, taxRate } = rule;
// Some JSON tools rewrite times in the local zone. They are stored in one form, because they are sorted as text.
const instant = z.iso.datetime({ offset: true }).transform((time) => new Date(time).toISOString());
const MB = 1024 * 1024;

export const FORMAT = "booth-register-backup";
export const VERSION = 1;
export const BACKUP_LIMITS = { fileBytes: 512 * MB, recordBytes: 16 * MB, depth: 8 };

export const header = z.object({
  format: z.literal(FORMAT),
  version: z.literal(VERSION),
  exportedAt: instant,
  language: z.enum(LANGUAGES),
  appearance: z.enum(["system", "light", "dark"]),
});

/** The settings that travel, with their rules. Any other belongs to the device, and a restore leaves it alone. */
const SETTINGS = {
  activeEventId: id,
  checklistStarted: z.boolean(),
  statisticsOptOut: z.boolean(),
  listing: listingDraft,
};

const paidInFull = ({ method, total, received, change }) =>
  received === null ? change === null : method === "cash" && change === received - total;

const sale = rule.sharedSale
  .extend({
    at: instant,
    circleId: id,
    deviceId: z.string().min(1).max(LIMITS.name),
    // No stricter than the Register, or one odd sale would make every later backup useless.
    received: z.int().nullable(),
    change: z.int().min(0).nullable(),
    memo: z.string().max(LIMITS.memo * 2),
    synced: z.boolean(),
    lines: z.array(rule.saleLine.extend({ id })).min(1).max(LIMITS.cartLines),
  })
  .refine((value) => rule.addsUp(value) && paidInFull(value), {
    error: "sums",
    when: ({ issues }) => issues.length === 0,
  });

/**
 * Each section is named after its table, and parents come first. `key` is unique (default `id`), `refs` names the
 * section that a field points into, and `json` lists the columns stored as JSON text. Rows are read `batch` at a
 * time in `order` (default `rowid`), and only those that match `where`.
 */
export const SECTIONS = {
  circles: {
    schema: z
      .object({
        id,
        own: z.boolean(),
        name,
        taxMode: rule.taxMode,
        taxRate,
        invoiceNumber: rule.invoiceNumber.nullable(),
        listedInSister: z.boolean(),
        sisterConsentAt: instant.nullable(),
        recoveryKey: z.hex().length(64).nullable(),
      })
      .refine(({ own, recoveryKey }) => !own || recoveryKey, { path: ["recoveryKey"] }),
  },
  events: {
    schema: z.object({ id, circleId: id, name, type: z.enum(["listed", "other"]), date }),
    refs: { circleId: "circles" },
  },
  settings: {
    schema: z.discriminatedUnion(
      "key",
      Object.entries(SETTINGS).map(([key, value]) => z.object({ key: z.literal(key), value })),
    ),
    columns: ["key", "value"],
    key: ["key"],
    order: ["key"],
    json: ["value"],
    where: `key IN (${Object.keys(SETTINGS).map((key) => `'${key}'`)})`,
  },
  cash_boxes: {
    schema: z.object({
      eventId: id,
      openingFloat: amount,
      counts: z.partialRecord(z.enum(DENOMINATIONS.map(String)), z.int().min(0)),
      countedAt: instant.nullable(),
    }),
    key: ["eventId"],
    refs: { eventId: "events" },
    json: ["counts"],
  },
  images: {
    // Anything but a data URI would make the app fetch an address that the file chose.
    schema: z.object({ id, dataUri: z.string().regex(/^data:image\/(?:jpeg|png|webp);base64,[A-Za-z0-9+/=]+$/) }),
    batch: 5,
  },
  items: {
    schema: z.object({
      id,
      circleId: id,
      name,
      price: rule.price,
      stock: z.int(),
      taxRate: taxRate.nullable(),
      consignment: z.boolean(),
      adult: z.boolean(),
      components: rule.components.nullable(),
      imageId: id.nullable(),
      sort: z.int(),
      deleted: z.boolean(),
    }),
    refs: { circleId: "circles", imageId: "images" },
    json: ["components"],
  },
  stock_corrections: {
    schema: z.object({ id, itemId: id, delta: z.int(), reason: z.enum(CORRECTION_REASONS), at: instant }),
    refs: { itemId: "items" },
  },
  // A sale holds its lines. Their items need not exist: the name and price are in the line.
  sales: { schema: sale, refs: { circleId: "circles", eventId: "events" } },
  reservations: {
    schema: z.object({
      id,
      eventId: id,
      receptionNo: z.int().min(1),
      nickname: name,
      status: z.enum(["open", "picked", "cancelled"]),
      createdAt: instant,
    }),
    refs: { eventId: "events" },
  },
  reservation_lines: {
    schema: z.object({ reservationId: id, itemId: id, qty: rule.qty }),
    key: ["reservationId", "itemId"],
    order: ["reservationId", "itemId"],
    refs: { reservationId: "reservations" },
  },
  reservation_settings: {
    schema: z.object({
      eventId: id,
      published: z.boolean(),
      cutoffAt: instant.nullable(),
      pageSlug: z
        .string()
        .regex(/^[\w-]{1,80}$/)
        .nullable(),
    }),
    key: ["eventId"],
    refs: { eventId: "events" },
  },
  expenses: { schema: expense },
  checklist_items: { schema: checklistItem },
};

/** Tables that a restore fills from the sales. */
export const REBUILT_TABLES = ["sale_lines", "daily_totals"];

/** Tables left out of the file, which a restore empties. A cart's id may since have become a sale's on the server. */
export const CLEARED_TABLES = ["carts"];

/** Tables left out of the file, which belong to the device and outlast a restore, or which `resetSync` resets. */
export const DEVICE_TABLES = [
  ...["secrets", "usage_counts", "safety_copies", "safety_copy_parts"],
  ...["share_sessions", "sync_state", "sync_cursors", "outbox"],
];
