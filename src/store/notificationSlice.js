import { createSlice } from "@reduxjs/toolkit";

export const notificationSlice = createSlice({
  name: "notifications",
  initialState: {
    /** @type {import("../api/generated/types").PushPreferences} */
    pushPreferences: { like: true, comment: true, follow: true, event: true },
    /** @type {import("../services/notifications").NotificationPermission | null} Null until it is read. */
    permission: null,
    hasRegistrationFailed: false,
  },
  reducers: {
    pushPreferenceChanged(state, { payload: { type, isEnabled } }) {
      state.pushPreferences[type] = isEnabled;
    },
    permissionChanged(state, { payload: permission }) {
      state.permission = permission;
    },
    registrationFinished(state, { payload: { hasFailed } }) {
      state.hasRegistrationFailed = hasFailed;
    },
  },
  selectors: {
    selectHasRegistrationFailed: (state) => state.hasRegistrationFailed,
    selectPushPreferences: (state) => state.pushPreferences,
    selectNotificationPermission: (state) => state.permission,
  },
});

export const { pushPreferenceChanged, permissionChanged, registrationFinished } = notificationSlice.actions;

export const { selectPushPreferences, selectNotificationPermission, selectHasRegistrationFailed } =
  notificationSlice.selectors;

export const notificationPersistence = {
  slice: notificationSlice,
  transientFields: ["permission", "hasRegistrationFailed"],
};
