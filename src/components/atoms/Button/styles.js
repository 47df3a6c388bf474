import { makeStyles, RADIUS, space } from "../../../theme";

const GROUNDS = ["primary", "money", "danger"].flatMap((tone) => [tone, `${tone}Soft`]);

export const useStyles = makeStyles(({ colors }) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: RADIUS,
  },
  large: { minHeight: 52 },
  label: { flexShrink: 1, textAlign: "center" },
  ...Object.fromEntries(GROUNDS.map((ground) => [ground, { backgroundColor: colors[ground] }])),
}));
