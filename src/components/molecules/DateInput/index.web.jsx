import { unstable_createElement as createElement } from "react-native-web";
import { useTheme } from "../../../theme";
import { useStyles } from "../../atoms/Input/styles";

/** The browser's own picker. It gives an empty string while its value is incomplete. */
export function DateInput({ mode = "date", label, value, onChange, testID }) {
  const styles = useStyles();
  const { dark } = useTheme();
  return createElement("input", {
    type: mode,
    testID,
    "aria-label": label,
    value,
    onChange: (event) => onChange(event.target.value),
    style: [styles.input, { boxSizing: "border-box", borderStyle: "solid", colorScheme: dark ? "dark" : "light" }],
  });
}
