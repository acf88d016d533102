import { listWatchedPostIds, watchPost } from "./watchedPosts";

const unwatchFunctions = [];

function watchPosts(postIds) {
  unwatchFunctions.push(...postIds.map(watchPost));
}

afterEach(() => unwatchFunctions.splice(0).forEach((unwatch) => unwatch()));

test("lists a post that two lists show once", () => {
  watchPosts(["a", "a"]);

  expect(listWatchedPostIds()).toEqual(["a"]);
});

test("keeps a post while another list still shows it", () => {
  watchPosts(["a"]);
  const unwatch = watchPost("a");

  unwatch();

  expect(listWatchedPostIds()).toEqual(["a"]);
});

test("keeps the latest 100 posts", () => {
  const postIds = Array.from({ length: 120 }, (_, index) => `post-${index}`);

  watchPosts(postIds);

  expect(listWatchedPostIds()).toEqual(postIds.slice(20).reverse());
});
