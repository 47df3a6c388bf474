import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { likelyTenders } from "../../../../core/cash";
import { formatYen } from "../../../../core/numbers";
import { Text } from "../../../components/atoms/Text";
import { Touch } from "../../../components/atoms/Touch";
import { haptics } from "../../../services/haptics";
import { editCart, useCart } from "../../../state/cart";
import { useQuote } from "../useQuote";
import { useStyles } from "./styles";

const Tender = memo(function Tender({ amount }) {
  const styles = useStyles();
  const chosen = useCart(({ cart }) => cart.method === "cash" && cart.received === amount);
  // Choosing again keeps the amount, so that a thumb that bounces never wipes the change.
  function choose() {
    editCart((cart) => ({ ...cart, method: "cash", received: amount }));
    haptics.tap();
  }
  return (
    <Touch
      instant
      testID={`tender-${amount}`}
      role="radio"
      aria-checked={chosen}
      onPress={choose}
      style={[styles.tender, chosen && styles.tendered]}
    >
      <Text bold tone={chosen ? "onFill" : "primary"} numberOfLines={1}>
        {formatYen(amount)}
      </Text>
    </Touch>
  );
});

/** One tap for the note or round sum that the buyer is likely to hand over. */
export function Tenders() {
  const { t } = useTranslation();
  const styles = useStyles();
  const amounts = useQuote(({ quote }) => likelyTenders(quote.total).join());
  return (
    <View role="radiogroup" aria-label={t("register.received")} style={styles.row}>
      {amounts.split(",").map((amount, place) => (
        <Tender key={place} amount={Number(amount)} />
      ))}
    </View>
  );
}
