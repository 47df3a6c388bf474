import { useTranslation } from "react-i18next";
import { DENOMINATIONS } from "../../../core/cash";
import { formatYen } from "../../../core/numbers";
import { Button } from "../../components/atoms/Button";
import { Inline } from "../../components/atoms/Inline";
import { Text } from "../../components/atoms/Text";
import { AmountRow } from "../../components/molecules/AmountRow";
import { Card } from "../../components/molecules/Card";
import { Field } from "../../components/molecules/Field";
import { QueryView } from "../../components/molecules/QueryView";
import { Screen } from "../../components/molecules/Screen";
import { formatInstant } from "../../services/dates";
import { useBooth } from "../../state/booth";
import { useDbQuery } from "../../state/queries";
import { useStartup } from "../../state/startup";
import { loadCashBox } from "./queries";
import { styles } from "./styles";
import { countName, useCashBoxForm } from "./useCashBoxForm";

const VERDICTS = { "-1": ["short", "danger"], 0: ["balanced", "money"], 1: ["over", "warning"] };

function Difference({ expected, counted }) {
  const { t } = useTranslation();
  const [verdict, tone] = VERDICTS[Math.sign(counted - expected)];
  return (
    <>
      <AmountRow testID="cash-counted" label={t("cashBox.counted")} amount={counted} />
      <AmountRow
        strong
        testID="cash-difference"
        label={t(`cashBox.${verdict}`)}
        amount={counted - expected}
        tone={tone}
      />
    </>
  );
}

function CashBox({ event, box }) {
  const { t } = useTranslation();
  const { form, sums, save, saving } = useCashBoxForm(event.id, box);
  return (
    <Screen
      footer={
        <>
          {sums?.counted != null && <Difference {...sums} />}
          <Button large testID="cash-save" label={t("common.save")} busy={saving} onPress={save} />
        </>
      }
    >
      <Card title={event.name}>
        <Field
          form={form}
          name="openingFloat"
          testID="cash-float"
          label={t("cashBox.float")}
          inputMode="numeric"
          placeholder="0"
        />
        <AmountRow label={t("cashBox.sales")} amount={box.here} />
        {box.elsewhere > 0 && <AmountRow label={t("cashBox.salesElsewhere")} amount={box.elsewhere} />}
        {sums && <AmountRow strong testID="cash-expected" label={t("cashBox.expected")} amount={sums.expected} />}
      </Card>
      <Card title={t("cashBox.count")}>
        <Text size="caption" tone="muted">
          {box.countedAt ? t("cashBox.countedAt", { time: formatInstant(box.countedAt) }) : t("cashBox.countHint")}
        </Text>
        <Inline wrap style={styles.counts}>
          {DENOMINATIONS.map((value) => (
            <Field
              key={value}
              form={form}
              name={countName(value)}
              testID={`cash-count-${value}`}
              label={`${formatYen(value)} ×`}
              inputMode="numeric"
              style={styles.count}
            />
          ))}
        </Inline>
      </Card>
    </Screen>
  );
}

export function CashBoxScreen() {
  const event = useBooth((state) => state.event);
  const deviceId = useStartup((state) => state.deviceId);
  const query = useDbQuery(["cashBox", event.id], (tx) => loadCashBox(tx, event, deviceId));
  return <QueryView query={query}>{(box) => <CashBox key={event.id} event={event} box={box} />}</QueryView>;
}
