import { DARK, LIGHT } from "./palettes";

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const value = parseInt(pair, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each([
  ["light", LIGHT],
  ["dark", DARK],
])("every %s text pair keeps a contrast of 4.5", (_, { colors, tints }) => {
  const grounds = [colors.page, colors.card, colors.cardMuted];
  const pairs = [
    [colors.onHeader, colors.header],
    [colors.onPrimary, colors.primary],
    [colors.onError, colors.error],
    ...Object.entries(tints).flatMap(([tone, tint]) =>
      [...grounds, tint].flatMap((ground) => [
        [colors[tone], ground],
        [colors.text, ground],
      ]),
    ),
  ];

  expect(pairs.filter((pair) => contrast(...pair) < 4.5)).toEqual([]);
});
