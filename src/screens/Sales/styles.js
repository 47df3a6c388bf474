import { cardSurface, makeStyles, space } from "../../theme";

export const METHOD_TONES = { cash: "money", cashless: "primary" };
export const CHART_HEIGHT = 96;
const AXIS_HEIGHT = 34;

export const useStyles = makeStyles(({ colors, font }) => ({
  list: { padding: space.m },
  heading: { gap: space.m, marginBottom: space.m },
  grow: { flex: 1 },
  chart: { height: CHART_HEIGHT + AXIS_HEIGHT, overflow: "hidden", pointerEvents: "none" },
  axisLabel: { ...font.regular, fontSize: 12, color: colors.muted },
  row: { ...cardSurface(colors), flexDirection: "row", alignItems: "center", marginBottom: space.s },
  rowBody: { flex: 1, gap: space.xs, paddingHorizontal: space.m, paddingVertical: space.s },
  struck: { textDecorationLine: "line-through" },
}));
