import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { pressKey } from "../../../../core/cash";
import { Icon } from "../../../components/atoms/Icon";
import { Text } from "../../../components/atoms/Text";
import { Touch } from "../../../components/atoms/Touch";
import { haptics } from "../../../services/haptics";
import { editCart } from "../../../state/cart";
import { useStyles } from "./styles";

const KEYS = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"],
  ["00", "0", "erase"],
];

export function Keypad() {
  const { t } = useTranslation();
  const styles = useStyles();
  const typed = useRef(null);

  // A key continues only what this pad typed. An amount from a quick tender is replaced, not appended to.
  function press(key) {
    editCart((cart) => {
      typed.current = pressKey(cart.received === typed.current ? cart.received : null, key);
      return { ...cart, received: typed.current };
    });
    haptics.tap();
  }

  return KEYS.map((row) => (
    <View key={row[0]} style={styles.row}>
      {row.map((key) => (
        <Touch
          key={key}
          instant
          testID={`key-${key}`}
          aria-label={key === "erase" ? t("register.erase") : key}
          onPress={() => press(key)}
          style={styles.key}
        >
          {key === "erase" ? (
            <Icon name="backspace-outline" size={24} tone="danger" />
          ) : (
            <Text bold size="large">
              {key}
            </Text>
          )}
        </Touch>
      ))}
    </View>
  ));
}
