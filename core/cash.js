import { LIMITS } from "./limits.js";
import { sumOf } from "./tax.js";

/** Japan's notes and coins, largest first. */
export const DENOMINATIONS = [10000, 5000, 2000, 1000, 500, 100, 50, 10, 5, 1];

/** `counts` maps a denomination to how many of it there are. */
export const countedCash = (counts) => sumOf(DENOMINATIONS, (value) => value * (counts[value] ?? 0));

const TENDER_BUTTONS = 4;
const NOTES = [1000, 5000, 10000];

/**
 * What a buyer is likely to hand over for a total, lowest first: the total rounded up to each note, then to coins.
 * ¥1,000 stays on offer for a total of exactly ¥1,000, since that is the note in the seller's hand.
 */
export function likelyTenders(total) {
  const roundUp = (unit) => Math.max(1, Math.ceil(total / unit)) * unit;
  const withCoins = [500, 100].map(roundUp).filter((amount) => amount > total);
  return [...new Set([...NOTES.map(roundUp), ...withCoins])].slice(0, TENDER_BUTTONS).sort((a, b) => a - b);
}

/** The amount received after a key of the pad: digits, or "erase". Null is an empty field, and 0 is a number. */
export function pressKey(received, key) {
  const before = String(received ?? "");
  const digits = key === "erase" ? before.slice(0, -1) : before + key;
  if (digits === "") return null;
  return Number(digits) > LIMITS.amount ? received : Number(digits);
}
