import { useState } from "react";
import { useTranslation } from "react-i18next";
import { emptyCart } from "../../../core/cart";
import { formatYen } from "../../../core/numbers";
import { Badge } from "../../components/atoms/Badge";
import { Button } from "../../components/atoms/Button";
import { Icon } from "../../components/atoms/Icon";
import { Inline } from "../../components/atoms/Inline";
import { Text } from "../../components/atoms/Text";
import { Touch } from "../../components/atoms/Touch";
import { Stepper } from "../../components/molecules/Stepper";
import { addToCart, editCart, holdCart } from "../../state/cart";
import { LineSheet } from "./LineSheet";
import { useStyles } from "./styles";
import { useQuote } from "./useQuote";

/** The cart's lines with Hold and Clear: beside the grid on a tablet, and in a sheet on a phone. */
export function CartContents({ onDone }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { quote, items } = useQuote();
  const [edited, setEdited] = useState(null);
  if (quote.lines.length === 0) return <Text tone="muted">{t("register.cartEmpty")}</Text>;

  const finishWith = (action) => () => {
    action();
    onDone?.();
  };
  return (
    <>
      {quote.lines.map((line) => (
        <Inline key={line.itemId} testID="cart-line">
          <Touch testID="line-edit" onPress={() => setEdited(line)} style={styles.line}>
            <Text bold numberOfLines={2}>
              {line.nameSnapshot}
            </Text>
            <Inline wrap>
              <Text tone="muted">{formatYen(line.unitPrice)}</Text>
              <Icon name="create-outline" size={16} />
              {line.unitPrice !== items.get(line.itemId).price && (
                <Badge tone="warning" label={t("register.priceChanged")} />
              )}
            </Inline>
          </Touch>
          <Stepper
            testID="line"
            name={line.nameSnapshot}
            value={line.qty}
            onStep={(step) => addToCart(line.itemId, step)}
          />
        </Inline>
      ))}
      <Inline>
        <Button
          soft
          testID="cart-clear"
          tone="danger"
          icon="trash-outline"
          label={t("register.clear")}
          onPress={finishWith(() => editCart(({ id }) => emptyCart(id)))}
          style={styles.grows}
        />
        <Button
          soft
          testID="cart-hold"
          icon="pause"
          label={t("register.hold")}
          onPress={finishWith(holdCart)}
          style={styles.grows}
        />
      </Inline>
      {edited && <LineSheet line={edited} listPrice={items.get(edited.itemId).price} onClose={() => setEdited(null)} />}
    </>
  );
}
