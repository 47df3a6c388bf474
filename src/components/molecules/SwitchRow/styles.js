import { makeStyles } from "../../../theme";

export const useStyles = makeStyles(({ colors }) => ({
  track: { width: 48, padding: 3, borderRadius: 14, backgroundColor: colors.outline },
  on: { alignItems: "flex-end", backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.surface },
}));
