import { useState } from "react";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useAction } from "../../components/hooks/useAction";
import { confirmDiscard, useDiscardGuard } from "../../components/hooks/useDiscardGuard";
import { useSchemaForm } from "../../components/hooks/useSchemaForm";
import { db } from "../../services/database";
import { Notifier } from "../../services/Notifier";
import { useBooth } from "../../state/booth";
import { fillFrom, reviewSchema, saveChanges, toCandidate, toCandidates } from "./candidates";

/** Where the next text tapped on the picture goes. With no index it starts a row. */
const NEW_ROW = { index: null, field: "name" };

/** The review's form and what can be done to it. `onRestart` returns to the choice of picture. */
export function useReview(menu, shelf, onRestart) {
  const { t } = useTranslation();
  const [initial] = useState(() => ({ rows: toCandidates(menu) }));
  const form = useSchemaForm(reviewSchema(shelf), initial);
  const { fields, append } = useFieldArray({ control: form.control, name: "rows" });
  const [target, setTarget] = useState(NEW_ROW);
  const { isDirty, isSubmitted } = form.formState;
  const worthKeeping = isDirty || Boolean(menu.paid);
  const leave = useDiscardGuard(worthKeeping);

  function put(index, candidate) {
    form.setValue(`rows.${index}`, candidate, { shouldDirty: true });
    if (isSubmitted) form.trigger();
  }

  /** A row that the seller works on is a row that they want, so a change also ticks it. */
  const change = (index, candidate) => put(index, { ...candidate, ticked: true });

  /** Puts a tapped line where `target` points. Gives false if it had nothing for that field. */
  function fill(line) {
    const isNew = target.index === null;
    const filled = fillFrom(isNew ? toCandidate() : form.getValues(`rows.${target.index}`), target.field, line);
    if (!filled) return false;
    if (isNew) append(filled, { shouldFocus: false });
    else change(target.index, filled);
    const missing = ["name", "price"].find((field) => !filled[field]);
    setTarget({ index: target.index ?? fields.length, field: missing ?? target.field });
    return true;
  }

  const [save, saving] = useAction(
    form.handleSubmit(async ({ changes }) => {
      await db.write((tx) => saveChanges(tx, useBooth.getState().ownCircle.id, changes));
      const updated = changes.filter(({ id }) => id).length;
      Notifier.notify(t("common.saved"), t("scan.saved", { added: changes.length - updated, updated }));
      leave();
    }),
  );

  return {
    form,
    rows: fields,
    shelf,
    target,
    put,
    change,
    fill,
    save,
    saving,
    aim: (index, field) => setTarget({ index, field }),
    aimAtNew: () => setTarget(NEW_ROW),
    addBlank: () => append(toCandidate(), { focusName: `rows.${fields.length}.name` }),
    restart: async () => (!worthKeeping || (await confirmDiscard())) && onRestart(),
  };
}
