import { FlashList } from "@shopify/flash-list";
import { keepPreviousData } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { businessDate } from "../../../core/dates";
import { Button } from "../../components/atoms/Button";
import { EmptyState } from "../../components/molecules/EmptyState";
import { QueryView } from "../../components/molecules/QueryView";
import { Screen } from "../../components/molecules/Screen";
import { db } from "../../services/database";
import { useBooth } from "../../state/booth";
import { useDbQuery } from "../../state/queries";
import { ExpenseRow } from "./ExpenseRow";
import { ExpenseSheet } from "./ExpenseSheet";
import { yearsInUse, yearSummary } from "./queries";
import { styles } from "./styles";
import { Summary } from "./Summary";

const today = () => businessDate(db.now());
const yearOf = (date) => date.slice(0, 4);

export function ExpensesScreen() {
  const { t } = useTranslation();
  const circleId = useBooth((state) => state.ownCircle.id);
  const [year, setYear] = useState(() => yearOf(today()));
  const [edited, setEdited] = useState(null);
  const load = async (tx) => ({
    summary: await yearSummary(tx, circleId, year),
    years: [...(await yearsInUse(tx, circleId)), yearOf(today())].sort(),
  });
  const query = useDbQuery(["year", circleId, year], load, { placeholderData: keepPreviousData });

  function add() {
    const date = year === yearOf(today()) ? today() : `${year}-12-31`;
    setEdited({ id: db.newId(), date, category: "printing", note: "" });
  }

  return (
    <Screen scroll={false} footer={<Button testID="expense-add" icon="add" label={t("expenses.add")} onPress={add} />}>
      <QueryView query={query}>
        {({ summary, years }) => (
          <FlashList
            data={summary.expenses}
            keyExtractor={({ id }) => id}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.list}
            ListHeaderComponent={<Summary summary={summary} years={years} onYear={setYear} />}
            ListEmptyComponent={
              <EmptyState icon="receipt-outline" title={t("expenses.emptyTitle")} body={t("expenses.emptyBody")} />
            }
            renderItem={({ item }) => <ExpenseRow expense={item} onEdit={() => setEdited(item)} />}
          />
        )}
      </QueryView>
      {edited && (
        <ExpenseSheet expense={edited} onSaved={({ date }) => setYear(yearOf(date))} onClose={() => setEdited(null)} />
      )}
    </Screen>
  );
}
