import { StyleSheet } from "react-native";
import { unstable_createElement as createElement } from "react-native-web";
import { instantTap } from "./instantTap";
import { styles } from "./styles";

const { button } = StyleSheet.create({
  button: {
    position: "relative",
    display: "flex",
    flexDirection: "column",
    flexShrink: 0,
    alignItems: "stretch",
    boxSizing: "border-box",
    margin: 0,
    padding: 0,
    borderWidth: 0,
    borderStyle: "solid",
    backgroundColor: "transparent",
    textAlign: "start",
    cursor: "pointer",
  },
});

/** A plain button, whose pressed look is in index.html. Pressable would render again on each hover, focus and press. */
export const Touch = ({ style, disabled = false, instant = false, onPress, ...props }) =>
  createElement("button", {
    ...props,
    ...(instant && instantTap),
    type: "button",
    disabled,
    onClick: () => onPress(),
    style: [button, styles.target, style, disabled && styles.disabled],
  });
