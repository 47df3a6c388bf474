import { businessDate } from "./dates.js";

export const LAUNCH = "launch";
export const MAX_USAGE_ROWS = 1000;

/** Counts older than this are neither sent nor accepted. */
export const USAGE_DAYS = 30;

/** The date in Japan some days before an instant. */
export const daysBefore = (instant, days) => businessDate(new Date(instant).getTime() - days * 86_400_000);
