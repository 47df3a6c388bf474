import { makeStyles } from "../../../theme";

export const useStyles = makeStyles(({ colors }) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: 6,
    backgroundColor: colors.mutedSoft,
  },
  image: { width: "100%", height: "100%" },
}));
