import { useTranslation } from "react-i18next";
import { Icon } from "../../components/atoms/Icon";
import { IconButton } from "../../components/atoms/IconButton";
import { useAction } from "../../components/hooks/useAction";
import { Row } from "../../components/molecules/Row";
import { confirm } from "../../services/confirm";
import { db } from "../../services/database";
import { deleteChecklistItem, toggleChecklistItem } from "./queries";

export function ChecklistRow({ item: { id, label, checked } }) {
  const { t } = useTranslation();
  const [toggle] = useAction(() => db.write((tx) => toggleChecklistItem(tx, id)));
  const [remove] = useAction(async () => {
    if (
      await confirm({ title: t("checklist.deleteTitle", { label }), action: t("common.delete"), destructive: true })
    ) {
      await db.write((tx) => deleteChecklistItem(tx, id));
    }
  });
  return (
    <Row
      testID="checklist-row"
      role="checkbox"
      aria-checked={checked}
      title={label}
      onPress={toggle}
      action={
        <IconButton
          testID="checklist-delete"
          icon="trash-outline"
          tone="danger"
          label={t("checklist.delete", { label })}
          onPress={remove}
        />
      }
    >
      <Icon name={checked ? "checkbox" : "square-outline"} size={26} tone={checked ? "money" : "muted"} />
    </Row>
  );
}
