import { View } from "react-native";
import { useTheme } from "../../../theme";
import { Icon } from "../../atoms/Icon";
import { Text } from "../../atoms/Text";
import { Touch } from "../../atoms/Touch";
import { styles } from "./styles";

/** A tinted note that blocks nothing. With `onPress` it leads to the remedy. */
export function Banner({ text, icon = "alert-circle-outline", tone = "warning", onPress, testID }) {
  const { colors } = useTheme();
  const Body = onPress ? Touch : View;
  return (
    <Body
      testID={testID}
      {...(onPress ? { onPress } : { role: "alert" })}
      style={[styles.banner, { backgroundColor: colors[`${tone}Soft`] }]}
    >
      <Icon name={icon} size={18} tone={tone} />
      <Text size="caption" bold tone={tone} style={styles.text}>
        {text}
      </Text>
      {onPress && <Icon name="chevron-forward" size={18} tone={tone} />}
    </Body>
  );
}
