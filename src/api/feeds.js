import { baseApi } from "./baseApi";
import { definePostList } from "./postList";

/** A feed opens at its top, so only its first page is reloaded then. */
export const FEED_QUERY_OPTIONS = { refetchOnMountOrArgChange: true, refetchCachedPages: false };

/** The feeds outlive their screens, so that they can be shown offline. */
export const feedsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listFollowingFeed: build.infiniteQuery(
      definePostList(() => ({ url: "/feeds/following" }), {
        keepUnusedDataFor: Infinity,
        providesTags: ["FollowingFeed"],
      }),
    ),
    listNewFeed: build.infiniteQuery(
      definePostList((filter) => ({ url: "/feeds/new", params: { category: filter?.category } }), {
        keepUnusedDataFor: Infinity,
      }),
    ),
  }),
});

export const { useListFollowingFeedInfiniteQuery, useListNewFeedInfiniteQuery } = feedsApi;
