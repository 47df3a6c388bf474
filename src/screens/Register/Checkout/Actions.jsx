import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../components/atoms/Button";
import { useAction } from "../../../components/hooks/useAction";
import { lastLiveSale } from "../../../data/sales";
import { db } from "../../../services/database";
import { Notifier } from "../../../services/Notifier";
import { useBooth } from "../../../state/booth";
import { completeCart } from "../../../state/cart";
import { useStartup } from "../../../state/startup";
import { voidWithConfirmation } from "../../../state/voidWithConfirmation";
import { useQuote } from "../useQuote";
import { useStyles } from "./styles";

function Complete() {
  const { t } = useTranslation();
  const styles = useStyles();
  const payable = useQuote(({ quote }) => quote.payable);
  return (
    <Button
      large
      instant
      testID="complete"
      tone="money"
      icon="checkmark"
      label={t("register.complete")}
      disabled={!payable}
      onPress={completeCart}
      style={styles.complete}
    />
  );
}

export function Actions() {
  const { t } = useTranslation();
  const styles = useStyles();
  const [undo] = useAction(async () => {
    const sale = await db.read((tx) => lastLiveSale(tx, useBooth.getState().circle.id, useStartup.getState().deviceId));
    if (sale) await voidWithConfirmation(sale);
    else Notifier.notify(t("register.nothingToUndo"));
  });
  return (
    <View style={styles.row}>
      <Button
        soft
        testID="undo"
        tone="danger"
        icon="arrow-undo"
        label={t("register.undo")}
        onPress={undo}
        style={styles.undo}
      />
      <Complete />
    </View>
  );
}
