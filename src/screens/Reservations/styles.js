import { cardSurface, makeStyles, space } from "../../theme";

export const useStyles = makeStyles(({ colors }) => ({
  list: { padding: space.m },
  heading: { gap: space.m, marginBottom: space.m },
  row: { ...cardSurface(colors), flexDirection: "row", alignItems: "center", marginBottom: space.s },
  rowBody: { flex: 1, flexDirection: "row", alignItems: "center", gap: space.m, padding: space.m },
  number: { minWidth: 36, textAlign: "center" },
  grow: { flex: 1, gap: space.xs },
  qrCode: { alignSelf: "center" },
  link: { textAlign: "center" },
}));
