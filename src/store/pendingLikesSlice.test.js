import fc from "fast-check";

import { buildPost } from "../../test/builders";
import { buildPage, neverRespond, refuse } from "../../test/fakeApi";
import { openTestStore } from "../../test/openTestStore";
import { feedsApi } from "../api/feeds";
import { selectCachedPost } from "../api/postCache";
import { selectPendingLike, toggleLike } from "./pendingLikesSlice";

const LIKED = { is_liked: true, like_count: 6 };
const NOT_LIKED = { is_liked: false, like_count: 5 };

async function openStoreWithPost() {
  const post = buildPost(NOT_LIKED);
  const server = { likeState: NOT_LIKED };
  const { store, api } = await openTestStore({
    routes: {
      "GET /feeds/new": buildPage([post]),
      "PUT /posts/:id/like": () => (server.likeState = LIKED),
      "DELETE /posts/:id/like": () => (server.likeState = NOT_LIKED),
    },
  });
  await store.dispatch(feedsApi.endpoints.listNewFeed.initiate());

  const getPost = () => selectCachedPost(store.getState(), post.id);
  return {
    api,
    server,
    tapLike: () => store.dispatch(toggleLike(getPost())),
    getShownState: () => selectPendingLike(store.getState(), post.id) ?? getPost(),
  };
}

test("a like is shown before the server answers", async () => {
  const { api, tapLike, getShownState } = await openStoreWithPost();
  api.on("PUT /posts/:id/like", neverRespond);

  tapLike();

  expect(getShownState()).toMatchObject(LIKED);
});

test("the server's count replaces the estimate", async () => {
  const { api, tapLike, getShownState } = await openStoreWithPost();
  api.on("PUT /posts/:id/like", { is_liked: true, like_count: 40 });

  await tapLike();

  expect(getShownState().like_count).toBe(40);
});

test("a refused like is rolled back", async () => {
  const { api, tapLike, getShownState } = await openStoreWithPost();
  api.on("PUT /posts/:id/like", refuse(500, "internal_error"));

  await tapLike();

  expect(getShownState()).toMatchObject(NOT_LIKED);
});

test("a refused unlike rolls back to the like that the server accepted before it", async () => {
  const { api, tapLike, getShownState } = await openStoreWithPost();
  api.on("DELETE /posts/:id/like", refuse(500, "internal_error"));

  await Promise.all([tapLike(), tapLike()]);

  expect(getShownState()).toMatchObject(LIKED);
});

test("taps during a request send only their net change", async () => {
  const { api, tapLike } = await openStoreWithPost();

  await Promise.all([tapLike(), tapLike(), tapLike()]);

  expect(api.getRequests("(PUT|DELETE) /posts/:id/like")).toHaveLength(1);
});

test("the screen and the server end in the state of the last tap, whatever the timing", async () => {
  const microtaskGaps = fc.array(fc.nat(150), { minLength: 1, maxLength: 8 });

  await fc.assert(
    fc.asyncProperty(microtaskGaps, async (gaps) => {
      const { server, tapLike, getShownState } = await openStoreWithPost();
      const taps = [];
      for (const gap of gaps) {
        taps.push(tapLike());
        for (let index = 0; index < gap; index += 1) await Promise.resolve();
      }
      await Promise.all(taps);

      const expectedState = gaps.length % 2 === 1 ? LIKED : NOT_LIKED;
      expect([getShownState(), server.likeState]).toMatchObject([expectedState, expectedState]);
    }),
    { seed: 1, numRuns: 40 },
  );
});
