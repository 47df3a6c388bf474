import { StyleSheet } from "react-native";
import { space } from "../../../theme";

export const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: 6,
    borderRadius: 10,
  },
  text: { flex: 1 },
});
