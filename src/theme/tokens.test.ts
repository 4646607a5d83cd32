import { colors, tones } from "./tokens";

/** Relative luminance as defined by WCAG 2. */
function calculateLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

const TEXT_COLORS = [
  colors.text,
  colors.textSecondary,
  colors.accent,
  colors.success,
  colors.warning,
  colors.danger,
];

it.each([
  ...TEXT_COLORS.flatMap((color) => [
    [color, colors.background],
    [color, colors.card],
  ]),
  ...Object.values(tones).map((tone) => [tone.foreground, tone.surface]),
  [colors.accent, colors.onAccent],
])("%s and %s have a contrast of at least 4.5", (lighter, darker) => {
  expect(
    (calculateLuminance(lighter) + 0.05) / (calculateLuminance(darker) + 0.05),
  ).toBeGreaterThanOrEqual(4.5);
});
