import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { leaveAndReturn } from "../../test/appState";
import { buildCalendarState, buildEntry, buildRemoteEntry } from "../../test/calendarBuilders";
import { renderApp } from "../../test/renderApp";
import { deleteEntry } from "../store/calendar/calendarThunks";
import { toInstant } from "../utils/calendar/wallClock";

const FIELDS = {
  title: "Dinner with Ren",
  date: "2098-02-14",
  remind_at: toInstant("2098-02-13", "21:00").toISOString(),
};

async function renderWithReminder(options) {
  const entry = buildEntry(FIELDS);
  const app = await renderApp({ state: { calendar: buildCalendarState([entry]) }, ...options });
  const { notifications } = app.services;
  await waitFor(() => expect(notifications.reminders).toHaveLength(1));
  return { ...app, entry, notifications };
}

test("a reminder omits the entry's title", async () => {
  const { entry, notifications } = await renderWithReminder();

  expect(notifications.reminders).toEqual([
    {
      identifier: `${entry.id}/${FIELDS.date}`,
      instant: new Date(FIELDS.remind_at),
      title: "Reminder",
      body: "You have something on your calendar tomorrow.",
      data: { type: "reminder", date: FIELDS.date },
    },
  ]);
});

test("a reminder shows the title once the member opts in", async () => {
  const { notifications } = await renderWithReminder({ route: ["NotificationSettings"] });

  fireEvent.press(screen.getByRole("switch", { name: "Show titles in reminders" }));

  expect(notifications.reminders).toMatchObject([{ title: FIELDS.title }]);
});

test("deleting an entry cancels its reminder", async () => {
  const { entry, notifications, store } = await renderWithReminder({ isConnected: false });

  await act(() => store.dispatch(deleteEntry(entry)));

  expect(notifications.reminders).toEqual([]);
});

test("a sync schedules the reminder of another device's entry", async () => {
  const items = [buildRemoteEntry(FIELDS)];

  const { services } = await renderApp({ routes: { "GET /calendar/entries": { items, has_more: false } } });

  await waitFor(() => expect(services.notifications.reminders).toHaveLength(1));
});

test("the reminders are refilled on foreground", async () => {
  const { notifications } = await renderWithReminder({ isConnected: false });
  notifications.reminders = [];

  await leaveAndReturn();

  expect(notifications.reminders).toHaveLength(1);
});
