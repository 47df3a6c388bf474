import { centredColumn, makeStyles, space } from "../../../theme";

export const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { ...centredColumn, padding: space.m, gap: space.m },
  fixed: { ...centredColumn, flex: 1 },
  footer: { backgroundColor: colors.surface, borderTopColor: colors.border, borderTopWidth: 1 },
}));
