import { useTranslation } from "react-i18next";
import { z } from "zod";
import { withLine } from "../../../core/cart";
import { countField, optionalField, yenField } from "../../../core/fields";
import { LIMITS } from "../../../core/limits";
import { formatYen } from "../../../core/numbers";
import { price, whole } from "../../../core/schemas";
import { useSchemaForm } from "../../components/hooks/useSchemaForm";
import { Field } from "../../components/molecules/Field";
import { FormSheet } from "../../components/molecules/FormSheet";
import { editCart } from "../../state/cart";

const schema = z.object({ qty: countField(whole(0, LIMITS.qty)), price: optionalField(yenField(price)) });

/** Types a line's quantity, or a price for this sale only. */
export function LineSheet({ line, listPrice, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(schema, {
    qty: String(line.qty),
    price: line.unitPrice === listPrice ? "" : String(line.unitPrice),
  });
  const save = (change) => editCart((cart) => withLine(cart, line.itemId, change));
  return (
    <FormSheet testID="line-save" title={line.nameSnapshot} form={form} onSave={save} onClose={onClose}>
      <Field
        form={form}
        name="qty"
        testID="line-qty"
        label={t("common.quantity")}
        inputMode="numeric"
        selectTextOnFocus
      />
      <Field
        form={form}
        name="price"
        testID="line-price"
        label={t("register.linePrice")}
        hint={t("register.linePriceHint", { price: formatYen(listPrice) })}
        placeholder={String(listPrice)}
        inputMode="numeric"
        selectTextOnFocus
      />
    </FormSheet>
  );
}
