import { StyleSheet } from "react-native";
import { space } from "../../theme";

export const styles = StyleSheet.create({
  pair: { alignItems: "flex-start", gap: space.m },
  half: { flex: 1 },
  note: { padding: space.l },
  control: { marginRight: space.s },
});
