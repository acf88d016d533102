import { createSlice } from "@reduxjs/toolkit";

import { EMPTY_DRAFT, getPhotoPaths, hasContent } from "../utils/postDraft";

/** The one unfinished new story. Edits to a queued or published story never pass through it. */
export const draftSlice = createSlice({
  name: "draft",
  initialState: EMPTY_DRAFT,
  reducers: {
    draftChanged: (_state, { payload: draft }) => draft,
    draftCleared: () => EMPTY_DRAFT,
  },
  selectors: {
    selectDraft: (state) => state,
  },
});

export const { draftChanged, draftCleared } = draftSlice.actions;
export const { selectDraft } = draftSlice.selectors;

export const draftPersistence = {
  slice: draftSlice,
  selectHasUnsentWork: (state) => hasContent(selectDraft(state)),
  // The account has one photo directory, which the outbox and the calendar share.
  erase: (services, userId) => services.photoFiles.removeAccount(userId),
};

/** Deletes the local photo files of a draft that is published or discarded. */
export function removeDraftPhotos(draft) {
  // A file that cannot be deleted now is erased at sign-out.
  return (_dispatch, _getState, { services }) =>
    Promise.allSettled(getPhotoPaths(draft).map((path) => services.photoFiles.remove(path)));
}
