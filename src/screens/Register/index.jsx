import { useState } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useWide } from "../../components/hooks/useWide";
import { BuyerView } from "./BuyerView";
import { CartContents } from "./CartContents";
import { CartSheet } from "./CartSheet";
import { Checkout } from "./Checkout";
import { Grid } from "./Grid";
import { HeldCarts } from "./HeldCarts";
import { RegisterHeader } from "./RegisterHeader";
import { useStyles } from "./styles";
import { useAwakeWhileShown } from "./useAwakeWhileShown";

const OVERLAYS = { cart: CartSheet, held: HeldCarts, buyer: BuyerView };

export function RegisterScreen() {
  const styles = useStyles();
  const wide = useWide();
  const { left, right } = useSafeAreaInsets();
  const [overlay, setOverlay] = useState(null);
  const Overlay = OVERLAYS[overlay];
  useAwakeWhileShown();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <RegisterHeader onOpen={setOverlay} />
      <View style={[styles.body, wide && styles.sideBySide, { paddingLeft: left, paddingRight: right }]}>
        <Grid />
        <View style={wide ? styles.side : styles.bottom}>
          {wide && (
            <ScrollView tabIndex={0} style={styles.sideCart} contentContainerStyle={styles.sideCartContent}>
              <CartContents />
            </ScrollView>
          )}
          <Checkout onOpenCart={() => setOverlay("cart")} />
        </View>
      </View>
      {Overlay && <Overlay onClose={() => setOverlay(null)} />}
    </KeyboardAvoidingView>
  );
}
