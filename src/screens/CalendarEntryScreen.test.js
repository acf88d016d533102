import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { acceptEntry, buildCalendarState, buildEntry, buildRemoteEntry } from "../../test/calendarBuilders";
import { createFakeNotifications } from "../../test/fakes/notifications";
import { pressButton, pressControl } from "../../test/press";
import { renderApp } from "../../test/renderApp";
import { selectEntries } from "../store/calendar/calendarSlice";
import { syncCalendar } from "../store/calendar/calendarThunks";
import { toInstant } from "../utils/calendar/wallClock";

const DATE = "2098-02-14";
const PUT_ROUTE = "PUT /calendar/entries/:id";

/** Opens the editor for `entry`, or for a new entry on `DATE`. */
function renderEditor({ entry, permission } = {}) {
  return renderApp({
    route: ["CalendarEntry", entry ? { entryId: entry.id } : { date: DATE }],
    state: { calendar: buildCalendarState(entry ? [entry] : []) },
    routes: { [PUT_ROUTE]: acceptEntry, "DELETE /calendar/entries/:id": null, "POST /media": { url: "/media/a.jpg" } },
    services: { notifications: createFakeNotifications({ permission }) },
  });
}

const typeText = (label, text) => act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

async function pickInstant(buttonName, instant) {
  await pressButton(buttonName);
  await act(async () => fireEvent(screen.getByTestId("date-picker"), "pick", instant));
}

async function saveAndGetWrite(api) {
  await pressButton("Save");
  await waitFor(() => expect(api.getRequests(PUT_ROUTE)).toHaveLength(1));
  return api.getRequests(PUT_ROUTE)[0].body;
}

