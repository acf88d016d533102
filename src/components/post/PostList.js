import { useTranslation } from "react-i18next";

import PostSkeleton from "../skeletons/PostSkeleton";
import PaginatedList from "../ui/PaginatedList";
import PostCard from "./PostCard";

/** A paginated list of post cards. Takes the props of `PaginatedList`. */
export default function PostList({ searchQuery, ...listProps }) {
  const { t } = useTranslation("post");

  return (
    <PaginatedList
      renderItem={({ item }) => <PostCard post={item} query={searchQuery} />}
      skeleton={<PostSkeleton />}
      offlineMessage={t("feeds.offline")}
      {...listProps}
    />
  );
}
