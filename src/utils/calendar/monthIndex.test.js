/** @jest-environment ./test/timeZoneEnvironment.js */
import { buildEntry } from "../../../test/calendarBuilders";
import { describeInTimeZones } from "../../../test/timeZones";
import { buildMonthIndex, groupEntriesByDate } from "./monthIndex";
import { shiftDate } from "./wallClock";

describeInTimeZones("the month index", () => {
  test("puts a yearly entry on its date in a later year", () => {
    const entry = buildEntry({ date: "2024-02-29", repeats_yearly: true });

    expect(groupEntriesByDate(buildMonthIndex([entry]), "2027-02")).toEqual({ "2027-02-28": [entry] });
  });

  test("leaves a yearly entry out of the years before it began", () => {
    const entry = buildEntry({ date: "2027-02-14", repeats_yearly: true });

    expect(groupEntriesByDate(buildMonthIndex([entry]), "2026-02")).toEqual({});
  });

  test("leaves a one-time entry out of later years", () => {
    const entry = buildEntry({ date: "2027-02-14" });

    expect(groupEntriesByDate(buildMonthIndex([entry]), "2028-02")).toEqual({});
  });

  test("orders a day's entries by time, after the all-day ones", () => {
    const index = buildMonthIndex(["19:00", null, "08:30"].map((time) => buildEntry({ date: "2027-02-14", time })));

    const entries = groupEntriesByDate(index, "2027-02")["2027-02-14"];

    expect(entries.map((entry) => entry.time)).toEqual([null, "08:30", "19:00"]);
  });
});

test("reading a month of 5,000 daily entries touches only that month's entries", () => {
  const touchedEntries = new Set();
  const trackReads = (entry) =>
    new Proxy(entry, {
      get(target, field) {
        touchedEntries.add(target);
        return target[field];
      },
    });
  const index = buildMonthIndex(
    Array.from({ length: 5000 }, (_, dayCount) => trackReads(buildEntry({ date: shiftDate("2020-01-01", dayCount) }))),
  );
  touchedEntries.clear();

  groupEntriesByDate(index, "2027-02");

  expect(touchedEntries.size).toBe(28);
});
