import { baseApi } from "./baseApi";
import { defineCursorList } from "./cursorList";
import { definePostList } from "./postList";

export const searchApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    searchPosts: build.infiniteQuery(definePostList(({ q }) => ({ url: "/search/posts", params: { q } }))),
    searchUsers: build.infiniteQuery(defineCursorList(({ q }) => ({ url: "/search/users", params: { q } }))),
  }),
});

export const { useSearchPostsInfiniteQuery, useSearchUsersInfiniteQuery } = searchApi;
