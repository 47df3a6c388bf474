import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { countedCash, DENOMINATIONS } from "../../../core/cash";
import { countField, optionalField, yenField } from "../../../core/fields";
import { LIMITS } from "../../../core/limits";
import { amount, whole } from "../../../core/schemas";
import { useAction } from "../../components/hooks/useAction";
import { useDiscardGuard } from "../../components/hooks/useDiscardGuard";
import { useSchemaForm } from "../../components/hooks/useSchemaForm";
import { db } from "../../services/database";
import { Notifier } from "../../services/Notifier";
import { saveCashBox } from "./queries";

// The form library reads a field named only by digits as a position in an array.
export const countName = (value) => `yen${value}`;
const byDenomination = (valueOf) =>
  Object.fromEntries(DENOMINATIONS.map((value) => [countName(value), valueOf(value)]));

const schema = z
  .object({
    openingFloat: optionalField(yenField(amount), 0),
    ...byDenomination(() => optionalField(countField(whole(0, LIMITS.stock)))),
  })
  .transform((fields) => ({
    openingFloat: fields.openingFloat,
    counts: Object.fromEntries(
      DENOMINATIONS.map((value) => [value, fields[countName(value)]]).filter(([, count]) => count !== null),
    ),
  }));

/** The cash box's form, with its sums as typed. `sums` is null while a field is unreadable, and `counted` until one is filled. */
export function useCashBoxForm(eventId, box) {
  const { t } = useTranslation();
  const form = useSchemaForm(schema, {
    openingFloat: box.openingFloat ? String(box.openingFloat) : "",
    ...byDenomination((value) => String(box.counts[value] ?? "")),
  });
  useDiscardGuard(form.formState.isDirty);

  const [save, saving] = useAction(
    form.handleSubmit(async (values) => {
      await db.write((tx) => saveCashBox(tx, eventId, values));
      form.reset(form.getValues());
      Notifier.notify(t("common.saved"));
    }),
  );

  const { data } = schema.safeParse(useWatch({ control: form.control }));
  const sums = data && {
    expected: data.openingFloat + box.here + box.elsewhere,
    counted: Object.keys(data.counts).length > 0 ? countedCash(data.counts) : null,
  };
  return { form, sums, save, saving };
}
