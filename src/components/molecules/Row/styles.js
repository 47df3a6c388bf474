import { makeStyles, space } from "../../../theme";

export const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: "row", alignItems: "center", borderBottomColor: colors.border, borderBottomWidth: 1 },
  body: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.m,
    minHeight: 56,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
  },
  icon: {
    width: 34,
    height: 34,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 8,
    backgroundColor: colors.primarySoft,
  },
  texts: { flex: 1 },
}));
