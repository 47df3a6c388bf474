import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { quoteCart } from "../../../core/cart";
import { formatYen } from "../../../core/numbers";
import { IconButton } from "../../components/atoms/IconButton";
import { Text } from "../../components/atoms/Text";
import { useAction } from "../../components/hooks/useAction";
import { Row } from "../../components/molecules/Row";
import { Sheet } from "../../components/molecules/Sheet";
import { confirm } from "../../services/confirm";
import { formatInstant } from "../../services/dates";
import { discardHeldCart, resumeCart, useCart } from "../../state/cart";
import { useStyles } from "./styles";
import { useQuote } from "./useQuote";

export function HeldCarts({ onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const held = useCart((state) => state.held);
  const { items, circle } = useQuote();

  function resume(cart) {
    resumeCart(cart);
    onClose();
  }
  const [discard] = useAction(async (id) => {
    if (!(await confirm({ title: t("register.discardHeld"), action: t("common.discard"), destructive: true }))) return;
    await discardHeldCart(id);
    if (held.length === 1) onClose();
  });

  return (
    <Sheet title={t("register.held")} onClose={onClose}>
      <View style={styles.flushList}>
        {held.map(({ cart, heldAt }) => {
          const { lines, total } = quoteCart(cart, items, circle);
          return (
            <Row
              key={cart.id}
              testID="held-cart"
              title={lines.map(({ nameSnapshot, qty }) => `${nameSnapshot} × ${qty}`).join(", ")}
              subtitle={[formatInstant(heldAt, "LT"), cart.pickup?.nickname, cart.memo].filter(Boolean).join(" · ")}
              onPress={() => resume(cart)}
              action={
                <IconButton
                  testID="held-discard"
                  icon="trash-outline"
                  tone="danger"
                  label={t("common.discard")}
                  onPress={() => discard(cart.id)}
                />
              }
            >
              <Text bold tone="money">
                {formatYen(total)}
              </Text>
            </Row>
          );
        })}
      </View>
    </Sheet>
  );
}
