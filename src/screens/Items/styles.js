import { StyleSheet } from "react-native";
import { cardSurface, makeStyles, space } from "../../theme";

export const styles = StyleSheet.create({
  list: { padding: space.m },
  action: { flexGrow: 1, flexShrink: 1 },
});

export const useRowStyles = makeStyles(({ colors }) => ({
  row: {
    ...cardSurface(colors),
    flexDirection: "row",
    alignItems: "center",
    gap: space.m,
    marginBottom: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
  },
  texts: { flex: 1 },
  counts: { columnGap: space.l },
}));
