import { cardSurface, makeStyles, space } from "../../../theme";

export const useStyles = makeStyles(({ colors }) => ({
  card: { ...cardSurface(colors), overflow: "hidden" },
  strip: { paddingHorizontal: space.l, paddingVertical: space.s },
  body: { padding: space.l, gap: space.m },
  // Tucks the last row's divider under the card's edge.
  flush: { marginBottom: -1 },
}));
