import { useTranslation } from "react-i18next";
import { Button } from "../../components/atoms/Button";
import { Text } from "../../components/atoms/Text";
import { Banner } from "../../components/molecules/Banner";
import { BusyDialog } from "../../components/molecules/BusyDialog";
import { Card } from "../../components/molecules/Card";
import { Screen } from "../../components/molecules/Screen";
import { describeError } from "../../services/i18n";
import { MoveHere } from "./MoveHere";
import { SafetyCopies } from "./SafetyCopies";
import { useBackup } from "./useBackup";

function Outcome({ error }) {
  const { t } = useTranslation();
  return error ? (
    <Banner testID="backup-problem" tone="danger" text={`${describeError(error)}\n${t("backup.unchanged")}`} />
  ) : (
    <Banner testID="backup-restored" tone="money" icon="checkmark-circle" text={t("backup.restored")} />
  );
}

export function BackupScreen() {
  const { t } = useTranslation();
  const { progress, outcome, ...actions } = useBackup();
  return (
    <Screen footer={outcome && <Outcome {...outcome} />}>
      <Card title={t("backup.exportTitle")}>
        <Text>{t("backup.exportBody")}</Text>
        <Text size="caption" bold tone="warning">
          {t("backup.private")}
        </Text>
        <Button testID="backup-export" icon="share-outline" label={t("backup.export")} onPress={actions.exportBackup} />
      </Card>
      <Card title={t("backup.restoreTitle")}>
        <Text>{t("backup.restoreBody")}</Text>
        <Button
          soft
          testID="backup-restore"
          icon="folder-open-outline"
          label={t("backup.restore")}
          onPress={actions.restoreFile}
        />
      </Card>
      <MoveHere />
      <SafetyCopies onRestore={actions.restoreCopy} onExport={actions.exportCopy} />
      <BusyDialog progress={progress} />
    </Screen>
  );
}
