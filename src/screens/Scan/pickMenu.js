import {
  getMediaLibraryPermissionsAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { AppError } from "../../../core/errors";
import { LONGEST_SIDE, SCAN_ERRORS, SCAN_LIMITS } from "../../../core/menuProtocol";
import { shrinkPicture } from "../../services/shrinkPicture";

const JPEG_QUALITY = 0.92;

const SOURCES = {
  // The system's picker needs no permission, so none is asked for, but a refusal in Settings is respected.
  library: { permission: getMediaLibraryPermissionsAsync, launch: launchImageLibraryAsync, denied: "photosDenied" },
  camera: { permission: requestCameraPermissionsAsync, launch: launchCameraAsync, denied: "cameraDenied" },
};

export const isDenial = ({ code }) => Object.values(SOURCES).some(({ denied }) => denied === code);

const failAs = (code) => (cause) => Promise.reject(new AppError(code, {}, { cause }));

/** Lets the seller pick a picture from the "library" or the "camera". Gives it shrunk, or null if they cancel. */
export async function pickMenu(from) {
  const { permission, launch, denied } = SOURCES[from];
  if ((await permission()).status === "denied") throw new AppError(denied);
  const { assets } = await launch({ mediaTypes: "images" }).catch(
    failAs(from === "camera" ? "cameraFailed" : SCAN_ERRORS.unreadable),
  );
  const picked = assets?.[0];
  if (!picked) return null;
  if (picked.fileSize > SCAN_LIMITS.bytes || picked.width * picked.height > SCAN_LIMITS.pixels) {
    throw new AppError(SCAN_ERRORS.tooLarge, {
      megabytes: SCAN_LIMITS.bytes / 1e6,
      megapixels: SCAN_LIMITS.pixels / 1e6,
    });
  }
  return shrinkPicture(picked, LONGEST_SIDE, JPEG_QUALITY).catch(failAs(SCAN_ERRORS.unreadable));
}
