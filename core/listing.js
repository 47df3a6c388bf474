import { z } from "zod";
import { date, name, text } from "./schemas.js";

export const MAX_LISTING_IMAGES = 4;

/** What the seller types on the Listing screen. */
export const listingForm = z.object({ space: text(40), description: text(500) });

/** What is published, apart from the images. */
export const listingDetails = listingForm.extend({ name, eventName: name, eventDate: date });
