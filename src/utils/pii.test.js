import fc from "fast-check";
import { MARKED_TEXTS_BY_TYPE, TEXTS_WITHOUT_PII } from "../../test/fixtures/piiExamples";
import { findPii, removePii } from "./pii";

const PROPERTY_OPTIONS = { seed: 8, numRuns: 200 };

function convertToFullWidth(text) {
  return text.replace(/[!-~]/g, (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0));
}

describe.each(Object.entries(MARKED_TEXTS_BY_TYPE))("findPii for type %s", (type, markedTexts) => {
  test.each(markedTexts)("finds the marked range of %s", (markedText) => {
    const text = markedText.replace(/[«»]/g, "");

    expect(findPii(text)).toEqual([{ type, start: markedText.indexOf("«"), end: markedText.indexOf("»") - 1 }]);
  });

  test("gives the same result for full-width text", () => {
    const texts = markedTexts.map((markedText) => markedText.replace(/[«»]/g, ""));

    expect(texts.map(convertToFullWidth).map(findPii)).toEqual(texts.map(findPii));
  });
});

describe("findPii", () => {
  test.each(TEXTS_WITHOUT_PII)("finds nothing in %s", (text) => {
    expect(findPii(text)).toEqual([]);
  });

  test("finds nothing in any date with a time", () => {
    const dates = fc.date({ min: new Date("1950-01-01"), max: new Date("2050-01-01"), noInvalidDate: true });
    const separators = fc.constantFrom("-", "/", ".", " ");

    fc.assert(
      fc.property(dates, separators, (date, separator) => {
        const [year, month, day, hour, minute] = date.toISOString().split(/\D/);
        const orders = [
          [year, month, day],
          [month, day, year],
          [day, month, year],
        ];
        const texts = orders.map((parts) => `${parts.join(separator)} ${hour}:${minute}`);

        expect(texts.flatMap(findPii)).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("finds nothing in any price or price range", () => {
    const amounts = fc.integer({ min: 1, max: 99_999 });

    fc.assert(
      fc.property(amounts, amounts, (low, high) => {
        const texts = [
          `${low}${high}円`,
          `${low}-${high}円`,
          `$${low}-${high}`,
          `¥${low}${high}`,
          `${low}-${high} yen`,
        ];

        expect(texts.flatMap(findPii)).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("lists several matches in text order", () => {
    const matches = findPii("090-1234-5678 or hana@example.com");

    expect(matches.map((match) => match.type)).toEqual(["phone", "email"]);
  });
});

describe("removePii", () => {
  test("keeps the text around the match, with one space", () => {
    const text = "❤️‍🔥 Call 090-1234-5678 tonight";

    expect(removePii(text, findPii(text)[0])).toBe("❤️‍🔥 Call tonight");
  });

  test("keeps the width of the remaining characters", () => {
    const text = "ＯＫ！０９０－１２３４－５６７８まで";

    expect(removePii(text, findPii(text)[0])).toBe("ＯＫ！まで");
  });
});
