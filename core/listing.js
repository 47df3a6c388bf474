import { z } from "zod";
import { date, name, text } from "./schemas.js";

export const MAX_LISTING_IMAGES = 4;

const typed = z.object({ space: text(40), description: text(500) });

/** What the seller enters on the Listing screen. */
export const listingDraft = typed.extend({
  images: z.array(z.string().startsWith("data:image/jpeg;base64,")).max(MAX_LISTING_IMAGES),
});

/** What is published, apart from the images. */
export const listingDetails = typed.extend({ name, eventName: name, eventDate: date });
