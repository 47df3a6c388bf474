import { launchImageLibraryAsync } from "expo-image-picker";
import { AppError } from "../../core/errors";
import { shrinkPicture } from "./shrinkPicture";

const JPEG_QUALITY = 0.8;

/**
 * Lets the user choose a picture, and gives it as a JPEG data URI no longer than `side` and without its location, or
 * null if they cancel. The system picker needs no permission.
 */
export async function pickPicture(side) {
  try {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: "images" });
    return assets?.[0] ? (await shrinkPicture(assets[0], side, JPEG_QUALITY)).data : null;
  } catch (cause) {
    throw new AppError("pictureUnreadable", {}, { cause });
  }
}
