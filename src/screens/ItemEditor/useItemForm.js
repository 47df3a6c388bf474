import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { countField, optionalField, rateField, yenField } from "../../../core/fields";
import { LIMITS } from "../../../core/limits";
import { components, name, price, whole } from "../../../core/schemas";
import { useAction } from "../../components/hooks/useAction";
import { useDiscardGuard } from "../../components/hooks/useDiscardGuard";
import { useSchemaForm } from "../../components/hooks/useSchemaForm";
import { deleteItem, saveItem } from "../../data/items";
import { confirm } from "../../services/confirm";
import { db } from "../../services/database";
import { useBooth } from "../../state/booth";

const common = { name, price: yenField(price), adult: z.boolean(), image: z.string().nullish() };

// A set has no stock, rate or consignment flag of its own.
const schema = z.discriminatedUnion("isSet", [
  z.object({ ...common, isSet: z.literal(true), components }),
  z.object({
    ...common,
    isSet: z.literal(false),
    stock: optionalField(countField(whole(0, LIMITS.stock)), 0),
    taxRate: optionalField(rateField),
    consignment: z.boolean(),
  }),
]);

const stockText = (item) => String(Math.max(0, item.stock));

const typedValues = (item) => ({
  name: item?.name ?? "",
  price: item ? String(item.price) : "",
  stock: item ? stockText(item) : "",
  taxRate: item?.taxRate == null ? "" : String(item.taxRate / 100),
  consignment: item?.consignment ?? false,
  adult: item?.adult ?? false,
  isSet: Boolean(item?.components),
  components: item?.components ?? [],
  image: undefined,
});

/** The item editor's form, for `item` or for a new one. */
export function useItemForm(item) {
  const { t } = useTranslation();
  const [initial] = useState(() => typedValues(item));
  const form = useSchemaForm(schema, initial);
  const { isDirty, dirtyFields } = form.formState;
  const leave = useDiscardGuard(isDirty);

  // Sales go on while the editor is open. An untouched stock field follows them, and is not saved.
  const currentStock = item && stockText(item);
  useEffect(() => {
    if (currentStock && !form.getFieldState("stock").isDirty) form.resetField("stock", { defaultValue: currentStock });
  }, [form, currentStock]);

  const [save, saving] = useAction(
    form.handleSubmit(async ({ isSet, stock, ...fields }) => {
      const counted = !isSet && dirtyFields.stock && { stock };
      const circleId = useBooth.getState().ownCircle.id;
      await db.write((tx) => saveItem(tx, { id: item?.id, circleId, components: null, ...fields, ...counted }));
      leave();
    }),
  );

  const [remove] = useAction(async () => {
    const question = { title: t("items.deleteTitle", { name: item.name }), message: t("items.deleteBody") };
    if (!(await confirm({ ...question, action: t("common.delete"), destructive: true }))) return;
    await db.write((tx) => deleteItem(tx, item.id));
    leave();
  });

  return { form, save, saving, remove };
}
