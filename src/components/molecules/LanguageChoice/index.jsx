import { useTranslation } from "react-i18next";
import { LANGUAGE_NAMES, LANGUAGES } from "../../../../locales/index";
import { Choice } from "../Choice";

/** The five languages, each under its own name. Test ids are `<testID>-<code>`. */
export function LanguageChoice({ testID = "language", ...props }) {
  const { t } = useTranslation();
  const options = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value], testID: `${testID}-${value}` }));
  return <Choice label={t("settings.language")} options={options} {...props} />;
}
