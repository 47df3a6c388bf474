import en from "./en/index.js";
import fr from "./fr/index.js";
import ja from "./ja/index.js";
import ko from "./ko/index.js";
import zh from "./zh/index.js";

export const LANGUAGE_NAMES = { ja: "日本語", en: "English", zh: "中文", ko: "한국어", fr: "Français" };
export const LANGUAGES = Object.keys(LANGUAGE_NAMES);

// Each feature's file holds its own top-level groups, and adds its error codes to the shared `errors`.
const combine = (features) => ({
  translation: Object.assign({}, ...features, { errors: Object.assign({}, ...features.map(({ errors }) => errors)) }),
});

/** The app's text as i18next resources. */
export const RESOURCES = { ja: combine(ja), en: combine(en), zh: combine(zh), ko: combine(ko), fr: combine(fr) };
