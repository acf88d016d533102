import { StyleSheet, useWindowDimensions, View } from "react-native";

import useThemedStyles from "../../hooks/useThemedStyles";
import { RADIUS, SPACING, withAlpha } from "../../theme/tokens";
import AppText from "./AppText";
import Button from "./Button";
import Icon from "./Icon";

// In a shorter window, the full-size state would push its button out of view.
const MIN_FULL_SIZE_WINDOW_HEIGHT = 700;

/** A `compact` state sits below other content, such as a post or a profile. */
export default function EmptyState({ icon, title, message, action, compact = false }) {
  const styles = useThemedStyles(createStyles);
  const { height } = useWindowDimensions();
  const isSmall = compact || height < MIN_FULL_SIZE_WINDOW_HEIGHT;
  return (
    <View style={[styles.container, isSmall && styles.compactContainer]}>
      <View style={[styles.halo, isSmall && styles.compactHalo]}>
        <View style={[styles.disc, isSmall && styles.compactDisc]}>
          <Icon icon={icon} size={isSmall ? 24 : 34} color="accent" />
        </View>
      </View>
      <AppText role="heading" variant={compact ? "name" : "title"} align="center">
        {title}
      </AppText>
      {message ? (
        <AppText variant="footnote" color="textMuted" align="center" style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {action ? (
        <Button size="small" label={action.label} onPress={() => action.onPress()} style={styles.action} />
      ) : null}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    container: {
      flexGrow: 1,
      alignItems: "center",
      justifyContent: "center",
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingVertical: 72,
    },
    compactContainer: { paddingVertical: SPACING.lg, gap: SPACING.xs },
    halo: {
      padding: SPACING.gutter,
      marginBottom: SPACING.sm,
      borderRadius: RADIUS.pill,
      backgroundColor: withAlpha(colors.accent, 0.05),
    },
    compactHalo: { padding: SPACING.sm },
    disc: { padding: 25, borderRadius: RADIUS.pill, backgroundColor: withAlpha(colors.accent, 0.1) },
    compactDisc: { padding: SPACING.gutter },
    message: { maxWidth: 320 },
    action: { marginTop: 10 },
  });
