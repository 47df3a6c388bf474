import { FontDisplay, loadAsync } from "expo-font";
import { Platform } from "react-native";

// English and French use the Japanese font too, since most item names are Japanese.
const SCRIPTS = { zh: "SC", ko: "KR" };
const FILES = {
  JP: () => [
    require("../assets/generated/NotoSansJP_400Regular.ttf"),
    require("../assets/generated/NotoSansJP_700Bold.ttf"),
  ],
  SC: () => [
    require("../assets/generated/NotoSansSC_400Regular.ttf"),
    require("../assets/generated/NotoSansSC_700Bold.ttf"),
  ],
  KR: () => [
    require("../assets/generated/NotoSansKR_400Regular.ttf"),
    require("../assets/generated/NotoSansKR_700Bold.ttf"),
  ],
};

export const scriptOf = (language) => SCRIPTS[language] ?? "JP";

export function loadFont(script) {
  const [regular, bold] = FILES[script]().map((uri) => ({ uri, display: FontDisplay.SWAP }));
  return loadAsync({ [`Noto${script}`]: regular, [`Noto${script}Bold`]: bold });
}

/** A browser falls back by itself until a font arrives. A phone may name a font only once it has loaded. */
export const FALLS_BACK = Platform.OS === "web";

/** The regular and bold text styles for a script. */
export function fontStyles(script, loaded) {
  if (FALLS_BACK) {
    const stack = (family) => `${family}, system-ui, sans-serif`;
    return {
      regular: { fontFamily: stack(`Noto${script}`) },
      bold: { fontFamily: stack(`Noto${script}Bold`), fontWeight: "700" },
    };
  }
  return loaded
    ? { regular: { fontFamily: `Noto${script}` }, bold: { fontFamily: `Noto${script}Bold` } }
    : { regular: {}, bold: { fontWeight: "700" } };
}
