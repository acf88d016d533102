import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { subYears } from "date-fns/subYears";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { acceptEntry, buildCalendarState, buildEntry, buildRemoteEntry } from "../../test/calendarBuilders";
import { neverRespond, refuse } from "../../test/fakeApi";
import { renderApp } from "../../test/renderApp";
import { shiftDate, toDateString, toInstant } from "../utils/calendar/wallClock";

function renderCalendar({ entries = [], date = "2021-02-14", ...options } = {}) {
  return renderApp({ route: ["Calendar", { date }], state: { calendar: buildCalendarState(entries) }, ...options });
}

const pressButton = (name) => fireEvent.press(screen.getByRole("button", { name }));

function swipeGrid(translationX) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId("month-swipe"), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX, velocityX: 0 },
    ]),
  );
}

/** An anniversary that falls in six days, for the fourth time. Four years keep a February 29 in place. */
function buildAnniversary(fields) {
  const date = toDateString(subYears(toInstant(shiftDate(toDateString(new Date()), 6)), 4));
  return buildEntry({ title: "The day we met", tag: "anniversary", repeats_yearly: true, date, ...fields });
}

describe("the month grid", () => {
  test("shows one dot for each tag of a day", async () => {
    await renderCalendar({ entries: ["plan", "date", "plan"].map((tag) => buildEntry({ tag, date: "2021-02-20" })) });

    const dots = within(screen.getByRole("button", { name: "February 20, 2021, 3 entries" })).getAllByTestId(/^dot-/);

    expect(dots.map((dot) => dot.props.testID)).toEqual(["dot-date", "dot-plan"]);
  });

  test("lists the entries of the tapped day", async () => {
    await renderCalendar({ entries: [buildEntry({ title: "Aquarium", date: "2021-02-20" })] });

    pressButton(/^February 20, 2021/);

    expect(await screen.findByText("Aquarium")).toBeOnTheScreen();
  });

  test("moves to the next month with the arrow", async () => {
    await renderCalendar();

    pressButton("Next month");

    expect(await screen.findByText("March 2021")).toBeOnTheScreen();
  });

  test.each([
    [-500, "March 2021"],
    [500, "January 2021"],
    [-40, "February 2021"],
  ])("after a swipe of %i points shows %s", async (translationX, expectedTitle) => {
    await renderCalendar();

    await swipeGrid(translationX);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  test("jumps to a month of another year", async () => {
    await renderCalendar();

    pressButton(/^Choose a month/);
    pressButton("10 years back");
    pressButton("July 2011");

    expect(await screen.findByText("July 2011")).toBeOnTheScreen();
  });

  test("jumps back to today", async () => {
    await renderCalendar();

    pressButton("Today");

    expect(await screen.findByRole("button", { name: /, Today$/, selected: true })).toBeOnTheScreen();
  });
});

describe("the countdown", () => {
  test("shows the days to the next anniversary and since the first", async () => {
    await renderCalendar({ entries: [buildAnniversary()] });

    expect(screen.getByRole("button", { name: /In 6 days/ })).toHaveTextContent(
      "In 6 days · 4 yearsThe day we met1,455days",
    );
  });

  test("opens a list with each anniversary's next milestone", async () => {
    await renderCalendar({ entries: [buildAnniversary()] });

    pressButton(/In 6 days/);

    expect(await screen.findByText(/Day 1,500 is/)).toBeOnTheScreen();
  });

  test("offers a yearly anniversary when there is none", async () => {
    await renderCalendar();

    pressButton(/Add an anniversary/);

    expect(await screen.findByRole("switch", { name: "Repeat every year" })).toBeChecked();
  });
});

describe("sync states", () => {
  const buildPendingEntry = () => buildEntry({ date: "2021-02-14", sync_state: "pending" });

  test("shows a skeleton, not an empty day, until the first sync ends", async () => {
    await renderCalendar({ state: {}, routes: { "GET /calendar/entries": neverRespond } });

    expect(screen.getByRole("progressbar")).toBeOnTheScreen();
  });

  test("does not call a day empty when the first sync failed", async () => {
    await renderCalendar({ state: {}, routes: { "GET /calendar/entries": refuse(500, "internal_error") } });

    expect(await screen.findByText("Your calendar hasn't loaded yet")).toBeOnTheScreen();
  });

  test("shows an entry from another device", async () => {
    const items = [buildRemoteEntry({ title: "Aquarium", date: "2021-02-14" })];

    await renderCalendar({ routes: { "GET /calendar/entries": { items, has_more: false } } });

    expect(await screen.findByText("Aquarium")).toBeOnTheScreen();
  });

  test("labels a pending entry while offline", async () => {
    await renderCalendar({ entries: [buildPendingEntry()], isConnected: false });

    expect(await screen.findByText("Will sync when online")).toBeOnTheScreen();
  });

  test("syncs a pending entry when the network returns", async () => {
    const { services } = await renderCalendar({
      entries: [buildPendingEntry()],
      routes: { "PUT /calendar/entries/:id": acceptEntry },
      isConnected: false,
    });

    await act(async () => services.network.setConnected(true));

    expect(await screen.findByText("All day")).toBeOnTheScreen();
  });

  test("retries a failed sync from its banner", async () => {
    const { api } = await renderCalendar({ routes: { "GET /calendar/entries": refuse(500, "internal_error") } });
    await screen.findByText("Couldn't sync your calendar.");
    const items = [buildRemoteEntry({ title: "Aquarium", date: "2021-02-14" })];
    api.on("GET /calendar/entries", { items, has_more: false });

    pressButton("Retry");

    expect(await screen.findByText("Aquarium")).toBeOnTheScreen();
  });

  test("leads from a refusal to the entry and the reason", async () => {
    await renderCalendar({
      entries: [buildPendingEntry()],
      routes: { "PUT /calendar/entries/:id": refuse(400, "invalid_request", "title") },
    });

    fireEvent.press(await screen.findByRole("button", { name: "Review" }));

    expect(await screen.findByText(/^Not synced\. /)).toBeOnTheScreen();
  });
});
