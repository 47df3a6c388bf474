import { useStore } from "zustand";
import { describeError } from "../services/i18n";
import { getSync } from "../services/sync";

/** Why the last sync stopped, as text, or null. `offlineText` is for when the server could not be reached. */
export function useSyncProblem(offlineText) {
  const error = useStore(getSync().status, (status) => status.error);
  return error && (error.code === "offline" ? offlineText : describeError(error));
}
