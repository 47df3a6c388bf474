export async function getSetting(tx, key) {
  const row = await tx.get("SELECT value FROM settings WHERE key = ?", [key]);
  return row && JSON.parse(row.value);
}

export const setSetting = (tx, key, value) =>
  tx.run("INSERT OR REPLACE INTO settings VALUES (?, ?)", [key, JSON.stringify(value)]);
