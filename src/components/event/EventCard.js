import { StyleSheet, View } from "react-native";

import useEventLabels from "../../hooks/useEventLabels";
import useMediaUrl from "../../hooks/useMediaUrl";
import { SPACING } from "../../theme/tokens";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import CategoryBadge from "../ui/CategoryBadge";
import EventArtwork, { EVENT_ARTWORK_HEIGHT } from "./EventArtwork";
import EventHeadline from "./EventHeadline";

/** An event's banner, hashtag and period, above `children`. */
export default function EventCard({ event, onPress, children }) {
  const resolveMediaUrl = useMediaUrl();
  const { formatPeriod, formatStatus } = useEventLabels();

  return (
    <Card onPress={onPress} style={styles.card}>
      <EventArtwork bannerUri={resolveMediaUrl(event.banner_url)} style={styles.artwork}>
        <EventHeadline label={formatStatus(event)} title={event.title} />
      </EventArtwork>
      <View style={styles.details}>
        <View style={styles.summary}>
          <View style={styles.labels}>
            <AppText variant="name" color="accent">
              #{event.hashtag}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {formatPeriod(event)}
            </AppText>
          </View>
          <CategoryBadge category={event.category} />
        </View>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: 0, overflow: "hidden" },
  artwork: { minHeight: EVENT_ARTWORK_HEIGHT, justifyContent: "flex-end", padding: SPACING.gutter, borderRadius: 0 },
  details: { padding: SPACING.gutter, gap: SPACING.md },
  summary: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  labels: { flex: 1 },
});
