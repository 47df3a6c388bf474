import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "../../../components/atoms/Text";
import { Touch } from "../../../components/atoms/Touch";
import { useCart } from "../../../state/cart";
import { useQuote } from "../useQuote";
import { Figure } from "./Figure";
import { useStyles } from "./styles";

const shownChange = ({ quote, lastSale }) => (lastSale ?? quote).change ?? 0;

function Change() {
  const { t } = useTranslation();
  const styles = useStyles();
  const kind = useQuote((state) => (shownChange(state) < 0 ? "short" : state.lastSale ? "lastChange" : "change"));
  const tone = kind === "short" ? "danger" : "money";
  return (
    <View style={styles.change} aria-live="polite">
      <Text size="caption" bold tone={tone} numberOfLines={1}>
        {t(`register.${kind}`)}
      </Text>
      <Figure testID="change" size="large" tone={tone} select={shownChange} />
    </View>
  );
}

/** The cash handed over and the change. Until an amount is entered, it shows the total: the exact amount. */
export function Received({ padOpen, onTogglePad }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const cash = useCart(({ cart }) => cart.method === "cash");
  const entered = useCart(({ cart }) => cart.method === "cash" && cart.received !== null);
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
        <Figure
          size="large"
          bold={entered}
          tone={entered ? "text" : "muted"}
          select={({ cart, quote }) => (entered ? cart.received : null) ?? quote.total}
        />
      </Touch>
      <Change />
    </View>
  );
}
