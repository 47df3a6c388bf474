import { createHash } from "node:crypto";

/** Tokens and keys are long and random, so a fast hash protects them at rest. */
export const hashSecret = (secret) => createHash("sha256").update(secret).digest("hex");

export const bearerToken = (request) => /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
