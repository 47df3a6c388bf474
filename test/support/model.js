// A stand-in for Anthropic's Messages API, written from the types and errors of its published SDK.
import { z } from "zod";
import { startStandIn } from "./standIn.js";

const KEY = "test-model-key";

export const MENU_ROWS = [
  { name: "星降る夜の図書館", price: 500 },
  { name: "新刊セット", price: 1000 },
  { name: "無配ペーパー", price: 0 },
];

const description = z.string().optional();
// The part of JSON Schema that structured output accepts.
const schema = z.lazy(() =>
  z.union([
    z.strictObject({ type: z.enum(["string", "integer", "null"]), description }),
    z.strictObject({ anyOf: z.array(schema), description }),
    z.strictObject({ type: z.literal("array"), items: schema }),
    z.strictObject({
      type: z.literal("object"),
      properties: z.record(z.string(), schema),
      required: z.array(z.string()),
      additionalProperties: z.literal(false),
    }),
  ]),
);
const source = z.strictObject({ type: z.literal("base64"), media_type: z.literal("image/jpeg"), data: z.string() });
const content = z.tuple([
  z.strictObject({ type: z.literal("image"), source }),
  z.strictObject({ type: z.literal("text"), text: z.string() }),
]);
const messagesRequest = z.object({
  method: z.literal("POST"),
  path: z.literal("/v1/messages"),
  headers: z.object({ authorization: z.literal(`Bearer ${KEY}`), "anthropic-version": z.literal("2026-10-21") }),
  body: z.strictObject({
    model: z.literal("claude-sonnet-5-6"),
    max_tokens: z.int().positive(),
    system: z.string(),
    output_config: z.strictObject({ format: z.strictObject({ type: z.literal("json_schema"), schema }) }),
    messages: z.tuple([z.strictObject({ role: z.literal("user"), content })]),
  }),
});

/** An answer whose text block comes second, as it does after thinking. */
export const says = (text, stop_reason = "end_turn") => ({
  body: {
    type: "message",
    stop_reason,
    content: [
      { type: "thinking", thinking: "" },
      { type: "text", text },
    ],
  },
});

export const reads = (rows, stopReason) => says(JSON.stringify({ rows }), stopReason);

export const fails = (status, { errorCode, headers } = {}) => ({
  status,
  headers,
  body: { type: "error", error: { message: "No", details: errorCode && { error_code: errorCode } } },
});

export const NEVER = new Promise(() => {});
const twice = (reply) => [reply, reply];

/** Every way that one scan fails: all the replies that it draws, and the code that the app then gets. */
export const MODEL_FAILURES = {
  timeout: { replies: [NEVER], code: "scan_timeout" },
  refusal: { replies: [reads(MENU_ROWS, "refusal")], code: "scan_refused" },
  max_tokens: { replies: [reads(MENU_ROWS, "max_tokens")], code: "scan_failed" },
  schema_enforcement_failed: { replies: [reads(MENU_ROWS, "schema_enforcement_failed")], code: "scan_failed" },
  "an unknown stop reason": { replies: [reads(MENU_ROWS, "something_new")], code: "scan_failed" },
  "no rows": { replies: [reads([])], code: "scan_empty" },
  "no valid row": { replies: [reads([{ name: " ", price: 500 }, 7])], code: "scan_empty" },
  "text that is not JSON": { replies: [says("星降る夜 500")], code: "scan_failed" },
  "no text block": { replies: [{ body: { stop_reason: "end_turn", content: [] } }], code: "scan_failed" },
  "a proxy's page": { replies: [{ body: "<html>" }], code: "scan_failed" },
  "a cut connection": { replies: twice({ drop: true }), code: "scan_failed" },
  "status 400": { replies: [fails(400)], code: "scan_failed" },
  "status 401": { replies: [fails(401)], code: "scan_unavailable" },
  "status 408": { replies: twice(fails(408)), code: "scan_failed" },
  "status 409": { replies: twice(fails(409)), code: "scan_failed" },
  "status 429": { replies: twice(fails(429)), code: "scan_failed" },
  "status 529": { replies: twice(fails(529)), code: "scan_failed" },
  "a long retry-after": { replies: [fails(429, { headers: { "retry-after": "3600" } })], code: "scan_failed" },
  "a spend limit": { replies: [fails(429, { errorCode: "enforced_spend_limit_reached" })], code: "scan_unavailable" },
};

/**
 * `env` points a server at the stand-in. `play(...replies)` queues replies, or promises or functions for them; with
 * none queued it reads `MENU_ROWS`. `images` holds each JPEG received.
 */
export async function startModel() {
  const script = [];
  const images = [];
  const { url, close } = await startStandIn((request) => {
    const { body } = messagesRequest.parse({ ...request, body: JSON.parse(request.body) });
    images.push(Buffer.from(body.messages[0].content[0].source.data, "base64"));
    const reply = script.shift() ?? reads(MENU_ROWS);
    return typeof reply === "function" ? reply() : reply;
  });

  /** Queues a reply that waits: `arrived` resolves when it is asked for, and `release(reply)` sends it. */
  function pause() {
    let release;
    const released = new Promise((resolve) => (release = resolve));
    const arrived = new Promise((resolve) => script.push(() => (resolve(), released)));
    return { arrived, release: (reply = reads(MENU_ROWS)) => release(reply) };
  }

  return {
    env: { MODEL_API_KEY: KEY, MODEL_BASE_URL: url },
    images,
    play: (...replies) => script.push(...replies),
    pause,
    close,
  };
}
