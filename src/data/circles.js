import { businessDate } from "../../core/dates.js";
import { DEFAULT_TAX_RATE } from "../../core/tax.js";
import { addEvent } from "./events.js";

const toCircle = (row) => row && { ...row, own: Boolean(row.own), listedInSister: Boolean(row.listedInSister) };

export const getOwnCircle = async (tx) => toCircle(await tx.get("SELECT * FROM circles WHERE own"));

export const getCircle = async (tx, id) => toCircle(await tx.get("SELECT * FROM circles WHERE id = ?", [id]));

/** Creates this device's circle with an event for today, so that the first sale needs no set-up. */
export async function createOwnCircle(tx, { name, eventName }) {
  const id = tx.newId();
  const recoveryKey = (tx.newId() + tx.newId()).replaceAll("-", "");
  const created = await tx.run(
    `INSERT INTO circles (id, own, name, taxMode, taxRate, recoveryKey) VALUES (?, 1, ?, 'included', ?, ?)
     ON CONFLICT DO NOTHING`,
    [id, name, DEFAULT_TAX_RATE, recoveryKey],
  );
  if (created) await addEvent(tx, { circleId: id, name: eventName, type: "other", date: businessDate(tx.now()) });
  return getOwnCircle(tx);
}

/** Changes any of `name`, `taxMode`, `taxRate`, `invoiceNumber`, `listedInSister` and `sisterConsentAt`. */
export async function updateOwnCircle(tx, change) {
  const circle = { ...(await getOwnCircle(tx)), ...change };
  await tx.run(
    `UPDATE circles SET name = ?, taxMode = ?, taxRate = ?, invoiceNumber = ?, listedInSister = ?, sisterConsentAt = ?
     WHERE own`,
    [circle.name, circle.taxMode, circle.taxRate, circle.invoiceNumber, circle.listedInSister, circle.sisterConsentAt],
  );
}

/** Stores or refreshes the copy of a circle that this device helps. */
export const putHelpedCircle = (tx, { id, name, taxMode, taxRate, invoiceNumber = null }) =>
  tx.run(
    `INSERT INTO circles (id, own, name, taxMode, taxRate, invoiceNumber) VALUES (?, 0, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET
       (name, taxMode, taxRate, invoiceNumber) = (excluded.name, excluded.taxMode, excluded.taxRate, excluded.invoiceNumber)
     WHERE NOT own`,
    [id, name, taxMode, taxRate, invoiceNumber],
  );
