import axios from "axios";
import axiosRetry, { exponentialDelay, retryAfter } from "axios-retry";
import { scanFailure } from "./failures.js";
import { ROWS_SCHEMA, SYSTEM_PROMPT, USER_PROMPT } from "./prompt.js";
import { readRows } from "./rows.js";

const API_VERSION = "2026-10-21";
const MAX_TOKENS = 16_000;
const LONGEST_RETRY_WAIT_MS = 20_000;
// Our key, account or model id: trying again cannot help, and the app must not take the 401 for its own.
const OUR_FAULT = [401, 402, 403, 404];

const causeOf = (response) => response?.data?.error?.details?.error_code;
const isSpendLimit = (response) => /spend_limit/.test(causeOf(response));

function isWorthRetrying(error) {
  const { response } = error;
  if (!response) return !axios.isCancel(error);
  if (isSpendLimit(response) || response.headers["x-should-retry"] === "false") return false;
  const isPassing = [408, 409, 429].includes(response.status) || response.status >= 500;
  return isPassing && retryAfter(error) <= LONGEST_RETRY_WAIT_MS;
}

function failureOf(error) {
  if (axios.isCancel(error)) return "scan_timeout";
  return OUR_FAULT.includes(error.response?.status) || isSpendLimit(error.response)
    ? "scan_unavailable"
    : "scan_failed";
}

const requestFor = (model, jpeg) => ({
  model,
  max_tokens: MAX_TOKENS,
  system: SYSTEM_PROMPT,
  output_config: { format: { type: "json_schema", schema: ROWS_SCHEMA } },
  messages: [
    {
      role: "user",
      content: [
        { type: "image", source: { type: "base64", media_type: "image/jpeg", data: jpeg.toString("base64") } },
        { type: "text", text: USER_PROMPT },
      ],
    },
  ],
});

/** Gives `readMenu(jpeg, signal)`, which resolves to at least one row or throws a scan failure. */
export function createMenuReader({ key, id, baseUrl }, log) {
  const api = axios.create({
    baseURL: baseUrl,
    headers: { authorization: `Bearer ${key}`, "anthropic-version": API_VERSION },
    maxContentLength: 1024 * 1024,
    maxRedirects: 0,
    proxy: false,
  });
  axiosRetry(api, { retries: 1, retryCondition: isWorthRetrying, retryDelay: exponentialDelay });

  // Only named fields are logged: an axios error carries the image, and a parse error quotes the menu.
  function fail(code, facts) {
    log.warn(facts, `cloud scan: ${code}`);
    throw scanFailure(code);
  }

  return async function readMenu(jpeg, signal) {
    const { data: message } = await api.post("/v1/messages", requestFor(id, jpeg), { signal }).catch((error) => {
      fail(failureOf(error), { status: error.response?.status, cause: causeOf(error.response) ?? error.code });
    });
    const stopReason = message?.stop_reason;
    if (stopReason !== "end_turn") fail(stopReason === "refusal" ? "scan_refused" : "scan_failed", { stopReason });

    let rows;
    try {
      rows = readRows(message.content.find((block) => block.type === "text").text);
    } catch {
      fail("scan_failed", { cause: "malformed answer" });
    }
    if (rows.length === 0) throw scanFailure("scan_empty");
    return rows;
  };
}
