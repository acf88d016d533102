import { useNavigation, useScrollToTop } from "@react-navigation/native";
import SearchX from "lucide-react-native/icons/search-x";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { FEED_QUERY_OPTIONS } from "../../api/feeds";
import { useSearchPostsInfiniteQuery, useSearchUsersInfiniteQuery } from "../../api/search";
import { SPACING } from "../../theme/tokens";
import FeedList from "../post/FeedList";
import UserRow from "../profile/UserRow";
import RowSkeleton from "../skeletons/RowSkeleton";
import Card from "../ui/Card";
import EmptyState from "../ui/EmptyState";
import PaginatedList from "../ui/PaginatedList";

export function PostResults({ searchQuery }) {
  const { t } = useTranslation("search");
  const query = useSearchPostsInfiniteQuery({ q: searchQuery }, FEED_QUERY_OPTIONS);
  return (
    <FeedList
      listKey={searchQuery}
      query={query}
      searchQuery={searchQuery}
      contentContainerStyle={styles.results}
      empty={<EmptyState icon={SearchX} title={t("nothingFound")} message={t("nothingFoundPosts")} />}
    />
  );
}

export function UserResults({ searchQuery }) {
  const { t } = useTranslation("search");
  const navigation = useNavigation();
  const query = useSearchUsersInfiniteQuery({ q: searchQuery }, FEED_QUERY_OPTIONS);
  const listRef = useRef(null);
  useScrollToTop(listRef);
  return (
    <PaginatedList
      ref={listRef}
      listKey={searchQuery}
      query={query}
      gap={SPACING.sm}
      contentContainerStyle={styles.results}
      renderItem={({ item }) => (
        <UserRow
          user={item}
          query={searchQuery}
          onPress={() => navigation.navigate("UserProfile", { userId: item.id })}
        />
      )}
      skeleton={
        <Card>
          <RowSkeleton />
        </Card>
      }
      empty={<EmptyState icon={SearchX} title={t("nothingFound")} message={t("nothingFoundUsers")} />}
    />
  );
}

const styles = StyleSheet.create({
  results: { paddingTop: SPACING.xs },
});
