import { resolve } from "node:path";
import { fileURLToPath } from "node:url";
import { z } from "zod";

const httpUrl = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ""));
const positive = z.coerce.number().int().positive();

const settings = z.object({
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65535).default(8080),
  DATA_DIR: z.string().default("data"),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "Expected a postgres:// address")
    .optional(),
  PUBLIC_URL: httpUrl.optional(),
  WEB_DIR: z.string().default(fileURLToPath(new URL("../dist/web", import.meta.url))),
  TRUST_PROXY: z.string().optional(),
  ADDRESS_RATE_LIMIT: positive.default(60_000),
  DEVICE_RATE_LIMIT: positive.default(1_200),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info"]).default("warn"),
});

/** A mistake of whoever runs the command, shown without a stack trace. */
export class UsageError extends Error {}

/** Validates the environment. An empty variable counts as unset. */
export function readConfig(environment) {
  const given = Object.entries(environment).filter(([, value]) => value !== "");
  const { data: env, error } = settings.safeParse(Object.fromEntries(given));
  if (error) throw new UsageError(`Invalid configuration:\n${z.prettifyError(error)}`);

  return {
    host: env.HOST,
    port: env.PORT,
    dataDir: resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    publicUrl: env.PUBLIC_URL,
    webDir: resolve(env.WEB_DIR),
    trustProxy: env.TRUST_PROXY ?? false,
    addressRateLimit: env.ADDRESS_RATE_LIMIT,
    deviceRateLimit: env.DEVICE_RATE_LIMIT,
    logLevel: env.LOG_LEVEL,
  };
}
