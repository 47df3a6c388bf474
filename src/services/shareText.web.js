import { setStringAsync } from "expo-clipboard";
import { i18n } from "./i18n";
import { Notifier } from "./Notifier";

/** Opens the share sheet, or copies the text where the browser has none. */
export async function shareText(text) {
  if (navigator.share) {
    await navigator.share({ text }).catch((error) => {
      if (error.name !== "AbortError") throw error;
    });
  } else {
    await setStringAsync(text);
    Notifier.notify(i18n.t("common.copied"));
  }
}
