import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({ buy: { marginRight: 12 } });
