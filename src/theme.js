import { StyleSheet } from "react-native";
import { DefaultTheme, useTheme } from "react-native-paper";

export { useTheme };

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 };
export const RADIUS = 12;
export const TARGET = 44;
export const HEADER_HEIGHT = 52;
export const CONTENT_WIDTH = 680;
export const WIDE = 720;

/** Each tone has a text colour, and a `…Soft` ground that the same text is readable on. */
export const PALETTES = {
  light: {
    gradient: ["#4553D6", "#0F73A0"],
    onGradient: "#FFFFFF",
    background: "#F2F5FC",
    surface: "#FFFFFF",
    border: "#D5DCEE",
    outline: "#7D859E",
    text: "#1D2238",
    muted: "#555C73",
    mutedSoft: "#E8ECF6",
    primary: "#3F4CCB",
    primarySoft: "#E6E9FD",
    money: "#12722A",
    moneySoft: "#DDF7E1",
    danger: "#BD1414",
    dangerSoft: "#FFE8E6",
    warning: "#8A4300",
    warningSoft: "#FFF2C5",
    onFill: "#FFFFFF",
    scrim: "rgba(17, 19, 31, 0.55)",
  },
  dark: {
    gradient: ["#333C9E", "#0E5573"],
    onGradient: "#FFFFFF",
    background: "#11131F",
    surface: "#1D2133",
    border: "#343A55",
    outline: "#7D859E",
    text: "#EEF1FB",
    muted: "#AAB1C9",
    mutedSoft: "#2A2F46",
    primary: "#AEB8FF",
    primarySoft: "#2C3263",
    money: "#6FDD8B",
    moneySoft: "#143A20",
    danger: "#FF9C94",
    dangerSoft: "#4A1A1A",
    warning: "#FFD146",
    warningSoft: "#3F3008",
    onFill: "#11131F",
    scrim: "rgba(0, 0, 0, 0.7)",
  },
};

/** The one theme, in the shape that Paper reads. `font` is `{regular, bold}` text styles. */
export function createTheme(scheme, font) {
  const palette = PALETTES[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === "dark",
    font,
    colors: {
      ...DefaultTheme.colors,
      ...palette,
      onPrimary: palette.onFill,
      onSurface: palette.text,
      onSurfaceVariant: palette.muted,
      surfaceVariant: palette.mutedSoft,
      outlineVariant: palette.border,
      error: palette.danger,
    },
  };
}

/** Turns `theme => styles` into a hook. The sheet is made once a theme, however many components use it. */
export function makeStyles(describe) {
  const sheets = new WeakMap();
  return function useStyles() {
    const theme = useTheme();
    if (!sheets.has(theme.colors)) sheets.set(theme.colors, StyleSheet.create(describe(theme)));
    return sheets.get(theme.colors);
  };
}

/** The ground of a card, tile or list row. */
export const cardSurface = (colors) => ({
  backgroundColor: colors.surface,
  borderColor: colors.border,
  borderWidth: 1,
  borderRadius: RADIUS,
});

/** Keeps content readable on a tablet. */
export const centredColumn = { width: "100%", maxWidth: CONTENT_WIDTH, alignSelf: "center" };
