import { readFileSync } from "node:fs";

import en from "./en";
import { getErrorMessage } from "./errorMessages";
import ja from "./ja";

/** Flattens `resources` to `{ "a.b": text }`. Japanese has only the plural form "other", so "one" is left out. */
function flattenResources(resources, prefix = "") {
  const entries = Object.entries(resources)
    .filter(([key]) => !key.endsWith("_one"))
    .flatMap(([key, value]) =>
      typeof value === "string" ? [[prefix + key, value]] : Object.entries(flattenResources(value, `${prefix}${key}.`)),
    );
  return Object.fromEntries(entries);
}

function listPlaceholders(text) {
  return [...new Set(text.match(/{{\w+/g))].sort();
}

const enTexts = flattenResources(en);
const jaTexts = flattenResources(ja);

test("English and Japanese have the same keys", () => {
  expect(Object.keys(jaTexts).sort()).toEqual(Object.keys(enTexts).sort());
});

test("English and Japanese interpolate the same values", () => {
  const mismatchedKeys = Object.keys(enTexts).filter(
    (key) => String(listPlaceholders(enTexts[key])) !== String(listPlaceholders(jaTexts[key] ?? "")),
  );

  expect(mismatchedKeys).toEqual([]);
});

test("every error code of the API has wording", () => {
  const types = readFileSync(require.resolve("../api/generated/types.d.ts"), "utf8");
  const errorCodes = /\bErrorCode:([^;]+);/.exec(types)[1].match(/\w+/g);

  expect(Object.keys(en.errors)).toEqual(expect.arrayContaining(errorCodes));
});

test("an unknown error code reads as an internal error", () => {
  expect(getErrorMessage({ code: "added_by_a_newer_server" })).toBe(en.errors.internal_error);
});
