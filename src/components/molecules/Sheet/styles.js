import { makeStyles, space } from "../../../theme";

export const useStyles = makeStyles(({ colors }) => ({
  scrim: { flex: 1, alignItems: "center", justifyContent: "flex-end", backgroundColor: colors.scrim },
  centred: { justifyContent: "center" },
  sheet: {
    width: "100%",
    maxWidth: 520,
    maxHeight: "92%",
    borderTopLeftRadius: 18,
    borderTopRightRadius: 18,
    backgroundColor: colors.surface,
  },
  floating: { borderRadius: 18 },
  heading: { paddingLeft: space.l, paddingRight: space.xs, paddingVertical: space.s },
  title: { flex: 1 },
  content: { gap: space.m, paddingHorizontal: space.l, paddingBottom: space.l },
}));
