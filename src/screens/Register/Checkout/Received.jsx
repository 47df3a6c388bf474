import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "../../../components/atoms/Text";
import { Touch } from "../../../components/atoms/Touch";
import { useCart } from "../../../state/cart";
import { useQuote } from "../useQuote";
import { Figure } from "./Figure";
import { useStyles } from "./styles";

const shownChange = ({ quote, lastSale }) => (lastSale ?? quote).change ?? 0;

function ChangeLabel() {
  const { t } = useTranslation();
  return t(
    useQuote((state) =>
      shownChange(state) < 0 ? "register.short" : state.lastSale ? "register.lastChange" : "register.change",
    ),
  );
}

const Change = memo(function Change() {
  const styles = useStyles();
  const tone = useQuote((state) => (shownChange(state) < 0 ? "danger" : "money"));
  return (
    <View style={styles.change} aria-live="polite">
      <Text size="caption" bold tone={tone} numberOfLines={1}>
        <ChangeLabel />
      </Text>
      <Figure testID="change" size="large" tone={tone} select={shownChange} />
    </View>
  );
});

/** Until an amount is entered, this shows the total: the exact amount. */
function Tendered() {
  const entered = useCart(({ cart }) => cart.method === "cash" && cart.received !== null);
  const select = ({ cart, quote }) => (entered ? cart.received : null) ?? quote.total;
  return <Figure size="large" bold={entered} tone={entered ? "text" : "muted"} select={select} />;
}

/** The cash handed over, which opens the pad, and the change. */
export function Received({ padOpen, onTogglePad }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const cash = useCart(({ cart }) => cart.method === "cash");
  return (
    <View style={styles.row}>
      <Touch
        testID="received"
        aria-expanded={padOpen}
        disabled={!cash}
        onPress={onTogglePad}
        style={[styles.received, padOpen && styles.receiving]}
      >
        <Text size="caption" tone="muted" numberOfLines={1}>
          {t("register.received")}
        </Text>
        <Tendered />
      </Touch>
      <Change />
    </View>
  );
}
