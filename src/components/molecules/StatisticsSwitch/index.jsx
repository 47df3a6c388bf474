import { useTranslation } from "react-i18next";
import { SwitchRow } from "../SwitchRow";

/** The opt-out of usage statistics, worded the same in onboarding and Settings. */
export function StatisticsSwitch(props) {
  const { t } = useTranslation();
  return (
    <SwitchRow
      testID="statistics"
      icon="pulse-outline"
      title={t("settings.statistics")}
      subtitle={t("settings.statisticsHint")}
      {...props}
    />
  );
}
