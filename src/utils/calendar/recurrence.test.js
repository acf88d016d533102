/** @jest-environment ./test/timeZoneEnvironment.js */
import fc from "fast-check";
import { buildEntry } from "../../../test/calendarBuilders";
import { describeInTimeZones } from "../../../test/timeZones";
import { findNextOccurrence, getOccurrenceInYear } from "./recurrence";
import { countDaysBetween, shiftDate } from "./wallClock";

const arbitraryDate = fc.nat(365 * 12).map((dayCount) => shiftDate("2020-01-01", dayCount));

describeInTimeZones("yearly recurrence", () => {
  test.each([
    [2027, "2027-02-28"],
    [2028, "2028-02-29"],
  ])("2024-02-29 recurs in %i on %s", (year, expectedDate) => {
    expect(getOccurrenceInYear("2024-02-29", year)).toBe(expectedDate);
  });

  test("an occurrence today is the next one", () => {
    const entry = buildEntry({ date: "2025-02-14", repeats_yearly: true });

    expect(findNextOccurrence(entry, "2027-02-14")).toBe("2027-02-14");
  });

  test("a yearly entry does not occur before its own date", () => {
    const entry = buildEntry({ date: "2030-02-14", repeats_yearly: true });

    expect(findNextOccurrence(entry, "2027-01-10")).toBe("2030-02-14");
  });

  test("a past one-time entry has no next occurrence", () => {
    expect(findNextOccurrence(buildEntry({ date: "2027-01-09" }), "2027-01-10")).toBeNull();
  });

  test("the next occurrence of a past yearly entry is within a year", () => {
    const property = fc.property(arbitraryDate, fc.nat(365 * 8), (date, elapsedDayCount) => {
      const today = shiftDate(date, elapsedDayCount);

      const dayCount = countDaysBetween(today, findNextOccurrence({ date, repeats_yearly: true }, today));

      expect(dayCount).toBeGreaterThanOrEqual(0);
      expect(dayCount).toBeLessThanOrEqual(365);
    });

    fc.assert(property, { seed: 214, numRuns: 500 });
  });
});
