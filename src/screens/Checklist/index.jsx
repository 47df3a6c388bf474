import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/atoms/Button";
import { useAction } from "../../components/hooks/useAction";
import { Card } from "../../components/molecules/Card";
import { EmptyState } from "../../components/molecules/EmptyState";
import { QueryView } from "../../components/molecules/QueryView";
import { Screen } from "../../components/molecules/Screen";
import { db } from "../../services/database";
import { notifyError } from "../../services/Notifier";
import { useDbQuery } from "../../state/queries";
import { AddForm } from "./AddForm";
import { ChecklistRow } from "./ChecklistRow";
import { listChecklist, resetTicks, startChecklist } from "./queries";

export function ChecklistScreen() {
  const { t } = useTranslation();
  const [reset] = useAction(() => db.write(resetTicks));
  // Declared before the query, so that the starter list is written before the first reading.
  useEffect(() => {
    const labels = Object.values(t("checklist.starter", { returnObjects: true }));
    db.write((tx) => startChecklist(tx, labels)).catch(notifyError);
  }, [t]);
  const query = useDbQuery(["checklist"], listChecklist);
  const done = query.data?.filter(({ checked }) => checked).length;

  return (
    <Screen
      footer={
        <Button
          soft
          testID="checklist-reset"
          icon="refresh"
          label={t("checklist.reset")}
          disabled={!done}
          onPress={reset}
        />
      }
    >
      <QueryView query={query}>
        {(items) =>
          items.length === 0 ? (
            <EmptyState icon="checkbox-outline" title={t("checklist.emptyTitle")} body={t("checklist.emptyBody")} />
          ) : (
            <Card flush title={t("checklist.progress", { done, total: items.length })}>
              {items.map((item) => (
                <ChecklistRow key={item.id} item={item} />
              ))}
            </Card>
          )
        }
      </QueryView>
      <AddForm />
    </Screen>
  );
}
