import { baseApi } from "./baseApi";
import { removeListItems, runOnSuccess, updateCacheEntries } from "./cacheEntries";
import { defineCursorList } from "./cursorList";
import { generatedApi } from "./generated/endpoints";
import { removeCachedAuthor } from "./postCache";
import { definePostList } from "./postList";

function invalidateOnSuccess(tags) {
  return (_result, error) => (error ? [] : tags);
}

/** Shows the new follow state and count at once, and restores them when the request fails. */
function followOptimistically(isFollowing) {
  return ({ id }, { dispatch, queryFulfilled }) => {
    const patch = dispatch(
      baseApi.util.updateQueryData("getUser", { id }, (user) => {
        user.is_following = isFollowing;
        user.follower_count += isFollowing ? 1 : -1;
      }),
    );
    queryFulfilled.catch(patch.undo);
  };
}

function removeUserFromList(endpointName, userId) {
  return updateCacheEntries(endpointName, (data) => removeListItems(data, (user) => user.id === userId));
}

function setCachedMuteState(userId, isMuted) {
  return updateCacheEntries("getUser", (user) => {
    if (user.id === userId) user.is_muted = isMuted;
  });
}

function removeMutedUser({ id }, dispatch) {
  dispatch(removeCachedAuthor(id));
  dispatch(removeUserFromList("searchUsers", id));
  dispatch(updateCacheEntries("listNotifications", (data) => removeListItems(data, (item) => item.actor?.id === id)));
  dispatch(setCachedMuteState(id, true));
}

function restoreUnmutedUser({ id }, dispatch) {
  dispatch(removeUserFromList("listMutes", id));
  dispatch(setCachedMuteState(id, false));
}

export const usersApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getMe: { providesTags: ["Me"] },
      getUser: { providesTags: ["User"] },
      updateMe: { invalidatesTags: invalidateOnSuccess(["Comments", "Post", "PostList"]) },
      followUser: {
        onQueryStarted: followOptimistically(true),
        invalidatesTags: invalidateOnSuccess(["FollowingFeed", "Me"]),
      },
      unfollowUser: {
        onQueryStarted: followOptimistically(false),
        invalidatesTags: invalidateOnSuccess(["FollowingFeed", "Me"]),
      },
      muteUser: {
        onQueryStarted: runOnSuccess(removeMutedUser),
        invalidatesTags: invalidateOnSuccess(["Me", "Mutes", "Notifications", "UnreadCount", "User"]),
      },
      unmuteUser: {
        onQueryStarted: runOnSuccess(restoreUnmutedUser),
        invalidatesTags: invalidateOnSuccess(["Comments", "Notifications", "Post", "PostList", "UnreadCount"]),
      },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listUserPosts: build.infiniteQuery(definePostList(({ id }) => ({ url: `/users/${id}/posts` }))),
      listMutes: build.infiniteQuery(defineCursorList(() => ({ url: "/mutes" }), { providesTags: ["Mutes"] })),
    }),
  });

export const {
  useFollowUserMutation,
  useGetMeQuery,
  useGetUserQuery,
  useListMutesInfiniteQuery,
  useListUserPostsInfiniteQuery,
  useUnfollowUserMutation,
  useUnmuteUserMutation,
  useUpdateMeMutation,
} = usersApi;
