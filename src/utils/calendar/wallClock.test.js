/** @jest-environment ./test/timeZoneEnvironment.js */
import { DENVER, describeInTimeZones, setTimeZone, TOKYO } from "../../../test/timeZones";
import { countDaysBetween, listWeeks, shiftDate, shiftMonth, toDateString, toInstant } from "./wallClock";

test.each([
  [TOKYO, "2027-02-14"],
  [DENVER, "2027-02-13"],
])("at 00:30 on February 14 in Tokyo, the date in %s is %s", (timeZone, expectedDate) => {
  setTimeZone(timeZone);

  expect(toDateString(new Date("2027-02-14T00:30:00+09:00"))).toBe(expectedDate);
});

test("a date picked in Tokyo is the same date in Denver", () => {
  setTimeZone(TOKYO);
  const savedDate = toDateString(new Date("2027-01-01T00:00:00+09:00"));

  setTimeZone(DENVER);

  expect(toInstant(savedDate).toDateString()).toBe("Fri Jan 01 2027");
});

describeInTimeZones("wall-clock dates", () => {
  test("counts whole days across a daylight saving change", () => {
    expect(countDaysBetween("2027-03-13", "2027-03-15")).toBe(2);
  });

  test("shifts a date across the end of a year", () => {
    expect(shiftDate("2027-01-02", -7)).toBe("2026-12-26");
  });

  test("shifts a month across the end of a year", () => {
    expect(shiftMonth("2026-12", 1)).toBe("2027-01");
  });

  test("pads the first week up to the month's first weekday", () => {
    expect(listWeeks("2027-01")[0]).toEqual([null, null, null, null, null, "2027-01-01", "2027-01-02"]);
  });

  test("ends the grid with the week of the month's last day", () => {
    expect(listWeeks("2027-02").at(-1)).toEqual(["2027-02-28", null, null, null, null, null, null]);
  });
});
