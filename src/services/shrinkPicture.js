import { Image } from "expo-image";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

/**
 * Gives a picture upright and no longer than `side`: `source` to draw, and `data`, a JPEG data URI with no metadata.
 * expo-image scales as it decodes, where the manipulator alone would first hold 190 MB for a 48-megapixel photo.
 */
export async function shrinkPicture({ uri }, side, quality) {
  const decoded = await Image.loadAsync(uri, { maxWidth: side, maxHeight: side });
  const source = await ImageManipulator.manipulate(decoded).renderAsync();
  const { width, height, base64 } = await source.saveAsync({
    format: SaveFormat.JPEG,
    compress: quality,
    base64: true,
  });
  return { source, width, height, data: `data:image/jpeg;base64,${base64}` };
}
