import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import MoonStar from "lucide-react-native/icons/moon-star";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDispatch } from "react-redux";

import { baseApi } from "../api/baseApi";
import { FEED_QUERY_OPTIONS, useListFollowingFeedInfiniteQuery, useListNewFeedInfiniteQuery } from "../api/feeds";
import OutboxList from "../components/compose/OutboxList";
import ActiveEventBanner from "../components/event/ActiveEventBanner";
import FeedList from "../components/post/FeedList";
import EmptyState from "../components/ui/EmptyState";
import Screen from "../components/ui/Screen";
import SegmentedControl from "../components/ui/SegmentedControl";
import TabHeader from "../components/ui/TabHeader";
import { SPACING } from "../theme/tokens";

const FEEDS = ["following", "new"];

export default function HomeScreen({ navigation }) {
  const { t } = useTranslation("post");
  const dispatch = useDispatch();
  const [feed, setFeed] = useState("following");
  const isFollowing = feed === "following";
  // Both feeds stay subscribed, so that switching is instant and both can be read offline.
  const followingQuery = useListFollowingFeedInfiniteQuery(undefined, FEED_QUERY_OPTIONS);
  const newQuery = useListNewFeedInfiniteQuery(undefined, FEED_QUERY_OPTIONS);
  const query = isFollowing ? followingQuery : newQuery;

  function selectFeed(nextFeed) {
    setFeed(nextFeed);
    (nextFeed === "following" ? followingQuery : newQuery).refetch();
  }

  // The other feed is stored for offline reading too, so it must not keep what this refresh finds removed.
  function refreshOtherContent() {
    (isFollowing ? newQuery : followingQuery).refetch();
    dispatch(baseApi.util.invalidateTags(["Events"]));
  }

  const empty = isFollowing ? (
    <EmptyState
      icon={HeartHandshake}
      title={t("feeds.emptyFollowing.title")}
      message={t("feeds.emptyFollowing.message")}
      action={{ label: t("feeds.emptyFollowing.action"), onPress: () => selectFeed("new") }}
    />
  ) : (
    <EmptyState
      icon={MoonStar}
      title={t("feeds.emptyNew.title")}
      message={t("feeds.emptyNew.message")}
      action={{ label: t("feeds.emptyNew.action"), onPress: () => navigation.navigate("Compose") }}
    />
  );

  return (
    <Screen header={<TabHeader />}>
      <FeedList
        listKey={feed}
        query={query}
        empty={empty}
        onRefresh={refreshOtherContent}
        toolbar={
          <SegmentedControl
            options={FEEDS.map((value) => ({ value, label: t(`feeds.${value}`) }))}
            value={feed}
            onChange={selectFeed}
            style={styles.feeds}
          />
        }
        header={
          <>
            <OutboxList />
            <ActiveEventBanner />
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  feeds: { marginHorizontal: SPACING.gutter },
});
