import "intl-pluralrules";
import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import en from "./en";
import ja from "./ja";

const DEFAULT_LANGUAGE = "en";
const RESOURCES = { en, ja };

const LANGUAGES = Object.keys(RESOURCES);

/** Returns the language for `preference`: "system" selects the device's first supported language. */
export function resolveLanguage(preference) {
  if (preference !== "system") {
    return preference;
  }
  const deviceLanguages = getLocales().map((locale) => locale.languageCode);
  return deviceLanguages.find((language) => LANGUAGES.includes(language)) ?? DEFAULT_LANGUAGE;
}

const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: RESOURCES,
  lng: resolveLanguage("system"),
  fallbackLng: DEFAULT_LANGUAGE,
  defaultNS: "common",
  initAsync: false,
  interpolation: { escapeValue: false },
});

export default i18n;
