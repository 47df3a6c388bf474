import { getRandomBytes, randomUUID } from "expo-crypto";
import { getSecret, setSecret } from "./secrets";

let identity;

async function loadOrCreate() {
  const stored = await getSecret("identity");
  if (stored) return JSON.parse(stored);
  const token = Array.from(getRandomBytes(32), (byte) => byte.toString(16).padStart(2, "0")).join("");
  const created = { deviceId: randomUUID(), token };
  await setSecret("identity", JSON.stringify(created));
  return created;
}

/** This device's `{deviceId, token}`, made on first use. No network is involved. */
export const getIdentity = () =>
  (identity ??= loadOrCreate().catch((error) => {
    identity = undefined;
    throw error;
  }));
