import { randomBytes } from "node:crypto";
import sharp from "sharp";

/** A JPEG like no other, as a phone takes it: stored on its side, with the place where it was taken. */
export const makePhoto = (width = 120, height = 80) =>
  sharp(randomBytes(60 * 40 * 3), { raw: { width: 60, height: 40, channels: 3 } })
    .resize(width, height, { fit: "fill" })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "35/1 37/1 48/1" } })
    .jpeg()
    .toBuffer();
