import { randomUUID } from "node:crypto";
import { RESERVATION_STATUSES } from "../../core/reservations.js";
import { findPage, nextChange } from "./pages.js";
import { holdLines } from "./reservedLines.js";

const toReservation = (row) =>
  row && {
    id: row.id,
    receptionNo: row.number,
    nickname: row.nickname,
    status: row.status,
    lines: JSON.parse(row.lines),
    createdAt: row.created_at,
  };

const onPage = (db, { pageSlug }) => db("reservations").where({ slug: pageSlug });

export const findByFormKey = async (db, page, formKey) =>
  toReservation(await onPage(db, page).where({ form_key: formKey }).first());

/** The reservations made from one browser that have not been cancelled. */
export const listByBrowser = (db, page, browserHash) =>
  onPage(db, page)
    .where({ browser_hash: browserHash })
    .whereNot({ status: "cancelled" })
    .select("number as receptionNo", "form_key as formKey");

export const listChanged = async (db, page, after) =>
  (await onPage(db, page).where("change", ">", after).orderBy("number")).map(toReservation);

/** Takes the page's next number and holds the copies. The caller has locked the circle. */
export async function addReservation(trx, page, { formKey, browserHash, nickname, lines }) {
  const number = page.lastNumber + 1;
  await trx("reservations").insert({
    id: randomUUID(),
    slug: page.pageSlug,
    form_key: formKey,
    browser_hash: browserHash,
    number,
    nickname,
    status: "open",
    lines: JSON.stringify(lines),
    created_at: new Date().toISOString(),
    change: await nextChange(trx, page, number),
  });
  await holdLines(trx, page.event.circleId, lines);
}

/** Takes the owner's word on `{id, status}`, releasing or holding copies to match. Other circles' ids do nothing. */
export async function applyStatuses(trx, circleId, statuses) {
  if (statuses.length === 0) return;
  const wanted = new Map(statuses.map(({ id, status }) => [id, status]));
  const rows = await trx("reservations")
    .join("reservation_pages as page", "page.slug", "reservations.slug")
    .where({ circle_id: circleId })
    .whereIn("id", [...wanted.keys()])
    .select("id", "page.slug", "status", "lines");
  const changed = rows.filter(({ id, status }) => wanted.get(id) !== status);

  for (const slug of new Set(changed.map((row) => row.slug))) {
    const change = await nextChange(trx, await findPage(trx, slug));
    for (const status of RESERVATION_STATUSES) {
      const ids = changed.filter((row) => row.slug === slug && wanted.get(row.id) === status).map(({ id }) => id);
      if (ids.length > 0) await trx("reservations").whereIn("id", ids).update({ status, change });
    }
  }
  const held = changed.flatMap(({ id, status, lines }) => {
    const sign = Number(wanted.get(id) === "open") - Number(status === "open");
    return JSON.parse(lines).map(({ itemId, qty }) => ({ itemId, qty: sign * qty }));
  });
  await holdLines(trx, circleId, held);
}
