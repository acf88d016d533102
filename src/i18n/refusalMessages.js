import i18n from ".";
import { getErrorMessage } from "./errorMessages";

/** Returns the wording for a story that could not be posted, which names the part to change where that is known. */
export function getRefusalMessage(error) {
  const key = `compose:refusals.${error.field ?? error.code}`;
  return i18n.exists(key) ? i18n.t(key) : getErrorMessage(error);
}
