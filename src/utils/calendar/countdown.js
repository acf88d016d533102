import { findNextOccurrence } from "./recurrence";
import { countDaysBetween, getYear, shiftDate } from "./wallClock";

const MILESTONE_INTERVAL_DAYS = 100;

/**
 * @typedef {object} Countdown
 * @property {object} entry
 * @property {string} date The next occurrence, which may be today.
 * @property {number} remainingDayCount Days from today to `date`.
 * @property {number} elapsedDayCount Days since the entry's own date. Negative before it.
 * @property {number} yearCount Years that are complete on `date`.
 */

/** @returns {Countdown[]} The anniversaries that occur on or after `today`, nearest first. */
export function listCountdowns(entries, today) {
  return entries
    .filter((entry) => entry.tag === "anniversary")
    .map((entry) => ({ entry, date: findNextOccurrence(entry, today) }))
    .filter(({ date }) => date !== null)
    .map(({ entry, date }) => ({
      entry,
      date,
      remainingDayCount: countDaysBetween(today, date),
      elapsedDayCount: countDaysBetween(entry.date, today),
      yearCount: getYear(date) - getYear(entry.date),
    }))
    .sort((first, second) => first.remainingDayCount - second.remainingDayCount);
}

/** Returns the next multiple of 100 days since the entry's date, which may be today. */
export function getNextMilestone({ entry, elapsedDayCount }) {
  const intervalCount = Math.max(1, Math.ceil(elapsedDayCount / MILESTONE_INTERVAL_DAYS));
  const dayCount = intervalCount * MILESTONE_INTERVAL_DAYS;
  return { dayCount, date: shiftDate(entry.date, dayCount) };
}
