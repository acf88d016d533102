import { StyleSheet, View } from "react-native";

import AppText from "./AppText";
import Icon from "./Icon";

/** A short line of text after a small icon. */
export default function IconLabel({
  icon,
  label,
  variant = "footnote",
  color = "textMuted",
  iconColor = color,
  style,
}) {
  return (
    <View style={[styles.row, style]}>
      <Icon icon={icon} size={15} color={iconColor} />
      <AppText variant={variant} color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 6 },
  label: { flexShrink: 1 },
});
