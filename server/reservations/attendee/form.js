import { z } from "zod";
import { parseCount } from "../../../core/numbers.js";
import { RESERVATION_LIMITS } from "../../../core/reservations.js";
import { requiredText } from "../../../core/schemas.js";
import { sumOf } from "../../../core/tax.js";
import { ApiError } from "../../errors.js";

export const QTY_PREFIX = "qty-";

const key = z.string().regex(/^[0-9a-f]{32}$/);
const fields = z.object({ formKey: key }).catchall(z.string());
const nickname = requiredText(RESERVATION_LIMITS.nickname);

export const isKey = (value) => key.safeParse(value).success;

function problemOf(lines, hasNickname) {
  if (lines.some(({ qty }) => qty === null || qty > RESERVATION_LIMITS.qty)) return "badQuantity";
  if (sumOf(lines, ({ qty }) => qty) > RESERVATION_LIMITS.copies) return "badQuantity";
  if (lines.length === 0) return "nothingChosen";
  return hasNickname ? null : "badNickname";
}

/** Reads a posted form. `typed` is what to show again, and `problem` names what the attendee must mend, if anything. */
export function readForm(body) {
  const { data: typed } = fields.safeParse(body);
  if (!typed) throw new ApiError(400, "invalid_request");
  const lines = Object.entries(typed)
    .filter(([field, value]) => field.startsWith(QTY_PREFIX) && value !== "")
    .map(([field, value]) => ({ itemId: field.slice(QTY_PREFIX.length), qty: parseCount(value) }))
    .filter(({ qty }) => qty !== 0);
  const { data, success } = nickname.safeParse(typed.nickname);
  return { typed, formKey: typed.formKey, nickname: data, lines, problem: problemOf(lines, success) };
}
