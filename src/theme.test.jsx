import { PALETTES } from "./theme";

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const value = parseInt(pair, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours) {
  const [darker, lighter] = colours.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each(Object.entries(PALETTES))("%s text reaches 4.5:1 on every ground it is used on", (_scheme, colors) => {
  const tones = ["muted", "primary", "money", "danger", "warning"];
  const pairs = [
    ...["text", ...tones].flatMap((tone) =>
      ["background", "surface", "primarySoft"].map((ground) => [colors[tone], colors[ground]]),
    ),
    ...tones.flatMap((tone) => [
      [colors[tone], colors[`${tone}Soft`]],
      [colors.onFill, colors[tone]],
    ]),
    ...colors.gradient.map((ground) => [colors.onGradient, ground]),
  ];
  expect(pairs.filter((pair) => contrast(...pair) < 4.5)).toEqual([]);
});
