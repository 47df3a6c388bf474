import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Modal, ScrollView, useWindowDimensions, View } from "react-native";
import { SafeAreaProvider, SafeAreaView } from "react-native-safe-area-context";
import { formatYen } from "../../../../core/numbers";
import { isAdult } from "../../../../core/stock";
import { Button } from "../../../components/atoms/Button";
import { Text } from "../../../components/atoms/Text";
import { AmountRow } from "../../../components/molecules/AmountRow";
import { LanguageChoice } from "../../../components/molecules/LanguageChoice";
import { CONTENT_WIDTH } from "../../../theme";
import { useQuote } from "../useQuote";
import { useStyles } from "./styles";

/** The total in large type, in a language that the buyer picks without changing the seller's. */
export function BuyerView({ onClose }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const [language, setLanguage] = useState(i18n.language);
  const { cart, quote, lastSale, items } = useQuote();
  const say = i18n.getFixedT(language);
  const { lines, subtotal, tax, total, change } = lastSale ?? quote;
  const { received } = lastSale ?? cart;
  const figure = formatYen(total);
  const fontSize = Math.min((Math.min(width, CONTENT_WIDTH) * 1.4) / Math.max(figure.length, 5), height / 4);

  return (
    <Modal
      aria-label={t("register.buyerView")}
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        <SafeAreaView style={styles.view}>
          <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
            <LanguageChoice testID="buyer-language" value={language} onChange={setLanguage} />
            <View lang={language} style={styles.centre}>
              <Text testID="buyer-label" bold size="display" style={styles.centred}>
                {say("register.buyerTotal")}
              </Text>
              <Text
                testID="buyer-total"
                bold
                tone="money"
                allowFontScaling={false}
                style={[styles.centred, { fontSize, lineHeight: fontSize * 1.3 }]}
              >
                {figure}
              </Text>
              {lines.some(({ itemId }) => items.has(itemId) && isAdult(items.get(itemId), items)) && (
                <Text bold size="large" tone="danger" style={styles.centred}>
                  {say("register.buyerAge")}
                </Text>
              )}
              {lines.map(({ itemId, nameSnapshot, qty, unitPrice }) => (
                <AmountRow key={itemId} label={`${nameSnapshot} × ${qty}`} amount={unitPrice * qty} />
              ))}
              {total !== subtotal && <AmountRow label={say("register.tax.excluded")} amount={tax} />}
              {change !== null && received !== null && (
                <>
                  <AmountRow strong tone="text" label={say("register.received")} amount={received} />
                  <AmountRow strong label={say(change < 0 ? "register.short" : "register.change")} amount={change} />
                </>
              )}
            </View>
            <Button large soft testID="buyer-close" label={t("common.close")} onPress={onClose} />
          </ScrollView>
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}
