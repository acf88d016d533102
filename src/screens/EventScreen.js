import PartyPopper from "lucide-react-native/icons/party-popper";
import PenLine from "lucide-react-native/icons/pen-line";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useGetEventQuery, useListEventPostsInfiniteQuery } from "../api/events";
import EventCard from "../components/event/EventCard";
import PostList from "../components/post/PostList";
import EventSkeleton from "../components/skeletons/EventSkeleton";
import PostSkeleton from "../components/skeletons/PostSkeleton";
import AppText from "../components/ui/AppText";
import Button from "../components/ui/Button";
import EmptyState from "../components/ui/EmptyState";
import ErrorState from "../components/ui/ErrorState";
import Screen from "../components/ui/Screen";
import SectionLabel from "../components/ui/SectionLabel";
import StackHeader from "../components/ui/StackHeader";
import { SPACING } from "../theme/tokens";

export default function EventScreen({ navigation, route }) {
  const { t } = useTranslation("events");
  const { eventId } = route.params;
  const eventQuery = useGetEventQuery({ id: eventId }, { refetchOnMountOrArgChange: true });
  const postsQuery = useListEventPostsInfiniteQuery({ id: eventId }, { refetchOnMountOrArgChange: true });
  const event = eventQuery.currentData;
  const header = <StackHeader title={t("eventTitle")} />;

  function reloadEvent() {
    eventQuery.refetch();
    postsQuery.refetch();
  }

  if (!event) {
    return (
      <Screen scroll header={header}>
        {eventQuery.isError && !eventQuery.isFetching ? (
          <ErrorState error={eventQuery.error} onRetry={reloadEvent} />
        ) : (
          <View accessible role="progressbar" aria-label={t("common:loading")} style={styles.summary}>
            <EventSkeleton />
            <PostSkeleton />
          </View>
        )}
      </Screen>
    );
  }

  const summary = (
    <View style={styles.summary}>
      <EventCard event={event}>
        {event.description ? <AppText variant="callout">{event.description}</AppText> : null}
        {event.status === "active" ? (
          <Button
            size="medium"
            icon={PenLine}
            label={t("writeStory")}
            onPress={() => navigation.navigate("Compose", { eventId, category: event.category })}
          />
        ) : null}
      </EventCard>
      <SectionLabel>{t("stories")}</SectionLabel>
    </View>
  );

  return (
    <Screen header={header}>
      <PostList
        query={postsQuery}
        header={summary}
        onRefresh={eventQuery.refetch}
        empty={
          <EmptyState
            compact
            icon={PartyPopper}
            title={t("noStoriesTitle")}
            message={t(`noStoriesMessage.${event.status}`)}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.lg, marginBottom: SPACING.sm },
});
