import { useTranslation } from "react-i18next";
import { IconButton } from "../../components/atoms/IconButton";
import { Text } from "../../components/atoms/Text";
import { Card } from "../../components/molecules/Card";
import { Row } from "../../components/molecules/Row";
import { listSafetyCopies } from "../../data/backup/safetyCopies";
import { formatInstant } from "../../services/dates";
import { useDbQuery } from "../../state/queries";

export function SafetyCopies({ onRestore, onExport }) {
  const { t } = useTranslation();
  const copies = useDbQuery(["safetyCopies"], listSafetyCopies).data;
  if (!copies?.length) return null;
  return (
    <Card flush title={t("backup.copies.title")}>
      {copies.map((copy) => {
        const date = formatInstant(copy.at);
        return (
          <Row
            key={copy.id}
            testID="copy-restore"
            title={copy.circleName}
            subtitle={t("backup.copies.before", { date })}
            onPress={() => onRestore(copy)}
            action={
              <IconButton
                testID="copy-export"
                icon="share-outline"
                label={t("backup.copies.save", { date })}
                onPress={() => onExport(copy)}
              />
            }
          >
            <Text bold tone="primary">
              {t("backup.copies.restore")}
            </Text>
          </Row>
        );
      })}
    </Card>
  );
}
