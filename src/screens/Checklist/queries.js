import { getSetting, setSetting } from "../../data/settings.js";

export const listChecklist = async (tx) =>
  (await tx.all("SELECT * FROM checklist_items ORDER BY sort")).map((row) => ({
    ...row,
    checked: Boolean(row.checked),
  }));

export const addChecklistItem = (tx, label) =>
  tx.run(
    `INSERT INTO checklist_items (id, label, checked, sort)
     SELECT ?, ?, 0, coalesce(max(sort), 0) + 1 FROM checklist_items`,
    [tx.newId(), label],
  );

/** Adds the starter list the first time only, so that what the seller deletes stays deleted. */
export async function startChecklist(tx, labels) {
  if (await getSetting(tx, "checklistStarted")) return;
  for (const label of labels) await addChecklistItem(tx, label);
  await setSetting(tx, "checklistStarted", true);
}

export const toggleChecklistItem = (tx, id) =>
  tx.run("UPDATE checklist_items SET checked = NOT checked WHERE id = ?", [id]);

export const deleteChecklistItem = (tx, id) => tx.run("DELETE FROM checklist_items WHERE id = ?", [id]);

export const resetTicks = (tx) => tx.run("UPDATE checklist_items SET checked = 0 WHERE checked");
