import { makeStyles, space } from "../../theme";

export const SIDE_WIDTH = 380;

export const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  sideBySide: { flexDirection: "row" },
  bottom: { flexShrink: 1, backgroundColor: colors.surface, borderTopColor: colors.border, borderTopWidth: 1 },
  side: { width: SIDE_WIDTH, backgroundColor: colors.surface, borderLeftColor: colors.border, borderLeftWidth: 1 },
  sideCart: { flex: 1, borderBottomColor: colors.border, borderBottomWidth: 1 },
  sideCartContent: { gap: space.m, padding: space.m },
  grid: { flex: 1 },
  gridContent: { padding: space.xs },
  event: { justifyContent: "center" },
  shrinks: { flexShrink: 1 },
  grows: { flex: 1 },
  held: { flexDirection: "row", alignItems: "center", gap: space.xs, paddingHorizontal: space.s },
  line: { flex: 1, justifyContent: "center" },
  flushList: { marginHorizontal: -space.l },
}));
