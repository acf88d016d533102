// One post can be cached in several lists and in its detail. These thunks keep the copies equal.
import { selectCurrentUser } from "../store/sessionSlice";
import { baseApi } from "./baseApi";
import { removeListItems, selectCacheEntries, updateCacheEntries } from "./cacheEntries";
import { getListItems } from "./cursorList";

/** For each endpoint that lists posts: whether `post` belongs in the list that `args` selects, or null if unknown. */
const POST_LISTS = {
  listFollowingFeed: () => null,
  listNewFeed: (post, args) => !args?.category || args.category === post.category,
  listUserPosts: (post, args, authorId) => args.id === authorId,
  listEventPosts: (post, args) => args.id === post.event_id,
  searchPosts: () => null,
};

function updatePostLists(recipe) {
  return (dispatch) => {
    for (const endpointName of Object.keys(POST_LISTS)) {
      dispatch(updateCacheEntries(endpointName, (data, args) => recipe(data, args, endpointName)));
    }
  };
}

/** Returns any cached copy of the post, or undefined. */
export function selectCachedPost(state, postId) {
  return Object.keys(POST_LISTS)
    .flatMap((endpointName) => selectCacheEntries(state, endpointName))
    .flatMap(getListItems)
    .find((post) => post.id === postId);
}

/** Applies the idempotent Immer `recipe(post)` to the post in every list. */
export function updateListedPost(postId, recipe) {
  return updatePostLists((data) => {
    const post = getListItems(data).find(({ id }) => id === postId);
    if (post) recipe(post);
  });
}

/** Applies the idempotent Immer `recipe(post)` to the post in every list and in its detail. */
export function updateCachedPost(postId, recipe) {
  return (dispatch) => {
    dispatch(updateListedPost(postId, recipe));
    dispatch(updateCacheEntries("getPost", (post) => post.id === postId && recipe(post)));
  };
}

export function removeListedPost(postId) {
  return updatePostLists((data) => removeListItems(data, (post) => post.id === postId));
}

/** Removes a post that the server no longer serves to this member. */
export function removeCachedPost(postId) {
  return (dispatch) => {
    dispatch(removeListedPost(postId));
    dispatch(baseApi.util.invalidateTags([{ type: "Post", id: postId }]));
  };
}

/** Removes a user's named posts and comments. Anonymous ones have no author, so they stay. */
export function removeCachedAuthor(userId) {
  const isByUser = (item) => item.author?.id === userId;
  return (dispatch) => {
    dispatch(updatePostLists((data) => removeListItems(data, isByUser)));
    dispatch(updateCacheEntries("listComments", (data) => removeListItems(data, isByUser)));
    dispatch(baseApi.util.invalidateTags([{ type: "PostAuthor", id: userId }]));
  };
}

/** Puts the member's new post on top of each list that it belongs in, and caches its detail. */
export function storeCreatedPost(post) {
  return (dispatch, getState) => {
    const authorId = selectCurrentUser(getState()).id;
    dispatch(baseApi.util.upsertQueryEntries([{ endpointName: "getPost", arg: { id: post.id }, value: post }]));
    dispatch(
      updatePostLists((data, args, endpointName) => {
        const isListed = getListItems(data).some(({ id }) => id === post.id);
        if (!isListed && POST_LISTS[endpointName](post, args, authorId)) data.pages[0].items.unshift(post);
      }),
    );
  };
}

/** Replaces the member's edited post, and removes it from the lists of its former category or event. */
export function storeEditedPost(post) {
  return (dispatch, getState) => {
    const authorId = selectCurrentUser(getState()).id;
    dispatch(updateCachedPost(post.id, (cachedPost) => Object.assign(cachedPost, post)));
    dispatch(
      updatePostLists((data, args, endpointName) => {
        if (POST_LISTS[endpointName](post, args, authorId) === false) removeListItems(data, ({ id }) => id === post.id);
      }),
    );
  };
}
