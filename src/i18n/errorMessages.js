import i18n from ".";

/**
 * Returns the wording that members see for `error`. An unknown or missing `code` reads as an internal error.
 * @param {import("../api/errors").ApiError} error
 */
export function getErrorMessage(error) {
  return i18n.t([`errors:${error?.code}`, "errors:internal_error"]);
}
