import { createSlice } from "@reduxjs/toolkit";

import { foldText } from "../utils/searchText";

const MAX_QUERY_COUNT = 10;

/** The member's latest queries, newest first. They never leave the device. */
export const recentSearchesSlice = createSlice({
  name: "recentSearches",
  initialState: { queries: [] },
  reducers: {
    searchRecorded(state, { payload: query }) {
      const otherQueries = state.queries.filter((recentQuery) => foldText(recentQuery) !== foldText(query));
      state.queries = [query, ...otherQueries].slice(0, MAX_QUERY_COUNT);
    },
    searchRemoved(state, { payload: query }) {
      state.queries = state.queries.filter((recentQuery) => recentQuery !== query);
    },
    searchesCleared(state) {
      state.queries = [];
    },
  },
  selectors: {
    selectRecentSearches: (state) => state.queries,
  },
});

export const recentSearchesPersistence = { slice: recentSearchesSlice };

export const { searchRecorded, searchRemoved, searchesCleared } = recentSearchesSlice.actions;
export const { selectRecentSearches } = recentSearchesSlice.selectors;
