import { StyleSheet } from "react-native";

import { countGraphemes } from "../utils/graphemes";
import { DISPLAY_FONT } from "./tokens";

const MAX_SHORT_STORY_LENGTH = 140;

export const TEXT_STYLES = StyleSheet.create({
  display: { fontFamily: DISPLAY_FONT, fontSize: 28, lineHeight: 38 },
  heading: { fontFamily: DISPLAY_FONT, fontSize: 20, lineHeight: 28 },
  title: { fontSize: 17, lineHeight: 24, fontWeight: "700" },
  story: { fontSize: 18, lineHeight: 28, fontWeight: "600" },
  body: { fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontSize: 16, lineHeight: 24, fontWeight: "700" },
  name: { fontSize: 15, lineHeight: 20, fontWeight: "700" },
  callout: { fontSize: 15, lineHeight: 22 },
  footnote: { fontSize: 14, lineHeight: 20 },
  footnoteStrong: { fontSize: 14, lineHeight: 20, fontWeight: "700" },
  caption: { fontSize: 12.5, lineHeight: 17 },
  label: { fontSize: 12, lineHeight: 16, fontWeight: "700" },
});

/** Replacements for the display variants when the display font lacks the text's glyphs. */
export const SYSTEM_DISPLAY_STYLES = StyleSheet.create({
  display: { fontSize: 25, lineHeight: 38, fontWeight: "700" },
  heading: { fontSize: 18, lineHeight: 28, fontWeight: "700" },
});

/** Font scale cap for labels inside controls whose size is fixed by the layout. */
export const CONTROL_MAX_FONT_SCALE = 1.3;

/** On a background, a short story is centred in the `story` variant, and a longer one is set as body text. */
export function isShortStory(text) {
  return countGraphemes(text) <= MAX_SHORT_STORY_LENGTH;
}
