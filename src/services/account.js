import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";
import { createAccount } from "./createAccount";
import { db } from "./database";
import { http } from "./http";

export const account = createAccount({
  db,
  http,
  digest: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
});
