import { StyleSheet, View } from "react-native";

import { useColor } from "../../context/ThemeContext";
import { RADIUS, TINT_OPACITY, withAlpha } from "../../theme/tokens";
import { CONTROL_MAX_FONT_SCALE } from "../../theme/typography";
import AppText from "./AppText";
import Icon from "./Icon";

/** A tinted label. A `compact` one fits inside a line of text. */
export default function Badge({ label, icon, color = "accent", compact = false, style }) {
  const badgeColor = useColor(color);
  return (
    <View
      style={[styles.badge, compact && styles.compact, { backgroundColor: withAlpha(badgeColor, TINT_OPACITY) }, style]}
    >
      {icon ? <Icon icon={icon} size={13} color={badgeColor} /> : null}
      <AppText variant="label" color={badgeColor} maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADIUS.pill,
  },
  compact: { paddingHorizontal: 7, paddingVertical: 1 },
  label: { flexShrink: 1 },
});
