import { createSlice } from "@reduxjs/toolkit";

/** Preferences of this device, which outlast sign-out. */
export const preferencesSlice = createSlice({
  name: "preferences",
  initialState: { theme: "system", language: "system", isAppLockEnabled: false },
  reducers: {
    preferencesChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
  selectors: {
    selectThemePreference: (state) => state.theme,
    selectLanguagePreference: (state) => state.language,
    selectIsAppLockEnabled: (state) => state.isAppLockEnabled,
  },
});

export const preferencesPersistence = { slice: preferencesSlice };

export const { preferencesChanged } = preferencesSlice.actions;
export const { selectThemePreference, selectLanguagePreference, selectIsAppLockEnabled } = preferencesSlice.selectors;
