import { defineCursorList } from "./cursorList";

/**
 * Defines a cursor list of posts, which the "PostList" tag invalidates. `postCache` must also name the endpoint.
 * @param {{ providesTags?: string[] }} [options]
 */
export function definePostList(buildRequest, options) {
  return defineCursorList(buildRequest, { ...options, providesTags: ["PostList", ...(options?.providesTags ?? [])] });
}
