import { configureStore } from "@reduxjs/toolkit";
import { calendarSlice, selectEntries, selectEntry } from "../src/store/calendar/calendarSlice";
import { createReplica, deleteEntry, saveEntry } from "../src/store/calendar/calendarThunks";
import { synchronize } from "../src/store/calendar/synchronize";
import { deviceSlice } from "../src/store/deviceSlice";
import { buildEntry } from "./calendarBuilders";

/** One phone's calendar store. It is offline, so that it reaches `server` only when the test calls `sync`. */
export function createCalendarDevice(server) {
  const removedPhotoPaths = [];
  const flushStorage = async () => {};
  const services = { photoFiles: { remove: async (path) => removedPhotoPaths.push(path) } };
  const { dispatch, getState } = configureStore({
    reducer: {
      calendar: calendarSlice.reducer,
      device: () => ({ ...deviceSlice.getInitialState(), isConnected: false }),
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { services, flushStorage } },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  return {
    removedPhotoPaths,
    listEntries: () => selectEntries(getState()),
    getEntry: (id) => selectEntry(getState(), id),
    async create(overrides) {
      const values = buildEntry(overrides);
      await dispatch(saveEntry({ id: values.id, values }));
      return values.id;
    },
    edit: (original, changes) =>
      dispatch(saveEntry({ id: original.id, original, values: { ...original, ...changes } })),
    delete: (original) => dispatch(deleteEntry(original)),
    sync: (overrides) => synchronize(createReplica(dispatch, getState), { ...server, ...overrides }),
  };
}
