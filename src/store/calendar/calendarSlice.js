import { createSelector, createSlice } from "@reduxjs/toolkit";
import { buildMonthIndex } from "../../utils/calendar/monthIndex";

export const calendarSlice = createSlice({
  name: "calendar",
  initialState: {
    /** @type {Record<string, import("./localEntry").LocalEntry>} */
    entries: {},
    /** The version of the last change that was pulled. */
    cursor: 0,
    hasSynced: false,
    isSyncing: false,
    /** A sync was requested during the running one. */
    isSyncQueued: false,
    hasSyncFailed: false,
  },
  reducers: {
    entriesWritten(state, { payload: { entries, removedIds } }) {
      for (const entry of entries) state.entries[entry.id] = entry;
      for (const id of removedIds) delete state.entries[id];
    },
    cursorAdvanced(state, { payload: version }) {
      state.cursor = version;
    },
    syncQueued(state) {
      state.isSyncQueued = true;
    },
    syncStarted(state) {
      state.isSyncing = true;
      state.isSyncQueued = false;
      state.hasSyncFailed = false;
    },
    syncSucceeded(state) {
      state.isSyncing = false;
      state.hasSynced = true;
    },
    syncFailed(state) {
      state.isSyncing = false;
      state.hasSyncFailed = true;
    },
  },
});

export const { entriesWritten, cursorAdvanced, syncQueued, syncStarted, syncSucceeded, syncFailed } =
  calendarSlice.actions;

export const selectCalendar = (state) => state.calendar;

export const selectIsFirstSyncRunning = (state) => state.calendar.isSyncing && !state.calendar.hasSynced;

export const selectEntry = (state, id) => state.calendar.entries[id];

const selectAllEntries = createSelector([(state) => state.calendar.entries], (entries) => Object.values(entries));

export const selectEntries = createSelector([selectAllEntries], (entries) =>
  entries.filter((entry) => !entry.is_deleted),
);

export const selectMonthIndex = createSelector([selectEntries], buildMonthIndex);

export const selectPhotoPaths = createSelector(
  [selectAllEntries],
  (entries) => new Set(entries.map((entry) => entry.photo_path)),
);

const selectPendingEntries = createSelector([selectAllEntries], (entries) =>
  entries.filter((entry) => entry.sync_state === "pending"),
);

export const selectSendableEntries = createSelector([selectPendingEntries], (entries) =>
  entries.filter((entry) => !entry.refusal_code),
);

export const selectRefusedEntries = createSelector([selectEntries], (entries) =>
  entries.filter((entry) => entry.refusal_code),
);

export const calendarPersistence = {
  slice: calendarSlice,
  collection: { field: "entries" },
  transientFields: ["isSyncing", "isSyncQueued", "hasSyncFailed"],
  selectHasUnsentWork: (state) => selectPendingEntries(state).length > 0,
};
