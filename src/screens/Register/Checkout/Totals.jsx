import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { sumOf } from "../../../../core/tax";
import { Icon } from "../../../components/atoms/Icon";
import { Text } from "../../../components/atoms/Text";
import { Touch } from "../../../components/atoms/Touch";
import { useBooth } from "../../../state/booth";
import { useCart } from "../../../state/cart";
import { useQuote } from "../useQuote";
import { Figure } from "./Figure";
import { useStyles } from "./styles";

const Count = () => useQuote(({ quote, lastSale }) => (lastSale ? "" : String(sumOf(quote.lines, ({ qty }) => qty))));

/** Opens the cart or, between sales, the last receipt. */
function CartButton({ onOpenCart, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const saleId = useCart(({ lastSale }) => lastSale?.id);
  return (
    <Touch
      testID={saleId ? "last-receipt" : "cart"}
      aria-label={t(saleId ? "register.lastReceipt" : "register.cart")}
      onPress={saleId ? () => navigation.navigate("Receipt", { saleId }) : onOpenCart}
      style={styles.cart}
    >
      <Icon name={saleId ? "receipt-outline" : "cart-outline"} />
      {children}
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
      <CartButton onOpenCart={onOpenCart}>
        <Text bold tone="primary">
          <Count />
        </Text>
      </CartButton>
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
