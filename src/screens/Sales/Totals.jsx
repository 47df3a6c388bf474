import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { formatYen } from "../../../core/numbers";
import { Inline } from "../../components/atoms/Inline";
import { Text } from "../../components/atoms/Text";
import { Card } from "../../components/molecules/Card";
import { Choice } from "../../components/molecules/Choice";
import { Pager } from "../../components/molecules/Pager";
import { formatDate } from "../../services/dates";
import { Chart } from "./Chart";
import { METHOD_TONES, useStyles } from "./styles";

const SHOWN = 4;
const UNITS = ["day", "month"];

function PeriodRow({ title, totals }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View testID="period-row">
      <Inline>
        <Text bold style={styles.grow}>
          {title}
        </Text>
        <Text testID="period-total" bold size="title">
          {formatYen(totals.total)}
        </Text>
      </Inline>
      <Inline wrap>
        {Object.entries(METHOD_TONES).map(([method, tone]) => (
          <Text key={method} size="caption" tone={tone}>
            {`■ ${t(`register.methods.${method}`)} `}
            <Text testID={`period-${method}`} bold size="caption" tone={tone}>
              {formatYen(totals[method])}
            </Text>
          </Text>
        ))}
      </Inline>
    </View>
  );
}

/** The days or months that had sales, a few at a time. `totals` has a list for each unit, newest first. */
export function Totals({ totals }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [{ unit, page: wanted }, show] = useState({ unit: "day", page: 0 });
  const lastPage = Math.ceil(totals[unit].length / SHOWN) - 1;
  const page = Math.min(wanted, lastPage);
  const periods = totals[unit].slice(page * SHOWN, (page + 1) * SHOWN);
  const titlePattern = unit === "day" ? "ll" : t("sales.patterns.monthLong");
  const labelled = (entry) => ({ ...entry, label: formatDate(entry.period, t(`sales.patterns.${unit}`)) });
  return (
    <Card>
      <Pager
        earlier={{
          label: t("sales.earlier"),
          disabled: page === lastPage,
          onPress: () => show({ unit, page: page + 1 }),
        }}
        later={{ label: t("sales.later"), disabled: page === 0, onPress: () => show({ unit, page: page - 1 }) }}
      >
        <Choice
          label={t("sales.unit")}
          options={UNITS.map((value) => ({ value, label: t(`sales.units.${value}`), testID: `totals-${value}` }))}
          value={unit}
          onChange={(value) => show({ unit: value, page: 0 })}
          style={styles.grow}
        />
      </Pager>
      <Chart periods={periods.map(labelled).reverse()} />
      {periods.map((entry) => (
        <PeriodRow key={entry.period} title={formatDate(entry.period, titlePattern)} totals={entry} />
      ))}
    </Card>
  );
}
