import { makeStyles } from "../../../theme";

export const useStyles = makeStyles(({ colors }) => ({
  stepper: { gap: 2 },
  count: { minWidth: 30, textAlign: "center" },
  minus: { backgroundColor: colors.dangerSoft },
  plus: { backgroundColor: colors.primarySoft },
}));
