import { View } from "react-native";
import { Text } from "../../atoms/Text";
import { Touch } from "../../atoms/Touch";
import { useStyles } from "./styles";

/** One of a few `{value, label, testID}` options, as a row of buttons that wraps. `label` names it for screen readers. */
export function Choice({ label, options, value, onChange, disabled, style }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map((option) => {
        const checked = option.value === value;
        return (
          <Touch
            key={option.value}
            testID={option.testID}
            role="radio"
            aria-checked={checked}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.option, checked && styles.checked]}
          >
            <Text bold tone={checked ? "primary" : "muted"}>
              {option.label}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}
