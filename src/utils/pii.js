import { PII_RULES_BY_TYPE } from "./piiPatterns";

/**
 * @typedef {object} PiiMatch
 * @property {keyof typeof PII_RULES_BY_TYPE} type
 * @property {number} start Index of the first UTF-16 code unit.
 * @property {number} end Index after the last one.
 */

/** Folds width and dashes one code unit for one, so that indexes stay valid for the original text. */
function foldWidth(text) {
  return text
    .replace(/[！-～\u3000\u00a0]/g, (character) => character.normalize("NFKC"))
    .replace(/[‐-―−]|(?<=\d)[ーｰ](?=\d)/g, "-");
}

function findRuleMatches(foldedText, { pattern, isValid = () => true }) {
  return [...foldedText.matchAll(pattern)].flatMap((match) => {
    const value = match[1] ?? match[0];
    const end = match.index + match[0].length;
    return isValid(value) ? [{ start: end - value.length, end }] : [];
  });
}

/**
 * Finds what looks like contact details. It runs on the device; the text is sent nowhere.
 * @returns {PiiMatch[]} Matches that do not overlap, in text order.
 */
export function findPii(text) {
  const foldedText = foldWidth(text);
  const isMatchedByIndex = new Uint8Array(text.length);
  const matches = [];
  for (const [type, rules] of Object.entries(PII_RULES_BY_TYPE)) {
    for (const { start, end } of rules.flatMap((rule) => findRuleMatches(foldedText, rule))) {
      if (isMatchedByIndex.subarray(start, end).includes(1)) continue;
      isMatchedByIndex.fill(1, start, end);
      matches.push({ type, start, end });
    }
  }
  return matches.sort((left, right) => left.start - right.start);
}

/** Returns `text` without `match`, and without the second of two spaces that surrounded it. */
export function removePii(text, { start, end }) {
  const before = text.slice(0, start);
  const after = text.slice(end);
  return before.endsWith(" ") && after.startsWith(" ") ? before + after.slice(1) : before + after;
}
