import { createSlice } from "@reduxjs/toolkit";

export const deviceSlice = createSlice({
  name: "device",
  initialState: { isConnected: true, isServerReachable: true, appState: "active", isStorageFailing: false },
  reducers: {
    connectionChanged(state, { payload: isConnected }) {
      // Failures on the previous connection say nothing about the new one.
      if (isConnected && !state.isConnected) state.isServerReachable = true;
      state.isConnected = isConnected;
    },
    reachabilityChanged(state, { payload: isServerReachable }) {
      state.isServerReachable = isServerReachable;
    },
    appStateChanged(state, { payload: appState }) {
      state.appState = appState;
    },
    storageStatusChanged(state, { payload: isStorageFailing }) {
      state.isStorageFailing = isStorageFailing;
    },
  },
  selectors: {
    selectIsOnline: (state) => state.isConnected && state.isServerReachable,
    selectAppState: (state) => state.appState,
    /** True also while iOS reports "inactive", as it does under a system prompt. */
    selectIsForeground: (state) => state.appState !== "background",
    selectIsStorageFailing: (state) => state.isStorageFailing,
  },
});

export const { connectionChanged, reachabilityChanged, appStateChanged, storageStatusChanged } = deviceSlice.actions;
export const { selectIsOnline, selectAppState, selectIsForeground, selectIsStorageFailing } = deviceSlice.selectors;

export const selectIsOnlineInForeground = (state) => selectIsOnline(state) && selectIsForeground(state);
