import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { expense as stored, EXPENSE_CATEGORIES } from "../../../core/books";
import { yenField } from "../../../core/fields";
import { useSchemaForm } from "../../components/hooks/useSchemaForm";
import { Choice } from "../../components/molecules/Choice";
import { DateField } from "../../components/molecules/DateField";
import { Field } from "../../components/molecules/Field";
import { FormSheet } from "../../components/molecules/FormSheet";
import { Labelled } from "../../components/molecules/Labelled";
import { db } from "../../services/database";
import { putExpense } from "./queries";

const schema = stored.extend({ amount: yenField(stored.shape.amount) });

/** Edits an expense. One with no amount yet is new. */
export function ExpenseSheet({ expense, onSaved, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(schema, { ...expense, amount: String(expense.amount ?? "") });
  const { field: category } = useController({ control: form.control, name: "category" });
  async function save(values) {
    await db.write((tx) => putExpense(tx, values));
    onSaved(values);
  }
  return (
    <FormSheet
      testID="expense-save"
      title={t(expense.amount ? "expenses.edit" : "expenses.add")}
      form={form}
      onSave={save}
      onClose={onClose}
    >
      <Field form={form} name="amount" testID="expense-amount" inputMode="numeric" label={t("expenses.amount")} />
      <Labelled label={t("expenses.category")}>
        <Choice
          label={t("expenses.category")}
          options={EXPENSE_CATEGORIES.map((value) => ({
            value,
            label: t(`expenses.categories.${value}`),
            testID: `category-${value}`,
          }))}
          value={category.value}
          onChange={category.onChange}
        />
      </Labelled>
      <DateField form={form} name="date" testID="expense-date" label={t("expenses.date")} />
      <Field form={form} name="note" testID="expense-note" label={t("expenses.note")} />
    </FormSheet>
  );
}
