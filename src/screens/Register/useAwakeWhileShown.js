import { useFocusEffect } from "@react-navigation/native";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useCallback } from "react";
import { AppState } from "react-native";

const TAG = "register";

// A browser may refuse, for instance to save power. The screen then sleeps as usual.
const ignore = () => {};

/** Keeps the screen on while this screen shows. A browser drops the lock whenever the page is hidden. */
export function useAwakeWhileShown() {
  useFocusEffect(
    useCallback(() => {
      const stayAwake = () => activateKeepAwakeAsync(TAG).catch(ignore);
      stayAwake();
      const subscription = AppState.addEventListener("change", (state) => state === "active" && stayAwake());
      return () => {
        subscription.remove();
        deactivateKeepAwake(TAG).catch(ignore);
      };
    }, []),
  );
}
