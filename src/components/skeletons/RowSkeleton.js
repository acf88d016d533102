import { StyleSheet, View } from "react-native";

import { SPACING } from "../../theme/tokens";
import Skeleton from "./Skeleton";

/** An avatar beside two lines of text. */
export default function RowSkeleton({ avatarSize = 40, style }) {
  return (
    <View style={[styles.row, style]}>
      <Skeleton width={avatarSize} height={avatarSize} />
      <View style={styles.lines}>
        <Skeleton width="45%" height={12} />
        <Skeleton width="28%" height={10} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 10 },
  lines: { flex: 1, gap: SPACING.sm },
});
