import { Pressable } from "react-native";
import { styles } from "./styles";

/**
 * The base of every control: a button by default, at least 44 pt square, that shows when it is pressed or disabled.
 * `instant` marks the controls of a sale, for the browser's version. On a phone every control acts as the finger lifts.
 */
export function Touch({ style, disabled = false, instant, ...props }) {
  return (
    <Pressable
      role="button"
      {...props}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}
