import { removeListItems, runOnSuccess, updateCacheEntries } from "./cacheEntries";
import { defineCursorList, getListItems } from "./cursorList";
import { refreshNotifications } from "./notifications";
import { postsApi } from "./posts";

// Reloading the post updates its comment count and `allow_comments` in every list.
const getPostTags = (postId) => [{ type: "Post", id: postId }];

export const commentsApi = postsApi
  .enhanceEndpoints({
    endpoints: {
      createComment: {
        invalidatesTags: (_comment, error, { id }) => (error?.status === 0 ? [] : getPostTags(id)),
        onQueryStarted: runOnSuccess(({ id }, dispatch, comment) => dispatch(appendComment(id, comment))),
      },
      deleteComment: {
        invalidatesTags: (_result, error, { postId }) => (error ? [] : getPostTags(postId)),
        onQueryStarted: runOnSuccess(({ id }, dispatch) => {
          dispatch(removeComment(id));
          dispatch(refreshNotifications());
        }),
      },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listComments: build.infiniteQuery(
        defineCursorList(({ id }) => ({ url: `/posts/${id}/comments` }), { providesTags: ["Comments"] }),
      ),
    }),
  });

function appendComment(postId, comment) {
  return updateCacheEntries("listComments", (data, args) => {
    if (args.id === postId && !getListItems(data).some(({ id }) => id === comment.id)) {
      data.pages[data.pages.length - 1].items.push(comment);
    }
  });
}

function removeComment(commentId) {
  return updateCacheEntries("listComments", (data) => removeListItems(data, ({ id }) => id === commentId));
}

/**
 * Returns `comments` oldest first, without duplicates. A member's new comment is appended to the last loaded page,
 * so the pages loaded after it hold older comments and, in the end, that comment again.
 */
export function orderComments(comments) {
  const uniqueComments = new Map(comments.map((comment) => [comment.id, comment]));
  return [...uniqueComments.values()].sort((a, b) => Date.parse(a.created_at) - Date.parse(b.created_at));
}

export const { useCreateCommentMutation, useListCommentsInfiniteQuery } = commentsApi;
