import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../atoms/Button";
import { useAction } from "../../hooks/useAction";
import { confirmDiscard } from "../../hooks/useDiscardGuard";
import { Sheet } from "../Sheet";

/**
 * A `Sheet` around a `useSchemaForm` form, with a Save button that takes `testID`. It closes once `onSave(values)` has
 * succeeded, and asks before it throws typed text away.
 */
export function FormSheet({ form, title, onSave, onClose, testID, children }) {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });
  const [save, busy] = useAction(
    form.handleSubmit(async (values) => {
      await onSave(values);
      onClose();
    }),
  );
  async function close() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }
  return (
    <Sheet
      title={title}
      onClose={close}
      footer={<Button large testID={testID} label={t("common.save")} busy={busy} onPress={save} />}
    >
      {children}
    </Sheet>
  );
}
