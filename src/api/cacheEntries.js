import { baseApi } from "./baseApi";

/**
 * Applies the idempotent `recipe(data, args)` to every cache entry of `endpointName`. A request in flight replaces
 * its entry with data from before the change, so `recipe` is applied again when that request ends.
 */
export function updateCacheEntries(endpointName, recipe) {
  return (dispatch, getState) => {
    for (const args of baseApi.util.selectCachedArgsForQuery(getState(), endpointName)) {
      const applyRecipe = () =>
        dispatch(
          baseApi.util.updateQueryData(endpointName, args, (data) => {
            if (data) recipe(data, args);
          }),
        );
      applyRecipe();
      dispatch(baseApi.util.getRunningQueryThunk(endpointName, args))?.then(applyRecipe);
    }
  };
}

/** Returns the data of every loaded cache entry of `endpointName`. */
export function selectCacheEntries(state, endpointName) {
  return baseApi.util
    .selectCachedArgsForQuery(state, endpointName)
    .map((args) => baseApi.endpoints[endpointName].select(args)(state).data)
    .filter(Boolean);
}

/** Removes the items that match `predicate` from an infinite query's draft `data`. Other pages keep their identity. */
export function removeListItems(data, predicate) {
  for (const page of data.pages) {
    if (page.items.some(predicate)) page.items = page.items.filter((item) => !predicate(item));
  }
}

/** Returns an `onQueryStarted` handler that calls `updateCache(args, dispatch, data)` once the request has succeeded. */
export function runOnSuccess(updateCache) {
  return async (args, { dispatch, queryFulfilled }) => {
    const [outcome] = await Promise.allSettled([queryFulfilled]);
    if (outcome.status === "fulfilled") updateCache(args, dispatch, outcome.value.data);
  };
}
