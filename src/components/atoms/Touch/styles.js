import { StyleSheet } from "react-native";
import { TARGET } from "../../../theme";

export const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET, userSelect: "none" },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
