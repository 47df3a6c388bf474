import { centredColumn, makeStyles, space } from "../../../theme";

export const useStyles = makeStyles(({ colors }) => ({
  view: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1, gap: space.m, padding: space.l },
  centre: { ...centredColumn, flexGrow: 1, justifyContent: "center", gap: space.s },
  centred: { textAlign: "center" },
}));
