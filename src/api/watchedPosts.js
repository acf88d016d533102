// The posts whose live counts the socket subscribes to. A post can be mounted in several lists at once.

// The server's limit for one `posts:subscribe` message.
const MAX_POST_COUNT = 100;

const watches = new Set();
const listeners = new Set();

function notifyListeners() {
  listeners.forEach((listener) => listener());
}

/** Adds `postId` to the watched posts until the returned function is called. */
export function watchPost(postId) {
  const watch = { postId };
  watches.add(watch);
  notifyListeners();
  return () => {
    watches.delete(watch);
    notifyListeners();
  };
}

/** Returns the distinct ids, most recently watched first. */
export function listWatchedPostIds() {
  const postIds = [...watches].reverse().map((watch) => watch.postId);
  return [...new Set(postIds)].slice(0, MAX_POST_COUNT);
}

export function onWatchedPostsChange(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
