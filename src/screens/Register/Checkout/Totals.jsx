import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { sumOf } from "../../../../core/tax";
import { Icon } from "../../../components/atoms/Icon";
import { Text } from "../../../components/atoms/Text";
import { Touch } from "../../../components/atoms/Touch";
import { useBooth } from "../../../state/booth";
import { useQuote } from "../useQuote";
import { Figure } from "./Figure";
import { useStyles } from "./styles";

/** Opens the cart or, between sales, the last receipt. */
function CartButton({ onOpenCart }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const count = useQuote(({ quote }) => sumOf(quote.lines, ({ qty }) => qty));
  const saleId = useQuote(({ lastSale }) => lastSale?.id);
  return (
    <Touch
      testID={saleId ? "last-receipt" : "cart"}
      aria-label={saleId ? t("register.lastReceipt") : t("register.cartCount", { n: count })}
      onPress={saleId ? () => navigation.navigate("Receipt", { saleId }) : onOpenCart}
      style={styles.cart}
    >
      <Icon name={saleId ? "receipt-outline" : "cart-outline"} />
      <Text bold tone="primary">
        {saleId ? null : count}
      </Text>
    </Touch>
  );
}

export function Totals({ onOpenCart }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const taxMode = useBooth(({ circle }) => circle.taxMode);
  const small = (field, label) => (
    <View style={styles.figure}>
      <Text size="caption" tone="muted" numberOfLines={1}>
        {label}
      </Text>
      <Figure testID={field} size="caption" select={({ quote }) => quote[field]} />
    </View>
  );
  return (
    <View style={styles.row}>
      <CartButton onOpenCart={onOpenCart} />
      <View style={styles.breakdown}>
        {small("subtotal", t("register.subtotal"))}
        {small("tax", t(`register.tax.${taxMode}`))}
      </View>
      <View style={styles.total} aria-live="polite">
        <Text size="caption" bold>
          {t("register.total")}
        </Text>
        <Figure testID="total" size="display" select={({ quote }) => quote.total} />
      </View>
    </View>
  );
}
