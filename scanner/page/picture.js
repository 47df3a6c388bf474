import { LONGEST_SIDE, SCAN_ERRORS, SCAN_LIMITS } from "../../core/menuProtocol.js";

const BYTES_PER_BASE64_CHARACTER = 3 / 4;

export class PictureError extends Error {
  constructor(code) {
    super(code);
    this.code = code;
  }
}

// `load` fires once the header is read, so a picture's size is known before its pixels take any memory.
const open = (url) =>
  new Promise((resolve, reject) => {
    const image = new Image();
    image.onload = () => resolve(image);
    image.onerror = () => reject(new PictureError(SCAN_ERRORS.unreadable));
    image.src = url;
  });

/** Turns a data URL into upright RGBA pixels on white, shrunk to a size worth reading. */
export async function loadPicture(url) {
  if (typeof url !== "string") throw new PictureError(SCAN_ERRORS.unreadable);
  if (url.length * BYTES_PER_BASE64_CHARACTER > SCAN_LIMITS.bytes) throw new PictureError(SCAN_ERRORS.tooLarge);
  const image = await open(url);
  const original = { width: image.naturalWidth, height: image.naturalHeight };
  if (original.width * original.height > SCAN_LIMITS.pixels) throw new PictureError(SCAN_ERRORS.tooLarge);

  const scale = Math.min(1, LONGEST_SIDE / Math.max(original.width, original.height));
  const [width, height] = [original.width, original.height].map((side) => Math.max(1, Math.round(side * scale)));
  const context = new OffscreenCanvas(width, height).getContext("2d", { willReadFrequently: true });
  context.fillStyle = "white";
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = "high";
  context.drawImage(image, 0, 0, width, height);
  const { data } = context.getImageData(0, 0, width, height);
  // The page is idle while the workers read, so nothing would collect these two copies of the picture.
  context.canvas.width = 0;
  image.removeAttribute("src");
  return { original, pixels: { width, height, data } };
}
