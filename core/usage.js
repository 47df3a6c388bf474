import { z } from "zod";
import { businessDate } from "./dates.js";

export const LAUNCH = "launch";
export const MAX_USAGE_ROWS = 1000;

/** Counts older than this are dropped, sent or not. */
export const USAGE_DAYS = 30;

/** The date in Japan some days before an instant. */
export const daysBefore = (instant, days) => businessDate(new Date(instant).getTime() - days * 86_400_000);

/** All that usage statistics hold. A name is `launch` or a screen's, and letters only, so it can carry no figure. */
export const usageBatch = z.strictObject({
  batchId: z.uuid(),
  counts: z
    .array(
      z.strictObject({
        day: z.iso.date(),
        name: z.string().regex(/^[A-Za-z]{1,40}$/),
        count: z.int().min(1).max(100_000),
      }),
    )
    .max(MAX_USAGE_ROWS),
});
