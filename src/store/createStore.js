import { combineSlices, configureStore, createListenerMiddleware } from "@reduxjs/toolkit";

import { baseApi } from "../api/baseApi";
import { appLockSlice } from "./appLockSlice";
import { addConnectionListeners } from "./connectionListeners";
import { deviceSlice } from "./deviceSlice";
import { addFeedCacheListeners, restoreCachedFeeds } from "./feedCache";
import { pendingLikesSlice } from "./pendingLikesSlice";
import { ACCOUNT_SLICES, DEVICE_SLICES } from "./persistedSlices";
import { startAutosave } from "./persistence/autosave";

const persistedSlices = [...DEVICE_SLICES, ...ACCOUNT_SLICES].map((persistence) => persistence.slice);
const rootReducer = combineSlices(baseApi, deviceSlice, appLockSlice, pendingLikesSlice, ...persistedSlices);

/**
 * Creates a store that saves `scopes` until it is closed. Thunks receive `{services, flushStorage}`.
 * @param {object} options
 * @param {object} options.storedState The slices as storage holds them.
 * @param {object} options.session Fields of the session slice that storage does not hold.
 */
export function createStore({ services, scopes, storedState, session }) {
  const extra = { services, flushStorage: () => autosave.flush() };
  const listeners = createListenerMiddleware({ extra });
  addConnectionListeners(listeners.startListening);
  addFeedCacheListeners(listeners.startListening);

  const store = configureStore({
    reducer: rootReducer,
    preloadedState: { ...storedState, session: { ...storedState.session, ...session } },
    middleware: (getDefaultMiddleware) =>
      // Both checks walk the whole cache on every action, which stalls a development build.
      getDefaultMiddleware({ thunk: { extraArgument: extra }, immutableCheck: false, serializableCheck: false })
        .prepend(listeners.middleware)
        .concat(baseApi.middleware),
  });
  store.dispatch(restoreCachedFeeds());
  const autosave = startAutosave(store, services.storage, scopes, storedState);

  async function close() {
    listeners.clearListeners();
    await autosave.stop();
    store.dispatch(baseApi.util.resetApiState());
  }

  return { ...store, startListening: listeners.startListening, close };
}
