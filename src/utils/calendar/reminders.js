import { closestTo } from "date-fns/closestTo";
import { getOccurrenceInYear } from "./recurrence";
import { countDaysBetween, getYear, shiftDate, toDateString, toInstant, toTimeString } from "./wallClock";

// iOS keeps 64 pending notifications and drops the rest.
const MAX_SCHEDULED_REMINDERS = 60;
// Yearly reminders keep firing for this long when the app is never opened.
const SCHEDULED_YEAR_COUNT = 3;

/** @typedef {{daysBefore: number, time: string}} ReminderRule */

/** @returns {ReminderRule | null} `entry.remind_at` relative to the occurrence that it is for. */
export function getReminderRule(entry) {
  if (entry.remind_at === null) return null;

  const instant = new Date(entry.remind_at);
  const date = entry.repeats_yearly ? findClosestOccurrence(entry, instant) : entry.date;
  return { daysBefore: countDaysBetween(toDateString(instant), date), time: toTimeString(instant) };
}

/** Returns the instant at which `rule` fires for an occurrence on `date`. */
export function getReminderInstant(date, rule) {
  return toInstant(shiftDate(date, -rule.daysBefore), rule.time);
}

/** @returns {{entry: object, date: string, instant: Date}[]} The nearest reminders after `now`. */
export function planReminders(entries, now) {
  return entries
    .filter((entry) => entry.remind_at !== null)
    .flatMap((entry) =>
      entry.repeats_yearly
        ? listYearlyReminders(entry, now)
        : [{ entry, date: entry.date, instant: new Date(entry.remind_at) }],
    )
    .filter(({ instant }) => instant > now)
    .sort((first, second) => first.instant - second.instant)
    .slice(0, MAX_SCHEDULED_REMINDERS);
}

function listYearlyReminders(entry, now) {
  const rule = getReminderRule(entry);
  const firstYear = Math.max(getYear(entry.date), now.getFullYear());

  return Array.from({ length: SCHEDULED_YEAR_COUNT }, (_, yearOffset) => {
    const date = getOccurrenceInYear(entry.date, firstYear + yearOffset);
    return { entry, date, instant: getReminderInstant(date, rule) };
  });
}

function findClosestOccurrence(entry, instant) {
  const candidates = [-1, 0, 1].map((yearOffset) =>
    toInstant(getOccurrenceInYear(entry.date, instant.getFullYear() + yearOffset)),
  );
  return toDateString(closestTo(instant, candidates));
}
