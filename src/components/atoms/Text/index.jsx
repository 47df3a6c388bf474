import { Text as NativeText } from "react-native";
import { useStyles } from "./styles";

/** `size` is caption, body, title, large or display. `tone` names a text colour of the theme. */
export function Text({ size = "body", tone = "text", bold = false, style, ...props }) {
  const styles = useStyles();
  return <NativeText {...props} style={[bold ? styles.bold : styles.regular, styles[size], styles[tone], style]} />;
}
