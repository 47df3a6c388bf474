import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { checklistItem } from "../../../core/books";
import { Button } from "../../components/atoms/Button";
import { useAction } from "../../components/hooks/useAction";
import { useDiscardGuard } from "../../components/hooks/useDiscardGuard";
import { useSchemaForm } from "../../components/hooks/useSchemaForm";
import { Card } from "../../components/molecules/Card";
import { Field } from "../../components/molecules/Field";
import { db } from "../../services/database";
import { addChecklistItem } from "./queries";

const schema = checklistItem.pick({ label: true });

export function AddForm() {
  const { t } = useTranslation();
  const form = useSchemaForm(schema, { label: "" });
  useDiscardGuard(useFormState({ control: form.control }).isDirty);
  const [add] = useAction(
    form.handleSubmit(async ({ label }) => {
      await db.write((tx) => addChecklistItem(tx, label));
      form.reset();
    }),
  );
  return (
    <Card>
      <Field
        form={form}
        name="label"
        testID="checklist-label"
        label={t("checklist.label")}
        onSubmitEditing={() => add()}
      />
      <Button testID="checklist-add" icon="add" label={t("checklist.add")} onPress={add} />
    </Card>
  );
}
