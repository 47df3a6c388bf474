import { StyleSheet } from "react-native";
import { space } from "../../../theme";

export const styles = StyleSheet.create({
  badge: { flexDirection: "row", alignItems: "center", gap: space.xs, paddingHorizontal: 6, borderRadius: 6 },
});
