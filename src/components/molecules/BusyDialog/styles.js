import { cardSurface, makeStyles, space } from "../../../theme";

export const useStyles = makeStyles(({ colors }) => ({
  scrim: { flex: 1, alignItems: "center", justifyContent: "center", padding: space.xl, backgroundColor: colors.scrim },
  panel: { ...cardSurface(colors), width: "100%", maxWidth: 420, padding: space.xl },
}));
