// A restore first stores what it replaces, in its own transaction, so neither can exist without the other.
import { getOwnCircle } from "../circles.js";
import { writeBackup } from "./write.js";

/** More than one, so that restoring a second wrong file does not lose what the first replaced. */
export const KEPT_COPIES = 3;

export const listSafetyCopies = (tx) => tx.all("SELECT * FROM safety_copies ORDER BY id DESC");

export async function addSafetyCopy(tx, { preferences, onProgress }) {
  const { name } = await getOwnCircle(tx);
  await tx.run("INSERT INTO safety_copies (at, circleName, size) VALUES (?, ?, 0)", [tx.now(), name]);
  const { id } = await tx.get("SELECT max(id) AS id FROM safety_copies");
  let position = 0;
  let size = 0;
  function write(text) {
    size += text.length;
    return tx.run("INSERT INTO safety_copy_parts (copyId, position, text) VALUES (?, ?, ?)", [id, position++, text]);
  }
  await writeBackup(tx, { preferences, write, onProgress });
  await tx.run("UPDATE safety_copies SET size = ? WHERE id = ?", [size, id]);
}

export const dropOldSafetyCopies = (tx) =>
  tx.run("DELETE FROM safety_copies WHERE id NOT IN (SELECT id FROM safety_copies ORDER BY id DESC LIMIT ?)", [
    KEPT_COPIES,
  ]);

/** A safety copy as a source for `readBackup`. */
export const safetyCopySource = ({ id, size }) => ({
  size,
  async *chunks(tx) {
    const sql = "SELECT text FROM safety_copy_parts WHERE copyId = ? AND position = ?";
    for (let part, position = 0; (part = await tx.get(sql, [id, position])); position++) yield part.text;
  },
});
