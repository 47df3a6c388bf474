import { cardSurface, makeStyles, space } from "../../../theme";

export const useStyles = makeStyles(({ colors }) => ({
  layer: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "none" },
  toast: {
    ...cardSurface(colors),
    pointerEvents: "none",
    flexDirection: "row",
    alignItems: "center",
    gap: space.s,
    width: "94%",
    maxWidth: 520,
    padding: space.m,
    boxShadow: "0 4px 16px rgba(0, 0, 0, 0.3)",
  },
  failed: { backgroundColor: colors.dangerSoft, borderColor: colors.danger },
  texts: { flex: 1 },
}));
