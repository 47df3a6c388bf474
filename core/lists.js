import { z } from "zod";

/** At most `max` entries, counted before any is checked, so that a huge list of bad ones is refused at once. */
export const listOf = (entry, max) => z.array(z.unknown()).max(max).pipe(z.array(entry));
