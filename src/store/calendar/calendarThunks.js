import { randomUUID } from "expo-crypto";
import { generatedApi } from "../../api/generated/endpoints";
import { mediaApi } from "../../api/media";
import { selectIsOnline } from "../deviceSlice";
import {
  cursorAdvanced,
  entriesWritten,
  selectCalendar,
  selectEntry,
  selectPhotoPaths,
  selectSendableEntries,
  syncFailed,
  syncQueued,
  syncStarted,
  syncSucceeded,
} from "./calendarSlice";
import { mergeDeletion, mergeEdit } from "./merge";
import { synchronize } from "./synchronize";

/**
 * Saves the editor's `values` on the device under `id`, and rejects if storage fails.
 * `original` is the entry that the editor opened, and is undefined for a new one.
 */
export function saveEntry({ id, original, values }) {
  return async (dispatch, getState) => {
    const current = selectEntry(getState(), id);
    await dispatch(writeLocalChange(mergeEdit({ id, original, current, values }, randomUUID)));
  };
}

/** Resolves to false when a sync changed the entry since the editor opened `original`. */
export function deleteEntry(original) {
  return async (dispatch, getState) => {
    const current = selectEntry(getState(), original.id);
    if (!current) return true;

    const deletion = mergeDeletion({ original, current });
    if (deletion) await dispatch(writeLocalChange(deletion));
    return deletion !== null;
  };
}

/** Syncs now, or once more after the sync that is running. A failure sets `hasSyncFailed`. */
export function syncCalendar() {
  return async (dispatch, getState) => {
    if (selectCalendar(getState()).isSyncing) {
      dispatch(syncQueued());
      return;
    }

    dispatch(syncStarted());
    try {
      await synchronize(createReplica(dispatch, getState), createServer(dispatch));
      dispatch(syncSucceeded());
    } catch {
      dispatch(syncFailed());
    }
    if (selectCalendar(getState()).isSyncQueued) await dispatch(syncCalendar());
  };
}

/** Removes the files among `paths` that no entry refers to. */
export function removeUnusedPhotos(paths) {
  return (_dispatch, getState, { services }) => {
    const unusedPaths = paths.filter((path) => !selectPhotoPaths(getState()).has(path));
    return Promise.all(unusedPaths.map((path) => services.photoFiles.remove(path)));
  };
}

function writeLocalChange(entry) {
  return async (dispatch, getState) => {
    await dispatch(writeEntries([entry]));
    if (selectIsOnline(getState())) dispatch(syncCalendar());
  };
}

function writeEntries(entries, removedIds = []) {
  return async (dispatch, getState, { flushStorage }) => {
    const previousPaths = [...entries.map((entry) => entry.id), ...removedIds]
      .map((id) => selectEntry(getState(), id)?.photo_path)
      .filter(Boolean);

    dispatch(entriesWritten({ entries, removedIds }));
    await flushStorage();
    await dispatch(removeUnusedPhotos(previousPaths));
  };
}

/** @returns {import("./synchronize").Replica} */
export function createReplica(dispatch, getState) {
  return {
    getEntry: (id) => selectEntry(getState(), id),
    listSendableEntries: () => selectSendableEntries(getState()),
    writeEntries: (entries, removedIds) => dispatch(writeEntries(entries, removedIds)),
    getCursor: () => selectCalendar(getState()).cursor,
    setCursor: (version) => dispatch(cursorAdvanced(version)),
    createId: randomUUID,
  };
}

/** @returns {import("./synchronize").Server} */
function createServer(dispatch) {
  const { listCalendarChanges, putCalendarEntry, deleteCalendarEntry } = generatedApi.endpoints;
  const runQuery = (endpoint, argument) =>
    dispatch(endpoint.initiate(argument, { subscribe: false, forceRefetch: true })).unwrap();
  const runMutation = (endpoint, argument) => dispatch(endpoint.initiate(argument, { track: false })).unwrap();

  return {
    listChanges: (sinceVersion) => runQuery(listCalendarChanges, { sinceVersion }),
    putEntry: (id, calendarEntryWrite) => runMutation(putCalendarEntry, { id, calendarEntryWrite }),
    deleteEntry: (id, baseVersion) => runMutation(deleteCalendarEntry, { id, baseVersion }),
    uploadPhoto: (path) => runMutation(mediaApi.endpoints.uploadPhoto, { path, purpose: "calendar" }),
  };
}
