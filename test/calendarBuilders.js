import { toSyncedEntry } from "../src/store/calendar/localEntry";

let entryCount = 0;

/** An entry as the server returns it. */
export function buildRemoteEntry(overrides) {
  entryCount += 1;
  return {
    id: `entry-${entryCount}`,
    version: 1,
    title: "Dinner by the river",
    date: "2027-02-14",
    time: null,
    note: "",
    tag: "date",
    photo_url: null,
    remind_at: null,
    repeats_yearly: false,
    ...overrides,
  };
}

/** An entry as the device stores it. */
export function buildEntry(overrides) {
  return { ...toSyncedEntry(buildRemoteEntry()), ...overrides };
}

/** The calendar slice of a device that has synced `entries`. */
export function buildCalendarState(entries) {
  return { entries: Object.fromEntries(entries.map((entry) => [entry.id, entry])), hasSynced: true };
}

/** A reply of the fake API that accepts any `PUT /calendar/entries/:id`. */
export function acceptEntry({ params, body: { base_version: baseVersion, ...content } }) {
  return { id: params.id, version: baseVersion + 1, ...content };
}
