export const PALETTES = {
  dark: {
    background: "#14121a",
    surface: "#1c1a24",
    surfaceRaised: "#242230",
    border: "#2d2b38",
    text: "#f2ede2",
    textMuted: "#a39eb0",
    accent: "#f08fa8",
    onAccent: "#1a1016",
    accentInverse: "#b8325f",
    premium: "#d9b45b",
    success: "#5fb3a3",
    danger: "#f07c78",
    backdrop: "#000000a6",
    categories: {
      mutual: "#f08fa8",
      one_sided: "#f5a97f",
      secret: "#b9a0f5",
      married: "#d9b45b",
      same_sex: "#6fd0c0",
      oshi: "#82bdf5",
      advice: "#9ccf7f",
      seeking: "#e59be0",
      other: "#b3aebf",
    },
  },
  light: {
    background: "#f6f2ea",
    surface: "#ffffff",
    surfaceRaised: "#efe9dd",
    border: "#e3ddce",
    text: "#211f2a",
    textMuted: "#635f70",
    accent: "#b8325f",
    onAccent: "#ffffff",
    accentInverse: "#f08fa8",
    premium: "#7f5c17",
    success: "#266c5f",
    danger: "#b3323a",
    backdrop: "#14121a80",
    categories: {
      mutual: "#b8325f",
      one_sided: "#a3481a",
      secret: "#6a48c0",
      married: "#7f5c17",
      same_sex: "#176d62",
      oshi: "#1f62a8",
      advice: "#3d6d22",
      seeking: "#98389a",
      other: "#635f70",
    },
  },
};

/** Foregrounds for artwork, gradients and photos, which are the same in both themes. */
export const ON_DARK_ARTWORK = "#ffffff";
export const ON_LIGHT_ARTWORK = "#2a1f2a";

export const SPACING = { xs: 4, sm: 8, md: 12, gutter: 14, lg: 20, xl: 28 };
export const RADIUS = { control: 14, card: 18, sheet: 26, pill: 999 };
export const DISPLAY_FONT = "Baloo2_800ExtraBold";
export const MIN_TOUCH_SIZE = 44;

/** Opacity of a colour used as the fill behind text of the same colour. */
export const TINT_OPACITY = 0.08;

/** Appends `opacity` (0 to 1) to a six-digit hex colour. */
export function withAlpha(hexColor, opacity) {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, "0")
  );
}

/** Returns the `hitSlop` that extends a control of `size` points to the minimum touch target. */
export function getHitSlop(size) {
  return Math.max(0, (MIN_TOUCH_SIZE - size) / 2);
}
