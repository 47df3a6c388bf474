import { useTranslation } from "react-i18next";
import { Text } from "../../components/atoms/Text";
import { Card } from "../../components/molecules/Card";
import { Screen } from "../../components/molecules/Screen";

export function TipsScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      {Object.entries(t("tips", { returnObjects: true })).map(([key, { title, body }]) => (
        <Card key={key} testID="tip" title={title}>
          <Text>{body}</Text>
        </Card>
      ))}
    </Screen>
  );
}
