import { StyleSheet } from "react-native";
import { space } from "../../theme";

export const styles = StyleSheet.create({
  counts: { alignItems: "flex-start", rowGap: space.s },
  count: { width: "31%" },
});
