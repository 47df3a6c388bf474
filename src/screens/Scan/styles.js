import { cardSurface, makeStyles, PALETTES, RADIUS, space } from "../../theme";

// Marks on the picture lie on the menu's own colours, so they do not follow the theme.
const INK = PALETTES.light.primary;
const HIGHLIGHT = PALETTES.dark.warning;

export const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  buttons: { alignItems: "stretch" },
  preview: { height: 220, borderRadius: RADIUS, backgroundColor: colors.mutedSoft },
  methods: { gap: space.s },
  method: { ...cardSurface(colors), flexDirection: "row", alignItems: "center", gap: space.m, padding: space.m },

  split: { flex: 1, flexDirection: "row" },
  side: { flex: 1, backgroundColor: colors.surface, borderRightColor: colors.border, borderRightWidth: 1 },
  row: { ...cardSurface(colors), padding: space.m, gap: space.s },
  ticked: { borderColor: colors.primary },
  aimedAt: { outlineColor: colors.primary, outlineStyle: "solid", outlineWidth: 2 },
  tick: { alignItems: "center", justifyContent: "center", alignSelf: "stretch" },
  pair: { alignItems: "flex-start", gap: space.m },
  chips: { gap: space.s },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.m,
    borderRadius: 22,
    backgroundColor: colors.primarySoft,
  },
  match: { gap: space.s, padding: space.s, borderRadius: 10, backgroundColor: colors.mutedSoft },

  crop: { ...cardSurface(colors), flex: 1, height: 64, overflow: "hidden", backgroundColor: colors.mutedSoft },
  wideCrop: { flex: 2.2 },
  placed: { position: "absolute" },
  outline: { position: "absolute", borderRadius: 3, outlineColor: HIGHLIGHT, outlineStyle: "solid", outlineWidth: 3 },
  line: {
    position: "absolute",
    minWidth: 0,
    minHeight: 0,
    borderWidth: 1,
    borderRadius: 3,
    borderColor: INK,
    backgroundColor: `${INK}1F`,
  },

  dialog: { flex: 1, backgroundColor: colors.surface },
  viewport: { flex: 1, backgroundColor: colors.mutedSoft },
  centred: { flexGrow: 1, justifyContent: "center" },
  unstretched: { flexGrow: 0, flexShrink: 0 },
  caption: { paddingLeft: space.m, paddingRight: space.xs, gap: 0 },
  controls: { padding: space.m, paddingTop: 0, gap: space.s },
}));
