import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import useThemedStyles from "../../hooks/useThemedStyles";
import { SPACING } from "../../theme/tokens";

/** The bordered row at the top of a screen, below the status bar. */
export default function HeaderBar({ children }) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: insets.top }]}>
      <View style={styles.row}>{children}</View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    bar: { backgroundColor: colors.background, borderBottomColor: colors.border, borderBottomWidth: 1 },
    row: { minHeight: 58, flexDirection: "row", alignItems: "center", gap: SPACING.sm, paddingHorizontal: 16 },
  });
