import { useTranslation } from "react-i18next";

import { formatCount, formatDate, formatRelativeTime } from "../i18n/formats";
import useCurrentMinute from "./useCurrentMinute";

/** Returns the date and number formatters for the current language. */
export default function useFormat() {
  const { language } = useTranslation().i18n;
  const now = useCurrentMinute();
  return {
    formatCount: (count) => formatCount(count, language),
    formatDate: (date, pattern = "PP") => formatDate(date, pattern, language),
    formatRelativeTime: (date) => formatRelativeTime(date, now, language),
  };
}
