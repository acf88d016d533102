import { createSlice } from "@reduxjs/toolkit";

/** The stored copy of each feed's first page. Screens never read it: they read the queries that it restores. */
export const feedCacheSlice = createSlice({
  name: "feedCache",
  initialState: { pages: {} },
  reducers: {
    /** An undefined `page` removes the feed. */
    firstPageChanged(state, { payload: { feedKey, page } }) {
      if (page) state.pages[feedKey] = page;
      else delete state.pages[feedKey];
    },
  },
});

export const feedCachePersistence = { slice: feedCacheSlice, collection: { field: "pages" } };

export const { firstPageChanged } = feedCacheSlice.actions;
