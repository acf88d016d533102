export const FIRST_CURSOR = "";

/**
 * Defines an infinite query over a route that returns `{items, next_cursor}`.
 * @param {(queryArg: any) => {url: string, params?: object}} buildRequest The request without its cursor.
 * @param {object} [options] Further endpoint options, such as `providesTags`.
 */
export function defineCursorList(buildRequest, options) {
  return {
    ...options,
    infiniteQueryOptions: {
      initialPageParam: FIRST_CURSOR,
      getNextPageParam: (lastPage) => lastPage.next_cursor,
      ...options?.infiniteQueryOptions,
    },
    query: ({ queryArg, pageParam }) => {
      const { url, params } = buildRequest(queryArg);
      return { url, params: { ...params, cursor: pageParam || undefined } };
    },
  };
}

/** Returns the items of every loaded page of an infinite query's `data`. */
export function getListItems(data) {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
