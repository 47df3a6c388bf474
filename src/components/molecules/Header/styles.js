import { StyleSheet } from "react-native";
import { HEADER_HEIGHT, space } from "../../../theme";

export const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", minHeight: HEADER_HEIGHT, paddingHorizontal: space.xs },
  title: { flex: 1 },
  indented: { paddingLeft: space.m },
});
