import { useScrollToTop } from "@react-navigation/native";
import { useRef, useState } from "react";

import { useListUserPostsInfiniteQuery } from "../../api/users";
import PostList from "../post/PostList";
import Screen from "../ui/Screen";
import ProfileBar from "./ProfileBar";

// The offset at which the header's name has passed under the bar.
const TITLE_SCROLL_OFFSET = 140;

/** A profile's bar above its scrolling `header` and posts. The bar shows `name` once the header is out of view. */
export default function ProfileLayout({ userId, name, leading, trailing, header, empty, onRefresh }) {
  const listRef = useRef(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const postsQuery = useListUserPostsInfiniteQuery({ id: userId }, { refetchOnMountOrArgChange: true });
  useScrollToTop(listRef);

  return (
    <Screen header={<ProfileBar title={isScrolled ? name : null} leading={leading} trailing={trailing} />}>
      <PostList
        ref={listRef}
        query={postsQuery}
        header={header}
        isBannerInline
        empty={empty}
        onRefresh={onRefresh}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)}
      />
    </Screen>
  );
}
