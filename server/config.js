import { readFileSync } from "node:fs";
import { resolve } from "node:path";
import { fileURLToPath } from "node:url";
import { z } from "zod";

const APPLE_ROOT_CA_G3 = "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179";

const httpUrl = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ""));
const positive = z.coerce.number().int().positive();

const serviceAccountFile = z
  .string()
  .transform((path, context) => {
    try {
      return JSON.parse(readFileSync(path, "utf8"));
    } catch {
      // The parser's own message would quote the key.
      context.addIssue("Expected the path of a readable JSON file");
      return z.NEVER;
    }
  })
  .pipe(z.object({ client_email: z.string(), private_key: z.string(), token_uri: httpUrl }));

const settings = z
  .object({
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

    MODEL_API_KEY: z.string().optional(),
    MODEL_ID: z.string().default("claude-sonnet-5-6"),
    MODEL_BASE_URL: httpUrl.default("https://api.anthropic.com"),
    MODEL_TIMEOUT_MS: positive.max(75_000).default(60_000),

    TEST_ALLOW_LOCAL_BILLING: z.stringbool().optional(),
    APP_STORE_BUNDLE_ID: z.string().optional(),
    APP_STORE_ENVIRONMENT: z.enum(["Production", "Sandbox"]).default("Production"),
    APP_STORE_ROOT_SHA256: z.hash("sha256").toLowerCase().default(APPLE_ROOT_CA_G3),
    GOOGLE_PLAY_PACKAGE: z.string().optional(),
    GOOGLE_PLAY_KEY_FILE: serviceAccountFile.optional(),
    GOOGLE_PLAY_BASE_URL: httpUrl.default("https://androidpublisher.googleapis.com"),

    SISTER_APP_KEY: z.string().min(32).optional(),
  })
  .refine((env) => !env.GOOGLE_PLAY_PACKAGE === !env.GOOGLE_PLAY_KEY_FILE, {
    error: "Set both GOOGLE_PLAY_PACKAGE and GOOGLE_PLAY_KEY_FILE, or neither",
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
    model: env.MODEL_API_KEY && { key: env.MODEL_API_KEY, id: env.MODEL_ID, baseUrl: env.MODEL_BASE_URL },
    scanTimeoutMs: env.MODEL_TIMEOUT_MS,
    // Local receipts are free to make, so by default they count only where nothing of value is behind them.
    localBilling: env.TEST_ALLOW_LOCAL_BILLING ?? !(env.MODEL_API_KEY || env.PUBLIC_URL),
    appStore: env.APP_STORE_BUNDLE_ID && {
      bundleId: env.APP_STORE_BUNDLE_ID,
      environment: env.APP_STORE_ENVIRONMENT,
      rootSha256: env.APP_STORE_ROOT_SHA256,
    },
    googlePlay: env.GOOGLE_PLAY_PACKAGE && {
      packageName: env.GOOGLE_PLAY_PACKAGE,
      account: env.GOOGLE_PLAY_KEY_FILE,
      baseUrl: env.GOOGLE_PLAY_BASE_URL,
    },
    sisterKey: env.SISTER_APP_KEY,
  };
}
