import { useTranslation } from "react-i18next";
import { joinForm, SHARING_LIMITS } from "../../../core/sharing";
import { Button } from "../../components/atoms/Button";
import { Text } from "../../components/atoms/Text";
import { useAction } from "../../components/hooks/useAction";
import { useSchemaForm } from "../../components/hooks/useSchemaForm";
import { Card } from "../../components/molecules/Card";
import { Field } from "../../components/molecules/Field";
import { describeError } from "../../services/i18n";
import { getSync } from "../../services/sync";
import { useBooth } from "../../state/booth";

export function Start() {
  const { t } = useTranslation();
  const eventName = useBooth((state) => state.event.name);
  const ownName = useBooth((state) => state.ownCircle.name);
  const form = useSchemaForm(joinForm, {
    passphrase: "",
    name: [...ownName].slice(0, SHARING_LIMITS.memberName).join(""),
  });
  const [create, creating] = useAction(() => getSync().createSession());
  const [join, joining] = useAction(
    form.handleSubmit((values) =>
      getSync()
        .joinSession(values)
        .catch((error) => form.setError("passphrase", { message: describeError(error) })),
    ),
  );

  return (
    <>
      <Card title={t("sharing.ownerTitle")}>
        <Text tone="muted">{t("sharing.ownerHint", { name: eventName })}</Text>
        <Button
          testID="session-create"
          label={t("sharing.create")}
          busy={creating}
          disabled={joining}
          onPress={create}
        />
      </Card>
      <Card title={t("sharing.helperTitle")}>
        <Text tone="muted">{t("sharing.helperHint")}</Text>
        <Field
          form={form}
          name="passphrase"
          testID="join-passphrase"
          label={t("sharing.passphrase")}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
        <Field form={form} name="name" testID="join-name" label={t("sharing.yourName")} onSubmitEditing={join} />
        <Button testID="session-join" label={t("sharing.join")} busy={joining} disabled={creating} onPress={join} />
      </Card>
    </>
  );
}
