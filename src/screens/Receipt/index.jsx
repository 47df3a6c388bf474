import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Divider } from "react-native-paper";
import { Button } from "../../components/atoms/Button";
import { Text } from "../../components/atoms/Text";
import { useAction } from "../../components/hooks/useAction";
import { AmountRow } from "../../components/molecules/AmountRow";
import { Banner } from "../../components/molecules/Banner";
import { Card } from "../../components/molecules/Card";
import { QueryView } from "../../components/molecules/QueryView";
import { Row } from "../../components/molecules/Row";
import { Screen } from "../../components/molecules/Screen";
import { getCircle } from "../../data/circles";
import { getEvent } from "../../data/events";
import { getSale } from "../../data/sales";
import { shareText } from "../../services/shareText";
import { useDbQuery } from "../../state/queries";
import { voidWithConfirmation } from "../../state/voidWithConfirmation";
import { describeReceipt, receiptText } from "./receipt";

async function loadReceipt(tx, saleId) {
  const sale = await getSale(tx, saleId);
  return sale && { sale, circle: await getCircle(tx, sale.circleId), event: await getEvent(tx, sale.eventId) };
}

const Note = ({ children }) => (
  <Text size="caption" tone="muted">
    {children}
  </Text>
);

function Receipt({ records }) {
  const { t } = useTranslation();
  const { sale } = records;
  const receipt = describeReceipt(t, records);
  const [share] = useAction(() => shareText(receiptText(receipt)));
  const [voidIt] = useAction(() => voidWithConfirmation(sale));
  return (
    <>
      {sale.voided && <Banner tone="danger" text={t("receipt.voidNote")} />}
      <Card testID="receipt" title={receipt.title}>
        <View>
          {receipt.heading.map((line, index) => (
            <Note key={index}>{line}</Note>
          ))}
        </View>
        {receipt.sections.map((rows, section) => (
          <Fragment key={section}>
            <Divider />
            {rows.map((row, index) => (
              <AmountRow key={index} {...row} />
            ))}
          </Fragment>
        ))}
        {receipt.notes.map((note) => (
          <Note key={note}>{note}</Note>
        ))}
      </Card>
      {sale.memo !== "" && (
        <Card flush>
          <Row icon="create-outline" title={sale.memo} subtitle={t("receipt.memoHint")} />
        </Card>
      )}
      <Button testID="receipt-share" icon="share-outline" label={t("receipt.share")} onPress={share} />
      {!sale.voided && (
        <Button soft testID="receipt-void" tone="danger" icon="arrow-undo" label={t("receipt.void")} onPress={voidIt} />
      )}
    </>
  );
}

export function ReceiptScreen({ route }) {
  const { saleId } = route.params;
  const query = useDbQuery(["receipt", saleId], (tx) => loadReceipt(tx, saleId));
  // A restore can remove the sale while its receipt is still open in another tab of the app.
  return (
    <Screen>
      <QueryView query={query}>{(records) => records && <Receipt records={records} />}</QueryView>
    </Screen>
  );
}
