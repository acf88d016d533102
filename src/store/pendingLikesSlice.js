import { createSlice } from "@reduxjs/toolkit";

import { generatedApi } from "../api/generated/endpoints";
import { updateCachedPost } from "../api/postCache";

/** By post id, the `{is_liked, like_count}` shown in place of the cached one until the server has the last tap. */
export const pendingLikesSlice = createSlice({
  name: "pendingLikes",
  initialState: {},
  reducers: {
    likeRequested(state, { payload: { postId, likeState } }) {
      state[postId] = likeState;
    },
    likeSettled(state, { payload: postId }) {
      delete state[postId];
    },
  },
  selectors: {
    selectPendingLike: (state, postId) => state[postId],
  },
});

const { likeRequested, likeSettled } = pendingLikesSlice.actions;
export const { selectPendingLike } = pendingLikesSlice.selectors;

/** Sends one request at a time until the server's state is that of the last tap. Resolves to the error, if any. */
function syncLike(postId) {
  return async (dispatch, getState) => {
    const selectIsLiked = () => selectPendingLike(getState(), postId).is_liked;
    let isLiked;
    let error;

    while (!error && isLiked !== selectIsLiked()) {
      isLiked = selectIsLiked();
      const endpoint = isLiked ? generatedApi.endpoints.likePost : generatedApi.endpoints.unlikePost;
      const result = await dispatch(endpoint.initiate({ id: postId }, { track: false }));
      error = result.error;
      if (!error) dispatch(updateCachedPost(postId, (post) => Object.assign(post, result.data)));
    }
    dispatch(likeSettled(postId));
    return error;
  };
}

/** Toggles the member's like at once. Resolves to an `ApiError` when the change failed and was rolled back. */
export function toggleLike(post) {
  return async (dispatch, getState) => {
    const pendingLike = selectPendingLike(getState(), post.id);
    const { is_liked: wasLiked, like_count: likeCount } = pendingLike ?? post;
    const likeState = { is_liked: !wasLiked, like_count: likeCount + (wasLiked ? -1 : 1) };
    dispatch(likeRequested({ postId: post.id, likeState }));
    return pendingLike ? undefined : dispatch(syncLike(post.id));
  };
}
