import { createSlice } from "@reduxjs/toolkit";

// Matched by name: importing the endpoints would be circular, because the base query reads this slice.
const PROFILE_ENDPOINTS = ["getMe", "updateMe"];

function isProfileResponse({ meta }) {
  return meta?.requestStatus === "fulfilled" && PROFILE_ENDPOINTS.includes(meta.arg?.endpointName);
}

export const sessionSlice = createSlice({
  name: "session",
  initialState: {
    token: null,
    /** @type {import("../api/generated/types").Me | null} */
    user: null,
    /** @type {"signed_out" | "deleted" | "expired" | "banned" | null} Why the last session ended. */
    endReason: null,
  },
  reducers: {
    /** Takes the server's `{token, user}`. `user` is null until onboarding creates the profile. */
    signedIn(state, { payload }) {
      state.endReason = null;
      // With a profile, the session continues in a new store that holds the account's saved state.
      if (!payload.user) state.token = payload.token;
    },
    sessionEnded(state, { payload: reason }) {
      state.token = null;
      state.endReason = reason;
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(isProfileResponse, (state, { payload }) => {
      state.user = payload;
    });
  },
  selectors: {
    selectToken: (state) => state.token,
    selectCurrentUser: (state) => state.user,
    selectIsSignedIn: (state) => state.user !== null,
    selectEndReason: (state) => state.endReason,
  },
});

export const sessionPersistence = { slice: sessionSlice, transientFields: ["token", "endReason"] };

export const { signedIn, sessionEnded } = sessionSlice.actions;
export const { selectToken, selectCurrentUser, selectIsSignedIn, selectEndReason } = sessionSlice.selectors;
