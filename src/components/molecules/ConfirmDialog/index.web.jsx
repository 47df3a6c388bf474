import { useTranslation } from "react-i18next";
import { useQuestion } from "../../../services/confirm";
import { Button } from "../../atoms/Button";
import { Text } from "../../atoms/Text";
import { Sheet } from "../Sheet";

export function ConfirmDialog() {
  const { t } = useTranslation();
  const question = useQuestion((state) => state.question);
  if (!question) return null;
  const { title, message, action, destructive, answer } = question;
  return (
    <Sheet
      title={title}
      onClose={() => answer(false)}
      footer={
        <>
          <Button
            large
            testID="confirm"
            tone={destructive ? "danger" : "primary"}
            label={action}
            onPress={() => answer(true)}
          />
          <Button soft testID="cancel" label={t("common.cancel")} onPress={() => answer(false)} />
        </>
      }
    >
      {Boolean(message) && <Text testID="confirm-message">{message}</Text>}
    </Sheet>
  );
}
