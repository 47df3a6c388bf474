import { useEffect, useMemo, useState } from "react";
import { useColorScheme } from "react-native";
import { FALLS_BACK, fontStyles, loadFont, scriptOf } from "../services/fonts";
import { createTheme } from "../theme";
import { usePreferences } from "./preferences";

/** The theme for the chosen appearance and language. The language's font loads behind the first screen. */
export function useAppTheme() {
  const { appearance, language } = usePreferences();
  const system = useColorScheme();
  const scheme = (appearance === "system" ? system : appearance) === "dark" ? "dark" : "light";
  const script = scriptOf(language);
  const [loadedScript, setLoadedScript] = useState(null);

  useEffect(() => {
    // Without its font the app keeps the system's, which is all that a failure costs.
    loadFont(script).then(
      () => FALLS_BACK || setLoadedScript(script),
      () => {},
    );
  }, [script]);

  const loaded = loadedScript === script;
  return useMemo(() => createTheme(scheme, fontStyles(script, loaded)), [scheme, script, loaded]);
}
