import { TextInput } from "react-native";
import { useTheme } from "../../../theme";
import { useStyles } from "./styles";

/** A bare text box. It has no `maxLength`, which would cut Japanese input off in mid-composition. */
export function Input({ label, invalid = false, style, ...props }) {
  const styles = useStyles();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      placeholderTextColor={useTheme().colors.muted}
      {...props}
      style={[styles.input, invalid && styles.invalid, style]}
    />
  );
}
