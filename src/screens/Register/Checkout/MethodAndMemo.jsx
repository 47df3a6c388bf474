import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { METHODS } from "../../../../core/cart";
import { Input } from "../../../components/atoms/Input";
import { Choice } from "../../../components/molecules/Choice";
import { editCart, useCart } from "../../../state/cart";
import { useStyles } from "./styles";

export function MethodAndMemo() {
  const { t } = useTranslation();
  const styles = useStyles();
  const method = useCart(({ cart }) => cart.method);
  const memo = useCart(({ cart }) => cart.memo);
  return (
    <View style={styles.row}>
      <Choice
        label={t("register.method")}
        options={METHODS.map((value) => ({ value, label: t(`register.methods.${value}`), testID: `method-${value}` }))}
        value={method}
        onChange={(value) => editCart((cart) => ({ ...cart, method: value }))}
        style={styles.methods}
      />
      <Input
        testID="memo"
        label={t("register.memo")}
        placeholder={t("register.memo")}
        returnKeyType="done"
        value={memo}
        onChangeText={(value) => editCart((cart) => ({ ...cart, memo: value }))}
        style={styles.grows}
      />
    </View>
  );
}
