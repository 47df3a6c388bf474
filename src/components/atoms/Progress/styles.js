import { StyleSheet } from "react-native";
import { space } from "../../../theme";

export const styles = StyleSheet.create({
  progress: { gap: space.s },
  bar: { height: 8, borderRadius: 4 },
});
