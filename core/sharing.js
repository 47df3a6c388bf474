// What the app and the server say to each other about staff sharing and stock.
import { z } from "zod";
import { LIMITS } from "./limits.js";
import { listOf } from "./lists.js";
import { RESERVATION_STATUSES } from "./reservations.js";
import * as rules from "./schemas.js";
import { sumOf } from "./tax.js";

export const SHARING_LIMITS = {
  members: 20,
  memberName: 20,
  /** Sales in one upload, and their lines and stock moves together. The largest single sale fits. */
  uploadSales: 50,
  uploadLines: LIMITS.cartLines + LIMITS.items,
  pullSales: 100,
  snapshotItems: 2 * LIMITS.items,
  snapshotEvents: 100,
  snapshotStatuses: 5_000,
};

/** Crockford's base 32, which leaves out the letters that are mistaken for digits. */
export const PASSPHRASE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";
export const PASSPHRASE_LENGTH = 10;

export const formatPassphrase = (phrase) => `${phrase.slice(0, 5)}-${phrase.slice(5)}`;

/** Forgives case, width, spaces, hyphens (an IME types ー for one), and O, I or L for a digit. */
const normalisePassphrase = (typed) =>
  typed
    .normalize("NFKC")
    .toUpperCase()
    .replace(/[\s\-‐-―−ー]/g, "")
    .replace(/O/g, "0")
    .replace(/[IL]/g, "1");

export const joinForm = z.object({
  passphrase: rules.requiredText(40).transform(normalisePassphrase),
  name: rules.requiredText(SHARING_LIMITS.memberName),
});

export const sharedEvent = z.object({
  id: rules.id,
  name: rules.name,
  type: z.enum(["listed", "other"]),
  date: rules.date,
});

const itemCountOf = (sale) => sumOf(sale.lines, ({ qty }) => qty);

/** A sale as it is uploaded. Check it with `isSound`. */
export const uploadedSale = rules.sharedSale.extend({
  circleId: rules.id,
  itemCount: z.int(),
  lines: listOf(z.unknown(), LIMITS.cartLines).pipe(rules.sharedSale.shape.lines),
  moves: listOf(rules.sharedSale.shape.moves.element, LIMITS.items),
});

export const isSound = (sale) =>
  rules.addsUp(sale) && sale.itemCount === itemCountOf(sale) && sale.moves.every(({ qty }) => qty <= LIMITS.stock);

const pick = (record, shape) => Object.fromEntries(Object.keys(shape).map((field) => [field, record[field]]));

/** The fields of a sale that leave the device. The memo and the cash received never do. */
export const toUpload = (sale) => ({ ...pick(sale, uploadedSale.shape), itemCount: itemCountOf(sale) });

const snapshotCircle = z.object({
  name: rules.name,
  taxMode: rules.taxMode,
  taxRate: rules.taxRate,
  invoiceNumber: rules.invoiceNumber.nullable(),
});

const snapshotItem = z.object({
  id: rules.id,
  name: rules.name,
  price: rules.price,
  stock: z.int(),
  taxRate: rules.taxRate.nullable(),
  consignment: z.boolean(),
  adult: z.boolean(),
  components: listOf(z.unknown(), LIMITS.setComponents).pipe(rules.components).nullable(),
  sort: z.int(),
  deleted: z.boolean(),
});

export const toSnapshotCircle = (circle) => pick(circle, snapshotCircle.shape);
export const toSnapshotItem = (item) => pick(item, snapshotItem.shape);

function hasAllComponents(items) {
  const ids = new Set(items.map(({ id }) => id));
  return items.every((item) => item.deleted || (item.components ?? []).every(({ itemId }) => ids.has(itemId)));
}

/** The owner's items at one moment. Their stock includes every sale up to the server's change `cursor`. */
export const snapshot = z.object({
  version: z.int().min(1),
  cursor: z.int().min(0),
  circle: snapshotCircle,
  events: listOf(sharedEvent, SHARING_LIMITS.snapshotEvents),
  items: listOf(snapshotItem, SHARING_LIMITS.snapshotItems).refine(hasAllComponents),
  reservations: listOf(
    z.object({ id: rules.id, status: z.enum(RESERVATION_STATUSES) }),
    SHARING_LIMITS.snapshotStatuses,
  ),
});
