import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "../../theme/tokens";
import Card from "../ui/Card";
import RowSkeleton from "./RowSkeleton";
import Skeleton from "./Skeleton";

export default function PostSkeleton() {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <RowSkeleton style={styles.author} />
        <Skeleton width={84} height={24} />
      </View>
      <Skeleton height={120} radius={RADIUS.control} />
      <View style={styles.row}>
        <Skeleton width={48} height={16} />
        <Skeleton width={48} height={16} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.lg },
  author: { flex: 1 },
});
