import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { LANGUAGES } from "../../locales/index";
import { i18n } from "../services/i18n";

export const APPEARANCES = ["system", "light", "dark"];

const deviceLanguage = () =>
  getLocales().find(({ languageCode }) => LANGUAGES.includes(languageCode))?.languageCode ?? "en";

/** Settings that cost nothing to lose. Those that touch money or privacy live in SQLite. Change with `setState`. */
export const usePreferences = create(
  persist(() => ({ language: null, appearance: "system" }), {
    name: "preferences",
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

function applyLanguage({ language }) {
  if (language && language !== i18n.language) i18n.changeLanguage(language);
}

usePreferences.subscribe(applyLanguage);

export async function loadPreferences() {
  await usePreferences.persist.rehydrate();
  // Asking for the device's languages is slow in a browser, so it is done only on the first start.
  if (!usePreferences.getState().language) usePreferences.setState({ language: deviceLanguage() });
}
