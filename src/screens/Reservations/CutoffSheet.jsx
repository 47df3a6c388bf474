import { useTranslation } from "react-i18next";
import { z } from "zod";
import { japanInstant, japanTime } from "../../../core/reservations";
import { date } from "../../../core/schemas";
import { useSchemaForm } from "../../components/hooks/useSchemaForm";
import { DateField } from "../../components/molecules/DateField";
import { FormSheet } from "../../components/molecules/FormSheet";

const DOORS_OPEN = "10:00";

export function CutoffSheet({ event, cutoffAt, onSave, onClose }) {
  const { t } = useTranslation();
  const [day, time] = cutoffAt ? japanTime(cutoffAt).split(" ") : [event.date, DOORS_OPEN];
  const form = useSchemaForm(z.object({ day: date, time: z.iso.time("required") }), { day, time });
  return (
    <FormSheet
      testID="cutoff-save"
      title={t("reservations.cutoff")}
      form={form}
      onSave={(values) => onSave({ cutoffAt: japanInstant(values.day, values.time) })}
      onClose={onClose}
    >
      <DateField form={form} name="day" testID="cutoff-date" label={t("reservations.cutoffDate")} />
      <DateField form={form} name="time" mode="time" testID="cutoff-time" label={t("reservations.cutoffTime")} />
    </FormSheet>
  );
}
