// Form fields: typed text in, a value that passes the stored rule out.
import { z } from "zod";
import { LIMITS } from "./limits.js";
import { parseCount, parseRate, parseYen } from "./numbers.js";

const typed = (parse) => (rule) => z.string().trim().min(1, "required").transform(parse).pipe(rule);

export const yenField = typed(parseYen);
export const countField = typed(parseCount);
export const rateField = typed(parseRate)(z.int("notRate").max(LIMITS.taxRate, "notRate"));

/** A field that may be left blank, which gives `blank`. */
export const optionalField = (field, blank = null) =>
  z
    .string()
    .transform((value) => value.trim() || undefined)
    .pipe(field.optional())
    .transform((value) => value ?? blank);
