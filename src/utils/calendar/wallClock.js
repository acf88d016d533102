// Calendar values are wall-clock strings, so that a time zone change cannot shift them:
// a date is "yyyy-MM-dd", a month is "yyyy-MM" and a time is "HH:mm". They sort as strings.
import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

export const DAYS_PER_WEEK = 7;
export const MONTHS_PER_YEAR = 12;

/** Returns the date that the device's clock shows at `instant`. */
export function toDateString(instant) {
  return lightFormat(instant, "yyyy-MM-dd");
}

/** Returns the time that the device's clock shows at `instant`. */
export function toTimeString(instant) {
  return lightFormat(instant, "HH:mm");
}

/** Returns the instant at which the device's clock shows `date` and `time`. */
export function toInstant(date, time = "12:00") {
  return parseISO(`${date}T${time}`);
}

export function getYear(dateOrMonth) {
  return Number(dateOrMonth.slice(0, 4));
}

export function getMonth(date) {
  return date.slice(0, 7);
}

export function getDayOfMonth(date) {
  return Number(date.slice(8));
}

export function shiftDate(date, dayCount) {
  return toDateString(addDays(toInstant(date), dayCount));
}

export function shiftMonth(month, monthCount) {
  return getMonth(toDateString(addMonths(toInstant(`${month}-01`), monthCount)));
}

/** Numbers the months so that consecutive ones differ by 1. */
export function getMonthNumber(month) {
  return getYear(month) * MONTHS_PER_YEAR + Number(month.slice(5));
}

/** Returns a negative count when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(toInstant(endDate), toInstant(startDate));
}

/** Returns the rows of a month grid that starts on Sunday. Cells outside `month` are null. */
export function listWeeks(month) {
  const firstDate = `${month}-01`;
  const leadingCellCount = toInstant(firstDate).getDay();
  const dayCount = getDaysInMonth(toInstant(firstDate));
  const weekCount = Math.ceil((leadingCellCount + dayCount) / DAYS_PER_WEEK);

  return Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, weekday) => {
      const dayIndex = weekIndex * DAYS_PER_WEEK + weekday - leadingCellCount;
      return dayIndex >= 0 && dayIndex < dayCount ? shiftDate(firstDate, dayIndex) : null;
    }),
  );
}
