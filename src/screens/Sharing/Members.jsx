import { useTranslation } from "react-i18next";
import { IconButton } from "../../components/atoms/IconButton";
import { useAction } from "../../components/hooks/useAction";
import { Card } from "../../components/molecules/Card";
import { Row } from "../../components/molecules/Row";
import { confirm } from "../../services/confirm";
import { getSync } from "../../services/sync";

export function Members({ session: { id: ownId, role, circle, members } }) {
  const { t } = useTranslation();
  const [remove] = useAction(async ({ id, name }) => {
    const question = { title: t("sharing.removeTitle", { name }), message: t("sharing.removeBody") };
    if (await confirm({ ...question, action: t("sharing.removeAction"), destructive: true })) {
      await getSync().removeMember(id);
    }
  });

  return (
    <Card flush title={t("sharing.members")}>
      <Row icon="star-outline" title={circle.name} subtitle={t("sharing.owner")} />
      {members.map((member) => (
        <Row
          key={member.id}
          testID="member-row"
          icon="person-outline"
          title={member.name}
          subtitle={t(member.id === ownId ? "sharing.you" : "sharing.helper")}
          action={
            role === "owner" && (
              <IconButton
                testID="member-remove"
                icon="person-remove-outline"
                tone="danger"
                label={t("sharing.remove", { name: member.name })}
                onPress={() => remove(member)}
              />
            )
          }
        />
      ))}
    </Card>
  );
}
