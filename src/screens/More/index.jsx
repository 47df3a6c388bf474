import { useTranslation } from "react-i18next";
import { Text } from "../../components/atoms/Text";
import { Banner } from "../../components/molecules/Banner";
import { Card } from "../../components/molecules/Card";
import { Row } from "../../components/molecules/Row";
import { Screen } from "../../components/molecules/Screen";
import { useInstallation } from "../../services/installation";

const GROUPS = {
  day: { Events: "calendar", CashBox: "cash", Reservations: "ticket", Sharing: "people" },
  prepare: { Expenses: "receipt", Checklist: "checkbox", Tips: "bulb" },
  app: { Listing: "search", Store: "bag-handle", Backup: "archive", Settings: "settings" },
};

export function MoreScreen({ navigation }) {
  const { t } = useTranslation();
  const { offlineReady, applyUpdate } = useInstallation();
  return (
    <Screen>
      {applyUpdate && (
        <Banner testID="apply-update" tone="primary" icon="refresh" text={t("more.update")} onPress={applyUpdate} />
      )}
      {Object.entries(GROUPS).map(([group, screens]) => (
        <Card key={group} flush title={t(`more.groups.${group}`)}>
          {Object.entries(screens).map(([name, icon]) => (
            <Row
              key={name}
              testID={`more-${name.toLowerCase()}`}
              icon={`${icon}-outline`}
              title={t(`screens.${name}`)}
              subtitle={t(`more.hints.${name}`)}
              onPress={() => navigation.navigate(name)}
            />
          ))}
        </Card>
      ))}
      <Text testID={offlineReady ? "offline-ready" : undefined} size="caption" tone="muted">
        {t(offlineReady ? "more.offlineReady" : "more.offlinePending")}
      </Text>
    </Screen>
  );
}
