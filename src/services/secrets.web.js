// A browser has no keychain, and localStorage can lose a write when the browser is killed.
import { db } from "./database";

export const getSecret = async (key) =>
  (await db.read((tx) => tx.get("SELECT value FROM secrets WHERE key = ?", [key])))?.value ?? null;

export const setSecret = (key, value) =>
  db.write((tx) => tx.run("INSERT OR REPLACE INTO secrets VALUES (?, ?)", [key, value]));
