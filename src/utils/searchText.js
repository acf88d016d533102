import { splitGraphemes } from "unicode-segmenter/grapheme";

const KATAKANA_PATTERN = /[ァ-ヶヽヾ]/g;
const KANA_OFFSET = "ァ".charCodeAt(0) - "ぁ".charCodeAt(0);

// A first match beyond these offsets would be cut off by the six-line preview.
const MAX_PREVIEW_OFFSET = 60;
const MAX_PREVIEW_LINE_COUNT = 3;
const EXCERPT_CONTEXT_LENGTH = 20;

function foldGrapheme(grapheme) {
  // The pass through upper case gives Unicode case folding for letters such as ß and ς.
  return grapheme
    .normalize("NFKC")
    .toUpperCase()
    .toLowerCase()
    .replace(KATAKANA_PATTERN, (katakana) => String.fromCharCode(katakana.charCodeAt(0) - KANA_OFFSET))
    .normalize("NFKC");
}

/** Folds width, case and katakana, as the server's search does. */
export function foldText(text) {
  return [...splitGraphemes(text)].map(foldGrapheme).join("");
}

/** Returns the indices of the `graphemes` that are part of a match of any term of `query`. */
function findMatchedIndices(graphemes, query) {
  const foldedGraphemes = graphemes.map(foldGrapheme);
  const foldedText = foldedGraphemes.join("");
  const indicesByOffset = foldedGraphemes.flatMap((folded, index) => Array(folded.length).fill(index));
  const matchedIndices = new Set();

  for (const term of foldText(query).split(/\s+/).filter(Boolean)) {
    for (let offset = foldedText.indexOf(term); offset !== -1; offset = foldedText.indexOf(term, offset + 1)) {
      indicesByOffset.slice(offset, offset + term.length).forEach((index) => matchedIndices.add(index));
    }
  }
  return matchedIndices;
}

/**
 * Splits `text` into consecutive runs that do and do not match `query`.
 * @returns {{ text: string, isMatch: boolean }[]}
 */
export function splitByMatches(text, query) {
  const graphemes = [...splitGraphemes(text)];
  const matchedIndices = findMatchedIndices(graphemes, query);
  const runs = [];

  graphemes.forEach((grapheme, index) => {
    const isMatch = matchedIndices.has(index);
    const lastRun = runs[runs.length - 1];
    if (lastRun?.isMatch === isMatch) {
      lastRun.text += grapheme;
    } else {
      runs.push({ text: grapheme, isMatch });
    }
  });
  return runs;
}

/** Drops the start of `text` when its first match of `query` would be outside the preview. */
export function createExcerpt(text, query) {
  const [firstRun, firstMatch] = splitByMatches(text, query);
  if (!firstMatch?.isMatch) return text;

  const lines = firstRun.text.split("\n");
  if ([...splitGraphemes(firstRun.text)].length <= MAX_PREVIEW_OFFSET && lines.length <= MAX_PREVIEW_LINE_COUNT) {
    return text;
  }
  const context = [...splitGraphemes(lines.pop())].slice(-EXCERPT_CONTEXT_LENGTH).join("");
  return `…${context}${text.slice(firstRun.text.length)}`;
}
