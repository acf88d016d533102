import { createSlice } from "@reduxjs/toolkit";

import { appStateChanged } from "./deviceSlice";
import { selectIsAppLockEnabled } from "./preferencesSlice";
import { selectIsSignedIn } from "./sessionSlice";

export const appLockSlice = createSlice({
  name: "appLock",
  /** @type {{ status: "unverified" | "prompting" | "refused" | "verified" }} */
  initialState: { status: "unverified" },
  reducers: {
    statusChanged(state, { payload: status }) {
      state.status = status;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(appStateChanged, (state, { payload: appState }) => {
      // Android's passcode prompt is another activity, so showing it also sends the app to the background.
      if (appState === "background" && state.status !== "prompting") state.status = "unverified";
    });
  },
});

const { statusChanged } = appLockSlice.actions;

export function selectIsLocked(state) {
  return selectIsSignedIn(state) && selectIsAppLockEnabled(state) && state.appLock.status !== "verified";
}

/** After a refusal the prompt waits for a tap or the next return, or cancelling it would be impossible. */
export function selectShouldPrompt(state) {
  return selectIsLocked(state) && state.appLock.status === "unverified" && state.device.appState === "active";
}

/** Shows the system prompt and resolves to whether the device's owner passed it. */
export function verifyOwner(promptMessage) {
  return async (dispatch, _getState, { services: { localAuthentication } }) => {
    let isVerified = false;
    dispatch(statusChanged("prompting"));
    try {
      // Only the owner can remove the passcode, and without one the prompt could never succeed.
      isVerified = !(await localAuthentication.isEnrolled()) || (await localAuthentication.authenticate(promptMessage));
    } finally {
      dispatch(statusChanged(isVerified ? "verified" : "refused"));
    }
    return isVerified;
  };
}
