// Thunks that send the outbox. Each step is recorded in the slice, so a later attempt resumes after it.

import { isRetryable } from "../api/errors";
import { createPost, deletePostIfPresent, updatePost, uploadPostPhoto } from "../api/publishing";
import { buildPostFields, getPhotoPaths } from "../utils/postDraft";
import { selectIsOnline } from "./deviceSlice";
import { removeDraftPhotos } from "./draftSlice";
import {
  outboxActions,
  selectIsDeliverable,
  selectIsLocked,
  selectOutboxItem,
  selectOutboxItems,
  selectWithdrawnPostIds,
} from "./outboxSlice";

/** @type {import("../api/errors").ApiError} */
const STORAGE_ERROR = { status: 0, code: "storage_failed", message: "The outbox could not be written to storage." };

// After these refusals the member has no post with the item's id, and the id cannot be used again.
const UNUSABLE_ID_CODES = ["not_found", "id_conflict"];

function storeOutbox() {
  return (_dispatch, _getState, { flushStorage }) => flushStorage().catch(() => Promise.reject(STORAGE_ERROR));
}

function deleteWithdrawnPosts() {
  return async (dispatch, getState) => {
    for (const postId of selectWithdrawnPostIds(getState())) {
      await dispatch(deletePostIfPresent(postId));
      dispatch(outboxActions.withdrawnPostDeleted(postId));
    }
  };
}

function uploadItemPhotos(id) {
  return async (dispatch, getState) => {
    const { draft, imageUrlsByPath } = selectOutboxItem(getState(), id);
    for (const path of getPhotoPaths(draft)) {
      const reportProgress = (fraction) => dispatch(outboxActions.uploadProgressed({ id, path, fraction }));
      const url = imageUrlsByPath[path] ?? (await dispatch(uploadPostPhoto(path, reportProgress)));
      dispatch(outboxActions.uploadFinished({ id, path, url }));
      reportProgress(1);
    }
  };
}

function publishItem(id) {
  return async (dispatch, getState) => {
    dispatch(outboxActions.postRequestStarted(id));
    // A restart must know that the post may exist, or a later edit or discard would not reach it.
    await dispatch(storeOutbox());

    const { postId, draft, imageUrlsByPath, isEditedSinceSend } = selectOutboxItem(getState(), id);
    const fields = buildPostFields(draft, imageUrlsByPath);
    const createdPost = await dispatch(createPost({ id: postId, is_anonymous: draft.isAnonymous, ...fields }));
    // A repeated request returns the post as it was first stored.
    const post = isEditedSinceSend ? await dispatch(updatePost(createdPost, fields)) : createdPost;

    dispatch(outboxActions.itemDelivered(id));
    dispatch(removeDraftPhotos(draft));
    return post;
  };
}

/**
 * Sends one item. Resolves to `{post}` on success and to `{refusal}` when the item needs the member's attention.
 * With neither, the item stays queued.
 */
export function deliverItem(id) {
  return async (dispatch, getState) => {
    const { mayBePublished } = selectOutboxItem(getState(), id);
    dispatch(outboxActions.deliveryStarted(id));
    try {
      await dispatch(storeOutbox());
      if (!selectIsOnline(getState())) return {};
      await dispatch(deleteWithdrawnPosts());
      await dispatch(uploadItemPhotos(id));
      // The member opened the item during the uploads.
      if (selectIsLocked(getState(), id)) return {};
      return { post: await dispatch(publishItem(id)) };
    } catch (error) {
      if (isRetryable(error)) return {};
      const isIdUsable = !UNUSABLE_ID_CODES.includes(error.code);
      dispatch(outboxActions.itemRefused({ id, error, mayBePublished: mayBePublished && isIdUsable }));
      return { refusal: error };
    } finally {
      dispatch(outboxActions.deliveryEnded(id));
    }
  };
}

/** Sends every queued item, oldest first, and resolves to the published posts. */
export function deliverOutbox() {
  return async (dispatch, getState) => {
    try {
      await dispatch(deleteWithdrawnPosts());
    } catch {
      // The ids stay in the slice, and nothing is published until a later call has deleted them.
      return [];
    }

    const posts = [];
    for (const { id } of selectOutboxItems(getState())) {
      if (!selectIsDeliverable(getState(), id)) continue;
      const { post } = await dispatch(deliverItem(id));
      if (post) posts.push(post);
    }
    return posts;
  };
}
