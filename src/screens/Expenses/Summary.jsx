import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Divider } from "react-native-paper";
import { Button } from "../../components/atoms/Button";
import { Text } from "../../components/atoms/Text";
import { useAction } from "../../components/hooks/useAction";
import { AmountRow } from "../../components/molecules/AmountRow";
import { Card } from "../../components/molecules/Card";
import { Pager } from "../../components/molecules/Pager";
import { exportFile } from "../../services/files";
import { summaryCsv } from "./csv";
import { styles } from "./styles";

/** A `yearSummary`, with arrows to the nearest of the other `years`, which are sorted. */
export function Summary({ summary, years, onYear }) {
  const { t } = useTranslation();
  const { year, sales, spent, balance } = summary;
  const [exportCsv, busy] = useAction(() =>
    exportFile({ name: `tax-summary-${year}.csv`, mimeType: "text/csv" }, (write) => write(summaryCsv(summary, t))),
  );
  const step = (label, target) => ({ label, disabled: !target, onPress: () => onYear(target) });
  return (
    <Card title={t("expenses.summary")} style={styles.spaced}>
      <Pager
        earlier={step(t("expenses.earlier"), years.filter((other) => other < year).at(-1))}
        later={step(
          t("expenses.later"),
          years.find((other) => other > year),
        )}
      >
        <Text testID="summary-year" bold size="large" style={styles.year}>
          {t("expenses.year", { year })}
        </Text>
      </Pager>
      <AmountRow testID="summary-sales" label={t("expenses.sales")} amount={sales.total} />
      <View style={styles.parts}>
        {["consigned", "tax"].map((part) => (
          <AmountRow
            key={part}
            testID={`summary-${part}`}
            tone="muted"
            label={t(`expenses.ofSales.${part}`)}
            amount={sales[part]}
          />
        ))}
      </View>
      <AmountRow testID="summary-expenses" label={t("expenses.spent")} amount={spent} />
      <Divider />
      <AmountRow strong testID="summary-balance" label={t("expenses.balance")} amount={balance} />
      <Button
        soft
        testID="summary-export"
        icon="share-outline"
        label={t("expenses.export")}
        busy={busy}
        onPress={exportCsv}
      />
    </Card>
  );
}
