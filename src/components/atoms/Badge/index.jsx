import { View } from "react-native";
import { useTheme } from "../../../theme";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { styles } from "./styles";

/** A short mark on a record, such as "Consigned" or, with a cloud icon, "Unsent". */
export function Badge({ label, icon, tone = "primary", testID }) {
  const { colors } = useTheme();
  return (
    <View testID={testID} style={[styles.badge, { backgroundColor: colors[`${tone}Soft`] }]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text size="caption" bold tone={tone}>
        {label}
      </Text>
    </View>
  );
}
