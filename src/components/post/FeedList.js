import { useScrollToTop } from "@react-navigation/native";
import { useRef } from "react";

import useOnReturn from "../../hooks/useOnReturn";
import PostList from "./PostList";

const STALE_AFTER_MS = 15 * 60_000;

/** A tab's post list. Pressing the tab again scrolls it to the top, and after a long absence it reloads there. */
export default function FeedList(listProps) {
  const listRef = useRef(null);
  useScrollToTop(listRef);
  useOnReturn(STALE_AFTER_MS, () => {
    listRef.current.scrollToTop();
    listProps.query.refetch({ refetchCachedPages: false });
  });
  return <PostList ref={listRef} {...listProps} />;
}
