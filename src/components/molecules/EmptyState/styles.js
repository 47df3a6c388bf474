import { makeStyles, space } from "../../../theme";

export const useStyles = makeStyles(({ colors }) => ({
  empty: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: space.m, padding: space.xl },
  icon: { padding: space.l, borderRadius: 40, backgroundColor: colors.primarySoft },
  text: { maxWidth: 420, textAlign: "center" },
}));
