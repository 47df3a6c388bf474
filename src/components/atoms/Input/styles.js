import { makeStyles, space, TARGET } from "../../../theme";

export const useStyles = makeStyles(({ colors, font }) => ({
  input: {
    ...font.regular,
    minHeight: TARGET,
    minWidth: 0,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    // Safari zooms the page when a field's text is under 16 px.
    fontSize: 16,
    color: colors.text,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: 10,
  },
  invalid: { borderColor: colors.danger, borderWidth: 2 },
}));
