import { addYears } from "date-fns/addYears";
import { getYear, toDateString, toInstant } from "./wallClock";

/** Returns the anniversary of `date` in `year`. February 29 is February 28 in a common year. */
export function getOccurrenceInYear(date, year) {
  return toDateString(addYears(toInstant(date), year - getYear(date)));
}

/** Returns the first date on or after `fromDate` on which `entry` occurs, or null. */
export function findNextOccurrence(entry, fromDate) {
  if (entry.date >= fromDate) return entry.date;
  if (!entry.repeats_yearly) return null;

  const year = getYear(fromDate);
  const occurrence = getOccurrenceInYear(entry.date, year);
  return occurrence >= fromDate ? occurrence : getOccurrenceInYear(entry.date, year + 1);
}
