import { StyleSheet } from "react-native";

import { RADIUS, SPACING } from "../../theme/tokens";
import { EVENT_ARTWORK_HEIGHT } from "../event/EventArtwork";
import Card from "../ui/Card";
import Skeleton from "./Skeleton";

export default function EventSkeleton() {
  return (
    <Card style={styles.card}>
      <Skeleton width="100%" height={EVENT_ARTWORK_HEIGHT - SPACING.gutter} radius={RADIUS.control} />
      <Skeleton width="50%" height={14} />
      <Skeleton width="35%" height={10} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
