import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import { AppError } from "../../core/errors";
import { RESOURCES } from "../../locales/index";

export const i18n = i18next.createInstance().use(initReactI18next);

i18n.init({
  resources: RESOURCES,
  lng: "ja",
  fallbackLng: "en",
  initAsync: false,
  // React draws every value as text.
  interpolation: { escapeValue: false },
});

/** What to tell the user about a failure. */
export const describeError = (error) =>
  error instanceof AppError
    ? i18n.t([`errors.${error.code}`, "errors.unexpected"], error.params)
    : i18n.t("errors.unexpected");
