import { makeStyles, space } from "../../../theme";

export const useStyles = makeStyles(({ colors }) => ({
  group: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
  option: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.xs,
    borderRadius: 10,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
}));
