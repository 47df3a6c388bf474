import "reflect-metadata";
import { createHash } from "node:crypto";
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from "@peculiar/x509";
import { CompactSign } from "jose";

const ALGORITHM = { name: "ECDSA", namedCurve: "P-256", hash: "SHA-256" };
const ASN1_NULL = new Uint8Array([5, 0]);

async function issue(subject, issuer, { ca, oid, notAfter = new Date("2099-01-01") }) {
  const { publicKey, privateKey } = await crypto.subtle.generateKey(ALGORITHM, false, ["sign", "verify"]);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    notBefore: new Date("2020-01-01"),
    notAfter,
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: ALGORITHM,
    extensions: [
      new BasicConstraintsExtension(ca, undefined, true),
      ...(oid ? [new Extension(oid, false, ASN1_NULL)] : []),
    ],
  });
  return { subject, privateKey, der: Buffer.from(certificate.rawData) };
}

/** A chain shaped like the App Store's, root last. `flaws` replaces the root, or options of the other two. */
export async function makeChain(flaws = {}) {
  const root = flaws.root ?? (await issue("CN=Test Root", null, { ca: true }));
  const intermediate = await issue("CN=Test Intermediate", root, {
    ca: true,
    oid: "1.2.840.113635.100.6.2.1",
    ...flaws.intermediate,
  });
  const leaf = await issue("CN=Test Leaf", intermediate, {
    ca: false,
    oid: "1.2.840.113635.100.6.11.1",
    ...flaws.leaf,
  });
  return [leaf, intermediate, root];
}

/** The settings of a server that trusts this chain's root. */
export const trusting = (chain) => ({
  APP_STORE_BUNDLE_ID: "test.booth",
  APP_STORE_ROOT_SHA256: createHash("sha256").update(chain[2].der).digest("hex"),
});

export function signTransaction(chain, fields, key = chain[0].privateKey) {
  const usual = { transactionId: crypto.randomUUID(), bundleId: "test.booth", environment: "Production", quantity: 1 };
  return new CompactSign(Buffer.from(JSON.stringify({ ...usual, signedDate: Date.now(), ...fields })))
    .setProtectedHeader({ alg: "ES256", x5c: chain.map(({ der }) => der.toString("base64")) })
    .sign(key);
}
