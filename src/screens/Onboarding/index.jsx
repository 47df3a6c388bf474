import { useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { name } from "../../../core/schemas";
import { Button } from "../../components/atoms/Button";
import { Text } from "../../components/atoms/Text";
import { useAction } from "../../components/hooks/useAction";
import { useSchemaForm } from "../../components/hooks/useSchemaForm";
import { Card } from "../../components/molecules/Card";
import { Field } from "../../components/molecules/Field";
import { Header } from "../../components/molecules/Header";
import { LanguageChoice } from "../../components/molecules/LanguageChoice";
import { Screen } from "../../components/molecules/Screen";
import { StatisticsSwitch } from "../../components/molecules/StatisticsSwitch";
import { createOwnCircle } from "../../data/circles";
import { setStatisticsOn } from "../../data/usage";
import { db } from "../../services/database";
import { usePreferences } from "../../state/preferences";

export function OnboardingScreen() {
  const { t } = useTranslation();
  const language = usePreferences((state) => state.language);
  const [statistics, setStatistics] = useState(true);
  const form = useSchemaForm(z.object({ name }), { name: "" });
  const [finish, busy] = useAction(
    form.handleSubmit((circle) =>
      db.write(async (tx) => {
        await setStatisticsOn(tx, statistics);
        await createOwnCircle(tx, { ...circle, eventName: t("onboarding.firstEvent") });
      }),
    ),
  );

  return (
    <>
      <Header title="Booth Register" />
      <Screen>
        <Text bold size="large">
          {t("onboarding.headline")}
        </Text>
        <Text tone="muted">{t("onboarding.intro")}</Text>
        <Card title={t("settings.language")}>
          <LanguageChoice value={language} onChange={(value) => usePreferences.setState({ language: value })} />
        </Card>
        <Card title={t("settings.circle")}>
          <Field
            form={form}
            name="name"
            testID="circle-name"
            label={t("settings.circleName")}
            onSubmitEditing={finish}
          />
        </Card>
        <Card flush>
          <StatisticsSwitch value={statistics} onChange={setStatistics} />
        </Card>
        <Button large testID="onboarding-done" label={t("onboarding.start")} busy={busy} onPress={finish} />
      </Screen>
    </>
  );
}
