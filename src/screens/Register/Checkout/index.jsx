import { memo, useState } from "react";
import { ScrollView, View } from "react-native";
import { useCart } from "../../../state/cart";
import { Actions } from "./Actions";
import { Keypad } from "./Keypad";
import { MethodAndMemo } from "./MethodAndMemo";
import { Notices } from "./Notices";
import { Received } from "./Received";
import { useStyles } from "./styles";
import { Tenders } from "./Tenders";
import { Totals } from "./Totals";

function Cash() {
  // The pad belongs to one cart, so it closes when that is sold or held.
  const [padCartId, setPadCartId] = useState(null);
  const padOpen = useCart(({ cart }) => cart.id === padCartId && cart.method === "cash");
  return (
    <>
      <Received padOpen={padOpen} onTogglePad={() => setPadCartId(padOpen ? null : useCart.getState().cart.id)} />
      {padOpen && <Keypad />}
    </>
  );
}

/** The bottom bar. It grows upwards, so Complete and the quick tenders stay where the thumb expects them. */
export const Checkout = memo(function Checkout({ onOpenCart }) {
  const styles = useStyles();
  return (
    <View style={styles.checkout}>
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.scroller} contentContainerStyle={styles.rows}>
        <Notices />
        <Totals onOpenCart={onOpenCart} />
        <MethodAndMemo />
        <Cash />
        <Tenders />
      </ScrollView>
      <Actions />
    </View>
  );
});
