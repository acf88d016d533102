import { useScrollToTop } from "@react-navigation/native";
import { useRef } from "react";

import PostList from "./PostList";

/** A tab's post list: pressing the tab again scrolls it to the top. */
export default function FeedList(listProps) {
  const listRef = useRef(null);
  useScrollToTop(listRef);
  return <PostList ref={listRef} {...listProps} />;
}
