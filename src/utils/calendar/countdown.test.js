/** @jest-environment ./test/timeZoneEnvironment.js */
import { buildEntry } from "../../../test/calendarBuilders";
import { describeInTimeZones } from "../../../test/timeZones";
import { getNextMilestone, listCountdowns } from "./countdown";

const buildAnniversary = (date) => buildEntry({ date, tag: "anniversary", repeats_yearly: true });

describeInTimeZones("the anniversary countdown", () => {
  test("counts the days to the next occurrence and since the first", () => {
    const [countdown] = listCountdowns([buildAnniversary("2025-02-14")], "2027-02-08");

    expect(countdown).toMatchObject({ date: "2027-02-14", remainingDayCount: 6, elapsedDayCount: 724, yearCount: 2 });
  });

  test("lists the nearest anniversary first", () => {
    const countdowns = listCountdowns(["2020-02-07", "2026-03-01"].map(buildAnniversary), "2027-02-08");

    expect(countdowns.map((countdown) => countdown.date)).toEqual(["2027-03-01", "2028-02-07"]);
  });

  test("ignores entries with another tag", () => {
    expect(listCountdowns([buildEntry({ date: "2027-02-14", tag: "plan" })], "2027-02-08")).toEqual([]);
  });

  test.each([
    ["2027-01-01", { dayCount: 100, date: "2027-04-11" }],
    ["2027-04-11", { dayCount: 100, date: "2027-04-11" }],
    ["2027-04-12", { dayCount: 200, date: "2027-07-20" }],
  ])("on %s, the next milestone of 2027-01-01 is %j", (today, expectedMilestone) => {
    const [countdown] = listCountdowns([buildAnniversary("2027-01-01")], today);

    expect(getNextMilestone(countdown)).toEqual(expectedMilestone);
  });
});
