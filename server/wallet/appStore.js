import "reflect-metadata";
import { createHash, X509Certificate } from "node:crypto";
import { X509Certificate as ParsedCertificate } from "@peculiar/x509";
import { compactVerify, decodeProtectedHeader } from "jose";
import { z } from "zod";
import { ApiError } from "../errors.js";

const LEAF_OID = "1.2.840.113635.100.6.11.1";
const INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1";

const header = z.object({ x5c: z.array(z.string()).length(3) });

const isIssuedBy = (certificate, issuer) =>
  issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
const hasExtension = (certificate, oid) => new ParsedCertificate(certificate.raw).getExtension(oid) !== null;
const isValidAt = ({ validFrom, validTo }, time) => Date.parse(validFrom) <= time && time <= Date.parse(validTo);

/** The payload of a JWS that the App Store signed. Throws for any other. */
async function readSigned(jws, rootSha256) {
  const chain = header
    .parse(decodeProtectedHeader(jws))
    .x5c.map((der) => new X509Certificate(Buffer.from(der, "base64")));
  const [leaf, intermediate, root] = chain;
  const isApples =
    createHash("sha256").update(root.raw).digest("hex") === rootSha256 &&
    isIssuedBy(intermediate, root) &&
    isIssuedBy(leaf, intermediate) &&
    hasExtension(intermediate, INTERMEDIATE_OID) &&
    hasExtension(leaf, LEAF_OID);
  if (!isApples) throw new Error("The chain is not the App Store's");

  const { payload } = await compactVerify(jws, leaf.publicKey, { algorithms: ["ES256"] });
  const transaction = JSON.parse(Buffer.from(payload).toString());
  if (!chain.every((certificate) => isValidAt(certificate, transaction.signedDate))) {
    throw new Error("A certificate was not valid at signing");
  }
  return transaction;
}

/** Checks StoreKit 2 signed transactions, with no call to Apple. */
export function createAppStore({ bundleId, environment, rootSha256 }) {
  return async ({ receipt, productId, circleId }) => {
    const expected = z.object({
      transactionId: z.string(),
      bundleId: z.literal(bundleId),
      environment: z.literal(environment),
      productId: z.literal(productId),
      appAccountToken: z.string().toLowerCase().pipe(z.literal(circleId.toLowerCase())),
      quantity: z.int().positive().default(1),
      revocationDate: z.never().optional(),
    });
    try {
      const { transactionId, quantity } = expected.parse(await readSigned(receipt, rootSha256));
      return { id: transactionId, quantity };
    } catch {
      throw new ApiError(422, "receipt_invalid");
    }
  };
}
