import { generatedApi } from "./generated/endpoints";
import { refreshNotifications } from "./notifications";
import { removeCachedPost, removeListedPost, updateListedPost } from "./postCache";

async function removePostOnSuccess({ id }, { dispatch, queryFulfilled }) {
  const [{ status }] = await Promise.allSettled([queryFulfilled]);
  if (status === "fulfilled") {
    dispatch(removeCachedPost(id));
    dispatch(refreshNotifications());
  }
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
    deletePost: { onQueryStarted: removePostOnSuccess },
    hidePost: { onQueryStarted: removePostOnSuccess },
    unhidePost: { invalidatesTags: (_result, error, { id }) => (error ? [] : ["PostList", { type: "Post", id }]) },
  },
});

export const { useGetPostQuery } = postsApi;
