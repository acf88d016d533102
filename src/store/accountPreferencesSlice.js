import { createSlice } from "@reduxjs/toolkit";

/** Preferences that reveal something, which the next account on this device must not inherit. */
export const accountPreferencesSlice = createSlice({
  name: "accountPreferences",
  initialState: { showsReminderTitles: false },
  reducers: {
    accountPreferencesChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
  selectors: {
    selectShowsReminderTitles: (state) => state.showsReminderTitles,
  },
});

export const accountPreferencesPersistence = { slice: accountPreferencesSlice };

export const { accountPreferencesChanged } = accountPreferencesSlice.actions;
export const { selectShowsReminderTitles } = accountPreferencesSlice.selectors;
