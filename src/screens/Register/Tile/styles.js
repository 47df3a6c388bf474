import { cardSurface, makeStyles, space, TARGET } from "../../../theme";

/** Every tile is the same height, whatever its name or count, so that none moves during a sale. */
export const tileHeight = (fontScale) => TARGET + 12 + Math.round(58 * Math.max(1, fontScale));

export const useStyles = makeStyles(({ colors }) => ({
  tile: { ...cardSurface(colors), margin: space.xs, borderWidth: 2 },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
  face: { flex: 1, borderRadius: 10, justifyContent: "space-between", paddingTop: space.s, paddingHorizontal: space.s },
  top: { flex: 1, flexDirection: "row", gap: space.s },
  texts: { flex: 1 },
  name: { fontSize: 14, lineHeight: 18 },
  longName: { fontSize: 12, lineHeight: 14 },
  priceLine: { flexDirection: "row", alignItems: "center", gap: space.xs },
  bottom: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    height: TARGET,
    paddingLeft: TARGET - space.xs,
  },
  minus: { position: "absolute", left: 0, bottom: 0, alignItems: "center", justifyContent: "center" },
  passThrough: { pointerEvents: "none" },
  count: {
    position: "absolute",
    top: 2,
    left: 2,
    minWidth: 30,
    paddingHorizontal: 6,
    paddingVertical: 3,
    overflow: "hidden",
    borderRadius: 15,
    backgroundColor: colors.primary,
    textAlign: "center",
    pointerEvents: "none",
  },
}));
