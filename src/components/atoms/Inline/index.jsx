import { View } from "react-native";
import { styles } from "./styles";

/** Lays its children side by side, centred and evenly gapped. `wrap` lets them flow onto further lines. */
export function Inline({ wrap = false, style, ...props }) {
  return <View {...props} style={[styles.inline, wrap && styles.wrap, style]} />;
}
