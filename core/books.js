import { z } from "zod";
import { LIMITS } from "./limits.js";
import { date, id, name, text, whole } from "./schemas.js";

export const EXPENSE_CATEGORIES = ["printing", "boothFee", "travel", "shipping", "supplies", "payout", "other"];

export const expense = z.object({
  id,
  date,
  category: z.enum(EXPENSE_CATEGORIES),
  amount: whole(1, LIMITS.amount),
  note: text(LIMITS.memo),
});

export const checklistItem = z.object({ id, label: name, checked: z.boolean(), sort: z.int() });
