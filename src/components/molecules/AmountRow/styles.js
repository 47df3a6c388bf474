import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({ label: { flex: 1 } });
