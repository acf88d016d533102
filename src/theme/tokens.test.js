import { BACKGROUNDS } from "./backgrounds";
import { PALETTES, TINT_OPACITY, withAlpha } from "./tokens";

const MIN_CONTRAST = 4.5;

function parseChannels(hexColor) {
  return hexColor.match(/\w\w/g).map((channel) => parseInt(channel, 16) / 255);
}

/** The relative luminance that WCAG 2 defines. */
function getLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the contrast of `foreground` on `background`, tinted with `foreground` at `tintOpacity`. */
function getContrast(foreground, background, tintOpacity = 0) {
  const foregroundChannels = parseChannels(foreground);
  const backgroundChannels = parseChannels(background).map(
    (value, index) => value * (1 - tintOpacity) + foregroundChannels[index] * tintOpacity,
  );
  const luminances = [getLuminance(foregroundChannels), getLuminance(backgroundChannels)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTES))("%s palette", (_scheme, colors) => {
  const { text, textMuted, accent, premium, success, danger, categories } = colors;
  const fillColors = Object.entries({ accent, premium, success, danger, ...categories });
  const textColors = [...Object.entries({ text, textMuted }), ...fillColors];

  test.each(["background", "surface", "surfaceRaised"])("every foreground is readable on %s", (surface) => {
    const unreadableColors = textColors.filter(([, color]) => getContrast(color, colors[surface]) < MIN_CONTRAST);

    expect(unreadableColors).toEqual([]);
  });

  test.each(["background", "surface"])("every badge is readable on %s", (surface) => {
    const unreadableColors = fillColors.filter(
      ([, color]) => getContrast(color, colors[surface], TINT_OPACITY) < MIN_CONTRAST,
    );

    expect(unreadableColors).toEqual([]);
  });

  test("onAccent is readable on every button and selected chip", () => {
    const unreadableColors = fillColors.filter(([, color]) => getContrast(colors.onAccent, color) < MIN_CONTRAST);

    expect(unreadableColors).toEqual([]);
  });

  test("accentInverse is readable on a toast", () => {
    expect(getContrast(colors.accentInverse, text)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});

test.each(Object.entries(BACKGROUNDS).filter(([, { gradient }]) => gradient))(
  "text is readable on both ends of the %s background",
  (_id, { gradient, textColor }) => {
    const contrasts = gradient.map((color) => getContrast(textColor, color));

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  },
);

test("withAlpha pads a low opacity to two digits", () => {
  expect(withAlpha("#f08fa8", 0.05)).toBe("#f08fa80d");
});
