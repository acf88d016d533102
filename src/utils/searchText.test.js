import fc from "fast-check";

import { createExcerpt, splitByMatches } from "./searchText";

function listMatches(text, query) {
  return splitByMatches(text, query)
    .filter((run) => run.isMatch)
    .map((run) => run.text);
}

describe("splitByMatches", () => {
  test.each([
    ["昨日は初デートでした", "デート", ["デート"]],
    ["昨日は初デートでした", "でーと", ["デート"]],
    ["昨日は初デートでした", "ﾃﾞｰﾄ", ["デート"]],
    ["昨日は初ﾃﾞｰﾄでした", "デート", ["ﾃﾞｰﾄ"]],
    ["昨日告白した", "告白", ["告白"]],
    ["First Date, last date", "ＤＡＴＥ", ["Date", "date"]],
    ["告白してからデート", "デート　告白", ["告白", "デート"]],
    ["❤️‍🔥 Straße", "STRASSE", ["Straße"]],
    ["100% sure", "0%", ["0%"]],
    ["any text", ".*", []],
  ])("in %j, the query %j matches %j", (text, query, expectedMatches) => {
    expect(listMatches(text, query)).toEqual(expectedMatches);
  });

  test("the runs join to the original text", () => {
    const arbitraryText = fc.string({ unit: fc.constantFrom("a", "Ａ", "ß", "ﾃ", "ﾞ", "デ", "㍿", "❤️‍🔥", " ", "\n") });

    fc.assert(
      fc.property(arbitraryText, arbitraryText, (text, query) => {
        const runs = splitByMatches(text, query);
        expect(runs.map((run) => run.text).join("")).toBe(text);
      }),
      { seed: 1 },
    );
  });
});

describe("createExcerpt", () => {
  test("keeps a text whose match is near its start", () => {
    expect(createExcerpt("昨日は初デートでした", "デート")).toBe("昨日は初デートでした");
  });

  test("starts shortly before a distant match", () => {
    expect(createExcerpt(`${"あ".repeat(200)}デートでした`, "デート")).toBe(`…${"あ".repeat(20)}デートでした`);
  });

  test("starts at the line of a match that follows many short lines", () => {
    expect(createExcerpt("1\n2\n3\n4\n5\n6\nour date", "date")).toBe("…our date");
  });
});
