import { StyleSheet } from "react-native";
import { TARGET } from "../../../theme";

export const styles = StyleSheet.create({ picker: { alignSelf: "flex-start", minHeight: TARGET } });
