// Copies each feed's first page between the query cache and the stored slice, so that a cold start shows stories
// before any response. There are eleven feeds, and each page is limited in size.

import { FIRST_CURSOR } from "../api/cursorList";
import { feedsApi } from "../api/feeds";
import { removeCachedPost } from "../api/postCache";
import { firstPageChanged } from "./feedCacheSlice";

// Twenty of the longest ordinary stories fit. Stories of long emoji sequences can be many times larger.
const MAX_PAGE_JSON_LENGTH = 64_000;

// A feed's key is its name, followed by ":" and the category where it has one.
const ENDPOINTS_BY_FEED_NAME = { following: "listFollowingFeed", new: "listNewFeed" };

function selectFirstPage(state, endpointName, arg) {
  return feedsApi.endpoints[endpointName].select(arg)(state).data?.pages[0];
}

function selectFirstPagesByFeedKey(state) {
  const entries = Object.entries(ENDPOINTS_BY_FEED_NAME).flatMap(([feedName, endpointName]) =>
    feedsApi.util
      .selectCachedArgsForQuery(state, endpointName)
      .map((arg) => [arg ? `${feedName}:${arg.category}` : feedName, selectFirstPage(state, endpointName, arg)]),
  );
  return Object.fromEntries(entries);
}

function limitPageSize(page) {
  let jsonLength = 0;
  const items = page.items.filter((post) => {
    jsonLength += JSON.stringify(post).length;
    return jsonLength <= MAX_PAGE_JSON_LENGTH;
  });
  // The cursor would skip the posts that were dropped.
  return items.length === page.items.length ? page : { items, next_cursor: null };
}

function storeChangedPages(_action, { dispatch, getOriginalState, getState }) {
  const previousPages = selectFirstPagesByFeedKey(getOriginalState());
  const pages = selectFirstPagesByFeedKey(getState());
  for (const feedKey of Object.keys({ ...previousPages, ...pages })) {
    const page = pages[feedKey];
    if (page !== previousPages[feedKey]) dispatch(firstPageChanged({ feedKey, page: page && limitPageSize(page) }));
  }
}

/** The New feed lists every visible post, so one that a refresh drops from it was deleted, hidden or banned. */
function removeUnlistedPosts(_action, { dispatch, getOriginalState, getState }) {
  const previousPage = selectFirstPage(getOriginalState(), "listNewFeed");
  const page = selectFirstPage(getState(), "listNewFeed");
  if (!previousPage || previousPage === page) return;

  const pageEndTime = page.next_cursor ? Date.parse(page.items.at(-1)?.created_at) : -Infinity;
  for (const { id, created_at, is_own } of previousPage.items) {
    const isUnlisted = Date.parse(created_at) > pageEndTime && !page.items.some((post) => post.id === id);
    // An author still sees their own hidden post on their profile.
    if (isUnlisted && !is_own) dispatch(removeCachedPost(id));
  }
}

export function addFeedCacheListeners(startListening) {
  startListening({
    predicate: (_action, state, previousState) => state.api.queries !== previousState.api.queries,
    effect: storeChangedPages,
  });
  startListening({ matcher: feedsApi.endpoints.listNewFeed.matchFulfilled, effect: removeUnlistedPosts });
}

export function restoreCachedFeeds() {
  return (dispatch, getState) => {
    const entries = Object.entries(getState().feedCache.pages).map(([feedKey, page]) => {
      const [feedName, category] = feedKey.split(":");
      return {
        endpointName: ENDPOINTS_BY_FEED_NAME[feedName],
        arg: category && { category },
        value: { pages: [page], pageParams: [FIRST_CURSOR] },
      };
    });
    dispatch(feedsApi.util.upsertQueryEntries(entries));
  };
}
