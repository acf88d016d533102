import { baseApi } from "./baseApi";
import { definePostList } from "./postList";

/** The feeds outlive their screens, so that they can be shown offline. */
export const feedsApi = baseApi.enhanceEndpoints({ addTagTypes: ["FollowingFeed"] }).injectEndpoints({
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
