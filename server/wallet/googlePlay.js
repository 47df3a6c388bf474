import { createPrivateKey } from "node:crypto";
import axios from "axios";
import { SignJWT } from "jose";
import { z } from "zod";
import { ApiError } from "../errors.js";
import { hashSecret } from "../secrets.js";

const SCOPE = "https://www.googleapis.com/auth/androidpublisher";
const UNKNOWN_PURCHASE = [400, 404, 410];
// The token becomes part of an address, so it must not be a dot segment.
const PURCHASE_TOKEN = /^[\w-][\w.-]*$/;

const invalid = () => new ApiError(422, "receipt_invalid");
const later = () => new ApiError(503, "purchase_later");

/** Checks purchase tokens with the Google Play Developer API. */
export function createGooglePlay({ packageName, account, baseUrl }, log) {
  const key = createPrivateKey(account.private_key);
  const google = axios.create({
    baseURL: `${baseUrl}/androidpublisher/v3/applications/${packageName}/purchases`,
    timeout: 10_000,
    maxRedirects: 0,
    proxy: false,
  });
  let access = { expiresAt: 0 };

  /** An outage, a quota or our own credentials: none of them says anything about the receipt. */
  function postpone(err) {
    log.error({ err }, "Google Play did not answer");
    if (err.response?.status === 401) access = { expiresAt: 0 };
    throw later();
  }

  async function authorize() {
    if (Date.now() >= access.expiresAt) {
      const assertion = await new SignJWT({ scope: SCOPE })
        .setProtectedHeader({ alg: "RS256", typ: "JWT" })
        .setIssuer(account.client_email)
        .setAudience(account.token_uri)
        .setIssuedAt()
        .setExpirationTime("1h")
        .sign(key);
      const form = new URLSearchParams({ grant_type: "urn:ietf:params:oauth:grant-type:jwt-bearer", assertion });
      const { data } = await google.post(account.token_uri, form).catch(postpone);
      access = { token: data.access_token, expiresAt: Date.now() + (data.expires_in - 60) * 1000 };
    }
    return { headers: { authorization: `Bearer ${access.token}` } };
  }

  return async ({ receipt, productId, circleId }) => {
    if (!PURCHASE_TOKEN.test(receipt)) throw invalid();
    const authorized = await authorize();
    const { data } = await google.get(`/productsv2/tokens/${receipt}`, authorized).catch((error) => {
      if (UNKNOWN_PURCHASE.includes(error.response?.status)) throw invalid();
      postpone(error);
    });
    if (data.purchaseStateContext?.purchaseState === "PENDING") throw later();

    const offer = z.object({ quantity: z.int().positive().default(1), consumptionState: z.string().optional() });
    const { data: purchase } = z
      .object({
        purchaseStateContext: z.object({ purchaseState: z.literal("PURCHASED") }),
        obfuscatedExternalAccountId: z.literal(circleId),
        testPurchaseContext: z.never().optional(),
        productLineItem: z.tuple([z.object({ productId: z.literal(productId), productOfferDetails: offer })]),
      })
      .safeParse(data);
    if (!purchase) throw invalid();

    const { quantity, consumptionState } = purchase.productLineItem[0].productOfferDetails;
    async function consume() {
      if (consumptionState === "CONSUMPTION_STATE_CONSUMED") return;
      await google.post(`/products/${productId}/tokens/${receipt}:consume`, {}, authorized).catch(postpone);
    }
    return { id: hashSecret(receipt), quantity, consume };
  };
}
