import { runOnSuccess } from "./cacheEntries";
import { generatedApi } from "./generated/endpoints";
import { refreshNotifications } from "./notifications";
import { removeCachedPost, removeListedPost, updateListedPost } from "./postCache";

function removePost({ id }, dispatch) {
  dispatch(removeCachedPost(id));
  dispatch(refreshNotifications());
}

export const postsApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getPost: {
      providesTags: (post, _error, { id }) => [
        { type: "Post", id },
        ...(post?.author ? [{ type: "PostAuthor", id: post.author.id }] : []),
      ],
      async onQueryStarted({ id }, { dispatch, queryFulfilled }) {
        try {
          const { data } = await queryFulfilled;
          dispatch(updateListedPost(id, (post) => Object.assign(post, data)));
        } catch ({ error }) {
          if (error.code === "not_found") dispatch(removeListedPost(id));
        }
      },
    },
    deletePost: { onQueryStarted: runOnSuccess(removePost) },
    hidePost: { onQueryStarted: runOnSuccess(removePost) },
    unhidePost: { invalidatesTags: (_result, error, { id }) => (error ? [] : ["PostList", { type: "Post", id }]) },
  },
});

export const { useGetPostQuery } = postsApi;
