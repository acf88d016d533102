import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";
import { enUS } from "date-fns/locale/en-US";
import { ja } from "date-fns/locale/ja";

import i18n from ".";

const DATE_LOCALES = { en: enUS, ja };
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const DAYS_PER_WEEK = 7;
const MIN_ABBREVIATED_COUNT = 10_000;

// Largest first. Hermes has no compact notation in Intl.NumberFormat on iOS.
const COUNT_UNITS = {
  en: [
    { size: 1_000_000, suffix: "M" },
    { size: 1_000, suffix: "K" },
  ],
  ja: [{ size: 10_000, suffix: "万" }],
};

/** Formats `date`, a Date or an ISO timestamp, with a date-fns `pattern`. */
export function formatDate(date, pattern, language) {
  return format(date, pattern, { locale: DATE_LOCALES[language] });
}

/** Formats the age of `date` at `now`, or the date itself from one week on. */
export function formatRelativeTime(date, now, language) {
  const t = i18n.getFixedT(language, "common", "time");
  const minuteCount = differenceInMinutes(now, date);
  const dayCount = differenceInCalendarDays(now, date);

  if (minuteCount < 1) {
    return t("now");
  }
  if (minuteCount < MINUTES_PER_HOUR) {
    return t("minutes", { value: minuteCount });
  }
  if (minuteCount < MINUTES_PER_DAY) {
    return t("hours", { value: Math.floor(minuteCount / MINUTES_PER_HOUR) });
  }
  if (dayCount < DAYS_PER_WEEK) {
    return dayCount <= 1 ? t("yesterday") : t("days", { value: dayCount });
  }
  return formatDate(date, t(isSameYear(date, now) ? "monthDayPattern" : "fullDatePattern"), language);
}

/** Formats `count` in full below 10,000, and rounded down to one decimal of a unit from there. */
export function formatCount(count, language) {
  if (count < MIN_ABBREVIATED_COUNT) {
    return count.toLocaleString(language);
  }
  const unit = COUNT_UNITS[language].find(({ size }) => count >= size);
  return `${Math.floor((count * 10) / unit.size) / 10}${unit.suffix}`;
}
