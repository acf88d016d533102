import { createSelector, createSlice } from "@reduxjs/toolkit";
import { randomUUID } from "expo-crypto";

/**
 * @typedef {object} OutboxItem A story that stays on the device until the server accepts it.
 * @property {string} id The local key, which never changes.
 * @property {string} postId Every attempt sends this id, so the server stores the story once.
 * @property {import("../utils/postDraft").PostDraft} draft
 * @property {number} queuedAt Epoch milliseconds.
 * @property {"queued" | "paused" | "refused"} status A paused item has edits that the member has not submitted.
 * @property {import("../api/errors").ApiError | null} error Why the item was refused.
 * @property {Record<string, string>} imageUrlsByPath The finished uploads.
 * @property {boolean} mayBePublished Whether a request for `postId` may have been committed without a response.
 * @property {boolean} isEditedSinceSend Whether that request held an older draft.
 */

function createAttempt(postId) {
  return { postId, imageUrlsByPath: {}, mayBePublished: false, isEditedSinceSend: false };
}

function withNewPostId(payload) {
  return { payload: { ...payload, postId: randomUUID() } };
}

function withdrawPost(state, item) {
  if (item.mayBePublished) state.withdrawnPostIds.push(item.postId);
}

export const outboxSlice = createSlice({
  name: "outbox",
  initialState: {
    /** @type {Record<string, OutboxItem>} */
    items: {},
    /** Posts that may be published in a form that the member has taken back. They are deleted before anything is sent. */
    withdrawnPostIds: [],
    /** @type {Record<string, Record<string, number>>} For each item being sent, its upload fractions by photo path. */
    progressById: {},
    /** @type {string | null} The item that the member has open, which must not be sent meanwhile. */
    lockedId: null,
  },
  reducers: {
    itemQueued: {
      prepare: (draft) => withNewPostId({ id: randomUUID(), draft, queuedAt: Date.now() }),
      reducer(state, { payload: { id, draft, queuedAt, postId } }) {
        state.items[id] = { id, draft, queuedAt, status: "queued", error: null, ...createAttempt(postId) };
      },
    },
    itemEdited: {
      prepare: withNewPostId,
      reducer(state, { payload: { id, draft, postId } }) {
        const item = state.items[id];
        // The server never changes a post's anonymity, so a different choice needs a different post.
        if (item.mayBePublished && item.draft.isAnonymous !== draft.isAnonymous) {
          withdrawPost(state, item);
          Object.assign(item, createAttempt(postId));
        }
        Object.assign(item, { draft, status: "paused", error: null, isEditedSinceSend: item.mayBePublished });
      },
    },
    itemResubmitted(state, { payload: id }) {
      Object.assign(state.items[id], { status: "queued", error: null });
      state.lockedId = null;
    },
    itemRefused: {
      prepare: withNewPostId,
      reducer(state, { payload: { id, error, mayBePublished, postId } }) {
        const item = state.items[id];
        // The refusal may concern an expired upload, so the next attempt uploads again.
        Object.assign(item, { status: "refused", error, mayBePublished, imageUrlsByPath: {} });
        if (!mayBePublished) Object.assign(item, createAttempt(postId));
      },
    },
    itemDiscarded(state, { payload: id }) {
      withdrawPost(state, state.items[id]);
      delete state.items[id];
    },
    itemDelivered(state, { payload: id }) {
      delete state.items[id];
    },
    itemLocked(state, { payload: id }) {
      state.lockedId = id;
    },
    itemUnlocked(state, { payload: id }) {
      if (state.lockedId === id) state.lockedId = null;
    },
    deliveryStarted(state, { payload: id }) {
      state.progressById[id] = {};
    },
    deliveryEnded(state, { payload: id }) {
      delete state.progressById[id];
    },
    uploadProgressed(state, { payload: { id, path, fraction } }) {
      // A native progress event can arrive after its upload has failed.
      if (state.progressById[id]) state.progressById[id][path] = fraction;
    },
    uploadFinished(state, { payload: { id, path, url } }) {
      state.items[id].imageUrlsByPath[path] = url;
    },
    postRequestStarted(state, { payload: id }) {
      state.items[id].mayBePublished = true;
    },
    withdrawnPostDeleted(state, { payload: postId }) {
      state.withdrawnPostIds = state.withdrawnPostIds.filter((id) => id !== postId);
    },
  },
  selectors: {
    selectOutboxItem: (state, id) => state.items[id],
    selectOutboxItems: createSelector([(state) => state.items], (items) =>
      Object.values(items).sort((left, right) => left.queuedAt - right.queuedAt),
    ),
    selectWithdrawnPostIds: (state) => state.withdrawnPostIds,
    /** Undefined unless the item is being sent. */
    selectUploadProgress: (state, id) => state.progressById[id],
    selectIsLocked: (state, id) => state.lockedId === id,
    selectIsDeliverable: (state, id) =>
      state.items[id]?.status === "queued" && state.lockedId !== id && !state.progressById[id],
    selectHasPendingRequests: (state) =>
      state.withdrawnPostIds.length > 0 ||
      Object.values(state.items).some((item) => item.status === "queued" && item.id !== state.lockedId),
  },
});

export const outboxActions = outboxSlice.actions;
export const {
  selectHasPendingRequests,
  selectIsDeliverable,
  selectIsLocked,
  selectOutboxItem,
  selectOutboxItems,
  selectUploadProgress,
  selectWithdrawnPostIds,
} = outboxSlice.selectors;

export const outboxPersistence = {
  slice: outboxSlice,
  transientFields: ["progressById", "lockedId"],
  selectHasUnsentWork: (state) => selectOutboxItems(state).length > 0 || selectWithdrawnPostIds(state).length > 0,
};
