import { useLayoutEffect } from "react";
import { useSelector } from "react-redux";

import i18n, { resolveLanguage } from "../i18n";
import { selectIsForeground } from "../store/deviceSlice";
import { selectLanguagePreference } from "../store/preferencesSlice";

/** Applies the language preference. Android changes the device's language without restarting a backgrounded app. */
export default function useLanguageSync() {
  const preference = useSelector(selectLanguagePreference);
  const isForeground = useSelector(selectIsForeground);

  useLayoutEffect(() => {
    const language = resolveLanguage(preference);
    if (isForeground && language !== i18n.language) i18n.changeLanguage(language);
  }, [preference, isForeground]);
}
