import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import { AppError } from "../../core/errors";

/**
 * Re-encodes a picture upright as a JPEG data URI no longer than `side` on either edge.
 * Re-encoding drops its metadata, location included.
 */
async function shrinkPicture(uri, side, quality = 0.8) {
  const context = ImageManipulator.manipulate(uri);
  let image;
  try {
    image = await context.renderAsync();
    if (Math.max(image.width, image.height) > side) {
      const size = image.width > image.height ? { width: side } : { height: side };
      image.release();
      image = await context.resize(size).renderAsync();
    }
    const { base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality, base64: true });
    return `data:image/jpeg;base64,${base64}`;
  } catch (cause) {
    throw new AppError("pictureUnreadable", {}, { cause });
  } finally {
    image?.release();
    context.release();
  }
}

/** Lets the user choose a picture, and gives it shrunk, or null if they cancel. The system picker needs no permission. */
export async function pickPicture(side) {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: "images" });
  return assets?.[0] ? shrinkPicture(assets[0].uri, side) : null;
}
