import { account } from "./account";
import { shrinkPicture } from "./pictures";

const LONG_SIDE = 2000;

/**
 * Reads a menu with the cloud model for one credit, and resolves to `{name, price}` rows, where an unread price is
 * null. The picture is shrunk and loses its metadata before it leaves. `signal` cancels.
 */
export const cloudScan = async (uri, { signal } = {}) =>
  account.scanInCloud(await shrinkPicture(uri, LONG_SIDE, 0.85), { signal });
