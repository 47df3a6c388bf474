import { useTranslation } from "react-i18next";
import { z } from "zod";
import { optionalField, rateField } from "../../../core/fields";
import { invoiceNumber, name } from "../../../core/schemas";
import { TAX_MODES } from "../../../core/tax";
import { Banner } from "../../components/molecules/Banner";
import { Card } from "../../components/molecules/Card";
import { Choice } from "../../components/molecules/Choice";
import { Labelled } from "../../components/molecules/Labelled";
import { LanguageChoice } from "../../components/molecules/LanguageChoice";
import { QueryView } from "../../components/molecules/QueryView";
import { Screen } from "../../components/molecules/Screen";
import { StatisticsSwitch } from "../../components/molecules/StatisticsSwitch";
import { updateOwnCircle } from "../../data/circles";
import { getStatisticsOn, setStatisticsOn } from "../../data/usage";
import { db } from "../../services/database";
import { notifyError } from "../../services/Notifier";
import { useBooth } from "../../state/booth";
import { APPEARANCES, usePreferences } from "../../state/preferences";
import { useDbQuery } from "../../state/queries";
import { SettingField } from "./SettingField";

const invoiceField = optionalField(
  z
    .string()
    .transform((typed) =>
      typed
        .normalize("NFKC")
        .toUpperCase()
        .replace(/[\s\p{Pd}ー−]/gu, ""),
    )
    .pipe(invoiceNumber),
);

const saver = (field) => (value) => db.write((tx) => updateOwnCircle(tx, { [field]: value })).catch(notifyError);

export function SettingsScreen() {
  const { t } = useTranslation();
  const circle = useBooth((state) => state.ownCircle);
  const helping = useBooth((state) => !state.circle.own);
  const { language, appearance } = usePreferences();
  const statistics = useDbQuery(["statistics"], getStatisticsOn);
  return (
    <Screen>
      <Card title={t("settings.tax")}>
        {helping && <Banner tone="primary" icon="people-outline" text={t("settings.helping")} />}
        <Labelled label={t("settings.taxMode")} hint={t(`settings.taxModeHints.${circle.taxMode}`)}>
          <Choice
            label={t("settings.taxMode")}
            options={TAX_MODES.map((value) => ({
              value,
              label: t(`settings.taxModes.${value}`),
              testID: `tax-mode-${value}`,
            }))}
            value={circle.taxMode}
            onChange={saver("taxMode")}
          />
        </Labelled>
        <SettingField
          testID="tax-rate"
          label={t("settings.taxRate")}
          hint={t("settings.taxRateHint")}
          inputMode="decimal"
          rule={rateField}
          stored={String(circle.taxRate / 100)}
          onSave={saver("taxRate")}
        />
        <SettingField
          testID="invoice-number"
          label={t("settings.invoiceNumber")}
          hint={t("settings.invoiceHint")}
          autoCapitalize="characters"
          rule={invoiceField}
          stored={circle.invoiceNumber ?? ""}
          onSave={saver("invoiceNumber")}
        />
      </Card>
      <Card title={t("settings.circle")}>
        <SettingField
          testID="circle-name"
          label={t("settings.circleName")}
          rule={name}
          stored={circle.name}
          onSave={saver("name")}
        />
      </Card>
      <Card title={t("settings.display")}>
        <Labelled label={t("settings.language")}>
          <LanguageChoice value={language} onChange={(value) => usePreferences.setState({ language: value })} />
        </Labelled>
        <Labelled label={t("settings.appearance")}>
          <Choice
            label={t("settings.appearance")}
            options={APPEARANCES.map((value) => ({
              value,
              label: t(`settings.appearances.${value}`),
              testID: `appearance-${value}`,
            }))}
            value={appearance}
            onChange={(value) => usePreferences.setState({ appearance: value })}
          />
        </Labelled>
      </Card>
      <Card flush>
        <QueryView query={statistics}>
          {(on) => (
            <StatisticsSwitch
              value={on}
              onChange={(next) => db.write((tx) => setStatisticsOn(tx, next)).catch(notifyError)}
            />
          )}
        </QueryView>
      </Card>
    </Screen>
  );
}
