import { countGraphemes, graphemeSegments } from "unicode-segmenter/grapheme";

export { countGraphemes };

/** Converts CRLF to LF and trims outer whitespace, as the server does before it counts or stores text. */
export function normalizeText(text) {
  return text.replaceAll("\r\n", "\n").trim();
}

/** Returns the length that is compared with a field's limit. */
export function countCharacters(text) {
  return countGraphemes(normalizeText(text));
}

/** Returns the first `maxCount` grapheme clusters of `text`. */
export function truncateGraphemes(text, maxCount) {
  let count = 0;
  for (const { index } of graphemeSegments(text)) {
    if (count === maxCount) return text.slice(0, index);
    count += 1;
  }
  return text;
}
