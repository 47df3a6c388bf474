// A stand-in for Google's token endpoint and the Play Developer API, written from the types of its published client.
import assert from "node:assert/strict";
import { generateKeyPairSync, randomUUID } from "node:crypto";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { jwtVerify } from "jose";
import { startStandIn } from "./standIn.js";

const ACCOUNT = "billing@example.test";
const PURCHASES = "/androidpublisher/v3/applications/test.booth/purchases";
const LOOK_UP = new RegExp(`^GET ${PURCHASES}/productsv2/tokens/([^/]+)$`);
const CONSUME = new RegExp(`^POST ${PURCHASES}/products/(\\w+)/tokens/([^/]+):consume$`);

/** `outages` maps `token`, `lookUp` or `consume` to the status that its next call gets. */
export async function startGooglePlay(folder) {
  const { publicKey, privateKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });
  const purchases = new Map();
  const outages = new Map();

  async function answer(step, work) {
    const status = outages.get(step);
    return outages.delete(step) ? { status } : work();
  }

  async function issueToken(body) {
    const form = new URLSearchParams(body);
    assert.equal(form.get("grant_type"), "urn:ietf:params:oauth:grant-type:jwt-bearer");
    const claims = { issuer: ACCOUNT, audience: `${url}/token`, maxTokenAge: "1h" };
    const { payload } = await jwtVerify(form.get("assertion"), publicKey, claims);
    assert.equal(payload.scope, "https://www.googleapis.com/auth/androidpublisher");
    return { body: { access_token: "access", expires_in: 3599 } };
  }

  function consume(productId, token) {
    const [item] = purchases.get(token).productLineItem;
    assert.equal(item.productId, productId);
    item.productOfferDetails.consumptionState = "CONSUMPTION_STATE_CONSUMED";
    return {};
  }

  const { url, close } = await startStandIn(({ method, path, headers, body }) => {
    const line = `${method} ${path}`;
    if (line === "POST /token") return answer("token", () => issueToken(body));
    assert.equal(headers.authorization, "Bearer access");
    if (CONSUME.test(line)) return answer("consume", () => consume(...CONSUME.exec(line).slice(1)));
    const purchase = purchases.get(LOOK_UP.exec(line)[1]);
    return answer("lookUp", () => (purchase ? { body: purchase } : { status: 400 }));
  });

  const keyFile = join(folder, "service-account.json");
  const private_key = privateKey.export({ type: "pkcs8", format: "pem" });
  await writeFile(keyFile, JSON.stringify({ client_email: ACCOUNT, private_key, token_uri: `${url}/token` }));

  return {
    env: { GOOGLE_PLAY_PACKAGE: "test.booth", GOOGLE_PLAY_KEY_FILE: keyFile, GOOGLE_PLAY_BASE_URL: url },
    outages,
    close,
    /** Gives the purchase token. */
    sell(productId, circleId, fields) {
      const token = `play.${randomUUID()}`;
      purchases.set(token, {
        purchaseStateContext: { purchaseState: "PURCHASED" },
        obfuscatedExternalAccountId: circleId,
        productLineItem: [{ productId, productOfferDetails: { quantity: 1 } }],
        ...fields,
      });
      return token;
    },
    isConsumed: (token) => "consumptionState" in purchases.get(token).productLineItem[0].productOfferDetails,
  };
}
