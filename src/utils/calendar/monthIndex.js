import { getOccurrenceInYear } from "./recurrence";
import { getMonth, getYear } from "./wallClock";

/**
 * Groups `entries` so that reading a month visits only that month's entries.
 * One-time entries are keyed by "yyyy-MM", and yearly entries by "MM".
 */
export function buildMonthIndex(entries) {
  const index = new Map();
  for (const entry of entries) {
    const month = getMonth(entry.date);
    const key = entry.repeats_yearly ? getMonthOfYear(month) : month;
    if (!index.has(key)) index.set(key, []);
    index.get(key).push(entry);
  }
  return index;
}

/** Maps each date of `month` that has entries to them: all-day entries first, then by time. */
export function groupEntriesByDate(index, month) {
  const oneTimeEntries = index.get(month) ?? [];
  const yearlyEntries = (index.get(getMonthOfYear(month)) ?? []).filter((entry) => getMonth(entry.date) <= month);

  const entriesByDate = {};
  for (const entry of [...oneTimeEntries, ...yearlyEntries].sort(compareEntries)) {
    const date = getOccurrenceInYear(entry.date, getYear(month));
    entriesByDate[date] ??= [];
    entriesByDate[date].push(entry);
  }
  return entriesByDate;
}

function getMonthOfYear(month) {
  return month.slice(5);
}

function compareEntries(first, second) {
  return (first.time ?? "").localeCompare(second.time ?? "") || first.title.localeCompare(second.title);
}
