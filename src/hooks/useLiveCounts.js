import { useEffect } from "react";
import { watchPost } from "../api/watchedPosts";

/** Keeps the cached like and comment counts of `postId` current while the caller is mounted. */
export default function useLiveCounts(postId) {
  useEffect(() => watchPost(postId), [postId]);
}
