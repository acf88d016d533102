import fc from "fast-check";
import { countCharacters, countGraphemes, normalizeText, truncateGraphemes } from "./graphemes";

const PROPERTY_OPTIONS = { seed: 2, numRuns: 200 };

test.each([
  ["❤️‍🔥", 1],
  ["नमस्ते", 3],
  ["か\u3099", 1],
  ["\u3000a\r\nb \n", 3],
])("countCharacters counts %j as %i", (text, expectedCount) => {
  expect(countCharacters(text)).toBe(expectedCount);
});

test("normalizeText gives CRLF and padded input the result of clean input", () => {
  const lines = fc.array(fc.stringMatching(/^[a-zあ-ん]+$/), { minLength: 1 });

  fc.assert(
    fc.property(lines, (textLines) => {
      expect(normalizeText(` \u3000${textLines.join("\r\n")}\r\n`)).toBe(textLines.join("\n"));
    }),
    PROPERTY_OPTIONS,
  );
});

test("truncateGraphemes does not split a cluster", () => {
  expect(truncateGraphemes("a❤️‍🔥b", 2)).toBe("a❤️‍🔥");
});

test("truncateGraphemes keeps as many clusters as fit", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), fc.nat(12), (text, maxCount) => {
      expect(countGraphemes(truncateGraphemes(text, maxCount))).toBe(Math.min(countGraphemes(text), maxCount));
    }),
    PROPERTY_OPTIONS,
  );
});
