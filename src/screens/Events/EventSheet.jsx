import { useTranslation } from "react-i18next";
import { z } from "zod";
import { date, name } from "../../../core/schemas";
import { useSchemaForm } from "../../components/hooks/useSchemaForm";
import { DateField } from "../../components/molecules/DateField";
import { Field } from "../../components/molecules/Field";
import { FormSheet } from "../../components/molecules/FormSheet";
import { addEvent, putEvent } from "../../data/events";
import { db } from "../../services/database";

/** Edits an event or, if it has no id yet, adds it and makes it active. */
export function EventSheet({ event, onClose, onAdded }) {
  const { t } = useTranslation();
  const form = useSchemaForm(z.object({ name, date }), { name: event.name, date: event.date });
  async function save(values) {
    await db.write((tx) => (event.id ? putEvent : addEvent)(tx, { ...event, ...values }));
    if (!event.id) onAdded();
  }
  return (
    <FormSheet
      testID="event-save"
      title={t(event.id ? "events.edit" : "events.add")}
      form={form}
      onSave={save}
      onClose={onClose}
    >
      <Field form={form} name="name" testID="event-name" label={t("events.name")} />
      <DateField form={form} name="date" testID="event-date" label={t("events.date")} />
    </FormSheet>
  );
}
