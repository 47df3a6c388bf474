import { useTranslation } from "react-i18next";
import { Button } from "../../components/atoms/Button";
import { Text } from "../../components/atoms/Text";
import { useAction } from "../../components/hooks/useAction";
import { Card } from "../../components/molecules/Card";
import { confirm } from "../../services/confirm";
import { Notifier } from "../../services/Notifier";
import { moveCircleHere } from "../../services/recovery";

/** A step of its own after a restore, because it needs the network and takes something from the other phone. */
export function MoveHere() {
  const { t } = useTranslation();
  const [move, busy] = useAction(async () => {
    const question = { title: t("backup.move.confirmTitle"), message: t("backup.move.confirmBody") };
    if (!(await confirm({ ...question, action: t("backup.move.action") }))) return;
    await moveCircleHere();
    Notifier.notify(t("backup.move.done"));
  });
  return (
    <Card title={t("backup.move.title")}>
      <Text>{t("backup.move.body")}</Text>
      <Button
        soft
        testID="backup-move"
        icon="swap-horizontal"
        label={t("backup.move.action")}
        busy={busy}
        onPress={move}
      />
    </Card>
  );
}
