import { StyleSheet, View } from "react-native";

import { useColor } from "../../context/ThemeContext";
import useAnnouncement from "../../hooks/useAnnouncement";
import { RADIUS, SPACING, withAlpha } from "../../theme/tokens";
import AppText from "./AppText";
import Icon from "./Icon";
import TextButton from "./TextButton";

/** An inline warning or explanation. `tone` is a palette key. */
export default function Notice({ icon, message, tone = "premium", action, style }) {
  useAnnouncement(message);
  const toneColor = useColor(tone);
  return (
    <View
      role={tone === "danger" ? "alert" : undefined}
      aria-live="polite"
      style={[
        styles.notice,
        { backgroundColor: withAlpha(toneColor, 0.08), borderColor: withAlpha(toneColor, 0.4) },
        style,
      ]}
    >
      {icon ? <Icon icon={icon} color={toneColor} /> : null}
      <AppText variant="footnote" style={styles.message}>
        {message}
      </AppText>
      {action ? <TextButton label={action.label} color={toneColor} onPress={action.onPress} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  message: { flex: 1 },
});
