import { getOwnCircle } from "../data/circles";
import { createHttp } from "./createHttp";
import { db } from "./database";
import { getIdentity } from "./identity";
import { serverUrl } from "./serverUrl";

export { serverUrl };

/** The app's one axios instance, as `createHttp` describes it. */
export const { http, register } = createHttp({
  baseURL: serverUrl,
  getIdentity,
  getCircle: () => db.read(getOwnCircle),
});
