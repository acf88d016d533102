import { selectIsStorageFailing, storageStatusChanged } from "../deviceSlice";
import { saveScope } from "./scopes";

/**
 * Saves the scopes after every change to the store, one write at a time. A failed write is repeated with the next change.
 * @param {object} storedState The root state that storage holds now.
 */
export function startAutosave(store, storage, scopes, storedState) {
  let savedState = storedState;
  let lastSave = Promise.resolve();
  let queuedSave = null;
  let isStopped = false;

  function reportStatus(isFailing) {
    if (isFailing !== selectIsStorageFailing(store.getState())) store.dispatch(storageStatusChanged(isFailing));
  }

  async function saveChanges() {
    queuedSave = null;
    const state = store.getState();
    for (const scope of scopes) await saveScope(storage, scope, savedState, state);
    savedState = state;
  }

  /** Resolves once the current state is stored, and rejects when the write fails. */
  function flush() {
    if (isStopped) return Promise.reject(new Error("Cannot save state: the store is closed."));
    if (!queuedSave) {
      queuedSave = lastSave.then(saveChanges);
      lastSave = queuedSave.then(
        () => reportStatus(false),
        () => reportStatus(true),
      );
    }
    return queuedSave;
  }

  const unsubscribe = store.subscribe(flush);
  flush();

  /** Resolves once the last write has ended. Nothing is written afterwards. */
  function stop() {
    isStopped = true;
    unsubscribe();
    return lastSave;
  }

  return { flush, stop };
}
