import { StyleSheet } from "react-native";
import { space } from "../../theme";

export const styles = StyleSheet.create({
  list: { padding: space.m },
  spaced: { marginBottom: space.s },
  year: { flex: 1, textAlign: "center" },
  parts: { gap: space.xs, paddingLeft: space.l },
});
