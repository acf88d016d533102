import { ON_DARK_ARTWORK, ON_LIGHT_ARTWORK } from "./tokens";

/** A premium background's gradient is its artwork's base, so text is readable before the image loads. */
export const BACKGROUNDS = {
  plain: { gradient: null, textColor: "text", isPremium: false },
  dusk: { gradient: ["#43306e", "#a04468"], textColor: ON_DARK_ARTWORK, isPremium: false },
  blush: { gradient: ["#ffe3e0", "#f9c9dc"], textColor: ON_LIGHT_ARTWORK, isPremium: false },
  ocean: { gradient: ["#173a5e", "#1f6f78"], textColor: ON_DARK_ARTWORK, isPremium: false },
  mint: { gradient: ["#dff5e8", "#cfe6f7"], textColor: ON_LIGHT_ARTWORK, isPremium: false },
  starlight: { gradient: ["#141a45", "#53306f"], textColor: ON_DARK_ARTWORK, isPremium: true },
  sakura: { gradient: ["#fff0f3", "#f8cfe0"], textColor: ON_LIGHT_ARTWORK, isPremium: true },
  aurora: { gradient: ["#0b1f33", "#241c4d"], textColor: ON_DARK_ARTWORK, isPremium: true },
  fireworks: { gradient: ["#170f2e", "#40163f"], textColor: ON_DARK_ARTWORK, isPremium: true },
  city_lights: { gradient: ["#2a1428", "#5c2530"], textColor: ON_DARK_ARTWORK, isPremium: true },
  love_letter: { gradient: ["#fffaf0", "#fbe6d6"], textColor: ON_LIGHT_ARTWORK, isPremium: true },
};

/** An id that this version of the app does not know renders as the plain background. */
export function getBackground(backgroundId) {
  return BACKGROUNDS[backgroundId] ?? BACKGROUNDS.plain;
}

/** Returns the media path of a premium background's artwork. */
export function getArtworkPath(backgroundId) {
  return `/media/background-${backgroundId}.jpg`;
}
