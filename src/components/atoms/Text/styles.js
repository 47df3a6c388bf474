import { makeStyles } from "../../../theme";

const TONES = ["text", "muted", "primary", "money", "danger", "warning", "onFill", "onGradient"];

export const useStyles = makeStyles(({ colors, font }) => ({
  ...font,
  ...Object.fromEntries(TONES.map((tone) => [tone, { color: colors[tone] }])),
  caption: { fontSize: 12, lineHeight: 17 },
  body: { fontSize: 15, lineHeight: 21 },
  title: { fontSize: 17, lineHeight: 24 },
  large: { fontSize: 22, lineHeight: 30 },
  display: { fontSize: 30, lineHeight: 38 },
}));
