/** @jest-environment ./test/timeZoneEnvironment.js */
import { buildEntry } from "../../../test/calendarBuilders";
import { describeInTimeZones } from "../../../test/timeZones";
import { getReminderInstant, getReminderRule, planReminders } from "./reminders";
import { shiftDate, toInstant } from "./wallClock";

function buildEntryWithReminder(overrides, rule = { daysBefore: 0, time: "09:00" }) {
  return buildEntry({ ...overrides, remind_at: getReminderInstant(overrides.date, rule).toISOString() });
}

function buildDailyEntries(firstDate, count) {
  return Array.from({ length: count }, (_, index) => buildEntryWithReminder({ date: shiftDate(firstDate, index) }));
}

describeInTimeZones("reminder planning", () => {
  test("keeps the nearest 60 of 70 reminders", () => {
    const entries = buildDailyEntries("2027-02-01", 70);

    const reminders = planReminders([...entries].reverse(), toInstant("2027-01-10"));

    expect(reminders.map((reminder) => reminder.entry)).toEqual(entries.slice(0, 60));
  });

  test("takes in the later reminders once the first ones have fired", () => {
    const entries = buildDailyEntries("2027-02-01", 70);

    const reminders = planReminders(entries, toInstant("2027-02-10"));

    expect(reminders.map((reminder) => reminder.entry)).toEqual(entries.slice(10));
  });

  test("ignores an entry without a reminder", () => {
    expect(planReminders([buildEntry({ date: "2027-02-14" })], toInstant("2027-01-10"))).toEqual([]);
  });

  test("repeats a February 29 reminder on the last day of each February", () => {
    const entry = buildEntryWithReminder({ date: "2024-02-29", repeats_yearly: true });

    const reminders = planReminders([entry], toInstant("2027-01-10"));

    expect(reminders.map((reminder) => reminder.instant)).toEqual(
      ["2027-02-28", "2028-02-29", "2029-02-28"].map((date) => toInstant(date, "09:00")),
    );
  });

  test("reminds in December of a yearly entry in January", () => {
    const entry = buildEntryWithReminder(
      { date: "2025-01-03", repeats_yearly: true },
      { daysBefore: 7, time: "20:00" },
    );

    const [reminder] = planReminders([entry], toInstant("2027-12-01"));

    expect(reminder).toMatchObject({ date: "2028-01-03", instant: toInstant("2027-12-27", "20:00") });
  });

  test("keeps a yearly reminder's clock time when daylight saving starts on another date", () => {
    const entry = buildEntryWithReminder({ date: "2026-03-10", repeats_yearly: true });

    const [reminder] = planReminders([entry], toInstant("2027-01-10"));

    expect(reminder.instant).toEqual(toInstant("2027-03-10", "09:00"));
  });

  test("reads a yearly entry's remind_at relative to the closest occurrence", () => {
    const remindAt = toInstant("2027-02-13", "21:00").toISOString();
    const entry = buildEntry({ date: "2025-02-14", repeats_yearly: true, remind_at: remindAt });

    expect(getReminderRule(entry)).toEqual({ daysBefore: 1, time: "21:00" });
  });
});
