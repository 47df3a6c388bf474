import { makeStyles, space } from "../../../theme";

const GAP = 6;

export const useStyles = makeStyles(({ colors }) => {
  const box = { alignItems: "center", justifyContent: "center", borderRadius: 10, backgroundColor: colors.primarySoft };
  return {
    checkout: { flexShrink: 1, gap: GAP, paddingHorizontal: space.s, paddingVertical: GAP },
    scroller: { flexGrow: 0 },
    rows: { gap: GAP },
    row: { flexDirection: "row", alignItems: "center", gap: GAP },
    grows: { flex: 1 },
    cart: { ...box, flexDirection: "row", gap: space.xs, minWidth: 56, paddingHorizontal: space.s },
    breakdown: { flexShrink: 1, paddingLeft: 2 },
    figure: { flexDirection: "row", gap: GAP },
    total: {
      flexGrow: 1,
      flexDirection: "row",
      alignItems: "baseline",
      justifyContent: "flex-end",
      gap: GAP,
      paddingRight: space.xs,
    },
    methods: { flexWrap: "nowrap", minWidth: "55%" },
    received: {
      flex: 1,
      justifyContent: "center",
      paddingHorizontal: space.m,
      paddingBottom: 3,
      borderRadius: 10,
      borderWidth: 1,
      borderColor: colors.outline,
    },
    receiving: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
    change: { flex: 1, alignItems: "flex-end", paddingVertical: 1, paddingRight: space.xs },
    tender: { ...box, flex: 1 },
    tendered: { backgroundColor: colors.primary },
    key: { ...box, flex: 1, backgroundColor: colors.mutedSoft },
    undo: { flex: 2, minHeight: 52, paddingHorizontal: space.s },
    complete: { flex: 3 },
  };
});
