import sharp from "sharp";
import { z } from "zod";
import { ApiError } from "./errors.js";

const MAX_PIXELS = 25_000_000;
const LONG_SIDE = 2000;

// sharp would otherwise keep recent images in memory after their requests end.
sharp.cache(false);

/** A JPEG, PNG or WebP file in base64. Checking the signature keeps other formats away from their decoders. */
export const base64Image = z.string().regex(/^(\/9j\/|iVBORw0KGgo|UklGR)/);

/** An upright JPEG of at most 2,000 px a side, with no location or other metadata. Made in memory only. */
export async function cleanImage(base64) {
  try {
    return await sharp(Buffer.from(base64, "base64"), {
      limitInputPixels: MAX_PIXELS,
      autoOrient: true,
      failOn: "error",
    })
      .resize(LONG_SIDE, LONG_SIDE, { fit: "inside", withoutEnlargement: true })
      .flatten({ background: "white" })
      .jpeg({ quality: 85 })
      .toBuffer();
  } catch {
    throw new ApiError(422, "image_unreadable");
  }
}
