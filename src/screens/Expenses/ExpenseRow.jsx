import { useTranslation } from "react-i18next";
import { formatYen } from "../../../core/numbers";
import { IconButton } from "../../components/atoms/IconButton";
import { Text } from "../../components/atoms/Text";
import { useAction } from "../../components/hooks/useAction";
import { Card } from "../../components/molecules/Card";
import { Row } from "../../components/molecules/Row";
import { confirm } from "../../services/confirm";
import { db } from "../../services/database";
import { formatDate } from "../../services/dates";
import { deleteExpense } from "./queries";
import { styles } from "./styles";

export function ExpenseRow({ expense, onEdit }) {
  const { t } = useTranslation();
  const category = t(`expenses.categories.${expense.category}`);
  const amount = formatYen(expense.amount);
  const details = [formatDate(expense.date), expense.note].filter(Boolean).join(" · ");
  const [remove] = useAction(async () => {
    const question = { title: t("expenses.deleteTitle"), message: `${category} ${amount}\n${details}` };
    if (await confirm({ ...question, action: t("common.delete"), destructive: true })) {
      await db.write((tx) => deleteExpense(tx, expense.id));
    }
  });
  return (
    <Card flush style={styles.spaced}>
      <Row
        testID="expense-row"
        title={category}
        subtitle={details}
        onPress={onEdit}
        action={
          <IconButton
            testID="expense-delete"
            icon="trash-outline"
            tone="danger"
            label={t("expenses.delete", { category, amount })}
            onPress={remove}
          />
        }
      >
        <Text bold>{amount}</Text>
      </Row>
    </Card>
  );
}
