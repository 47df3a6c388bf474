import { StyleSheet } from "react-native";
import { space } from "../../../theme";

export const styles = StyleSheet.create({
  inline: { flexDirection: "row", alignItems: "center", gap: space.s },
  wrap: { flexWrap: "wrap", rowGap: space.xs },
});
