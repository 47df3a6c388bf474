// Pictures are stored as data URIs: a picker's file or blob address does not outlive the app or travel in a backup.
export const getImage = async (tx, id) =>
  (await tx.get("SELECT dataUri FROM images WHERE id = ?", [id]))?.dataUri ?? null;

export async function addImage(tx, dataUri) {
  const id = tx.newId();
  await tx.run("INSERT INTO images VALUES (?, ?)", [id, dataUri]);
  return id;
}

export const removeImage = (tx, id) => tx.run("DELETE FROM images WHERE id = ?", [id]);