describe("saving", () => {
  test("stores one entry when the text changes after a failed save", async () => {
    const { services, store } = await renderEditor();
    await typeText("Title", "First try");
    services.storage.multiSet.mockRejectedValue(new Error("The disk is full."));
    await pressButton("Save");
    await screen.findByText(/Couldn't save on this phone/);

    services.storage.multiSet.mockResolvedValue();
    await typeText("Title", "Second try");
    await pressButton("Save");

    await waitFor(() => expect(selectEntries(store.getState())).toMatchObject([{ title: "Second try" }]));
  });

  test("sends every field of a new entry", async () => {
    const { api } = await renderEditor();
    await pressControl("radio", "Plan");
    await typeText("Title", "　Fan meeting ");
    await typeText("Note", "Row C\r\nSeat 12");
    await pickInstant(/^Date, /, toInstant("2098-03-05"));
    await pressControl("switch", "All day");
    await pickInstant(/^Time, /, toInstant(DATE, "18:30"));
    await pressControl("switch", "Repeat every year");
    await pressControl("switch", "Remind me");
    await pressButton(/On the day/);
    await pressButton("3 days before");

    const write = await saveAndGetWrite(api);

    expect(write).toEqual({
      base_version: 0,
      title: "Fan meeting",
      note: "Row C\nSeat 12",
      tag: "plan",
      date: "2098-03-05",
      time: "18:30",
      repeats_yearly: true,
      remind_at: toInstant("2098-03-02", "09:00").toISOString(),
      photo_url: null,
    });
  });

  test("returns to Calendar on the entry's date", async () => {
    await renderEditor();
    await typeText("Title", "Fan meeting");
    await pickInstant(/^Date, /, toInstant("2098-03-05"));

    await pressButton("Save");

    expect(await screen.findByRole("button", { name: "March 5, 2098, 1 entry", selected: true })).toBeOnTheScreen();
  });

  test("sends an edit with the version that it was based on", async () => {
    const { api } = await renderEditor({ entry: buildEntry({ date: DATE, version: 4 }) });
    await typeText("Title", "Dinner at home");

    expect(await saveAndGetWrite(api)).toMatchObject({ base_version: 4, title: "Dinner at home" });
  });

  test.each([
    ["blank", " 　"],
    ["61-character", "あ".repeat(61)],
  ])("refuses a %s title", async (_description, title) => {
    const { store } = await renderEditor();
    await typeText("Title", title);

    await pressButton("Save");

    expect(await screen.findByRole("alert")).toBeOnTheScreen();
    expect(selectEntries(store.getState())).toEqual([]);
  });

  test("keeps the form open when the phone's storage is full", async () => {
    const { services } = await renderEditor();
    await typeText("Title", "Fan meeting");
    jest.spyOn(services.storage, "multiSet").mockRejectedValue(new Error("The disk is full."));

    await pressButton("Save");

    expect(await screen.findByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Fan meeting");
  });
});

describe("the tag", () => {
  test("makes a new anniversary repeat every year", async () => {
    await renderEditor();

    await pressControl("radio", "Anniversary");

    expect(screen.getByRole("switch", { name: "Repeat every year" })).toBeChecked();
  });
});

describe("leaving", () => {
  test("closes at once when nothing changed", async () => {
    await renderEditor();

    await pressButton("Close");

    expect(screen.queryByLabelText("Title")).not.toBeOnTheScreen();
  });

  test("keeps unsaved text when the member chooses to keep editing", async () => {
    await renderEditor();
    await typeText("Note", "Half a thought");

    await pressButton("Close");
    await pressButton("Keep editing");

    expect(await screen.findByLabelText("Note")).toHaveDisplayValue("Half a thought");
  });
});

describe("deleting", () => {
  test("deletes the entry after a confirmation", async () => {
    const { api } = await renderEditor({ entry: buildEntry({ date: DATE, version: 4 }) });

    await pressButton("Delete entry");
    await pressButton("Delete");

    await waitFor(() =>
      expect(api.getRequests("DELETE /calendar/entries/:id")).toMatchObject([{ query: { base_version: "4" } }]),
    );
  });

  test("keeps an entry that another device edited while the form was open", async () => {
    const entry = buildEntry({ date: DATE });
    const { api, store } = await renderEditor({ entry });
    const items = [buildRemoteEntry({ id: entry.id, version: 2, date: DATE, title: "Edited elsewhere" })];
    api.on("GET /calendar/entries", { items, has_more: false });
    await act(() => store.dispatch(syncCalendar()));

    await pressButton("Delete entry");
    await pressButton("Delete");

    expect(await screen.findByText(/just edited on another device/)).toBeOnTheScreen();
    expect(selectEntries(store.getState())).toMatchObject([{ title: "Edited elsewhere" }]);
  });
});

describe("the photo", () => {
  test("is uploaded as a private calendar photo", async () => {
    const { api } = await renderEditor();
    await typeText("Title", "Aquarium");
    await pressButton("Add a photo");

    const write = await saveAndGetWrite(api);

    expect(api.getRequests("POST /media")).toMatchObject([{ body: { purpose: "calendar" } }]);
    expect(write.photo_url).toBe("/media/a.jpg");
  });

  test("stays on the phone after saving", async () => {
    const { api, services } = await renderEditor();
    await typeText("Title", "Aquarium");
    await pressButton("Add a photo");

    await saveAndGetWrite(api);

    expect(services.photoFiles.paths.size).toBe(1);
  });

  test("is removed from the phone when the form is discarded", async () => {
    const { services } = await renderEditor();
    await pressButton("Add a photo");

    await pressButton("Close");
    await pressButton("Discard");

    await waitFor(() => expect(services.photoFiles.paths.size).toBe(0));
  });
});

describe("the reminder", () => {
  test("is unavailable while notifications are denied", async () => {
    await renderEditor({ permission: "denied" });

    expect(screen.getByText("Reminders are unavailable while notifications are off.")).toBeOnTheScreen();
    expect(screen.getByRole("switch", { name: "Remind me" })).toBeDisabled();
  });

  test("set on another device is kept while notifications are denied", async () => {
    const remindAt = toInstant("2098-02-13", "21:00").toISOString();
    const { api } = await renderEditor({
      entry: buildEntry({ date: DATE, remind_at: remindAt }),
      permission: "denied",
    });
    await typeText("Title", "Dinner at home");

    expect(await saveAndGetWrite(api)).toMatchObject({ remind_at: remindAt });
  });

  test("explains notifications before the system prompt", async () => {
    const { services } = await renderEditor({ permission: "undetermined" });

    await pressControl("switch", "Remind me");

    expect(screen.getByText("Don't miss a moment")).toBeOnTheScreen();
    expect(services.notifications.requestPermission).not.toHaveBeenCalled();
  });

  test("warns when its time has passed", async () => {
    await renderEditor({ entry: buildEntry({ date: "2021-02-14" }) });

    await pressControl("switch", "Remind me");

    expect(screen.getByText(/This time has already passed/)).toBeOnTheScreen();
  });
});
