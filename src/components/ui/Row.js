import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../theme/tokens";
import AppText from "./AppText";
import Icon from "./Icon";
import IconCircle from "./IconCircle";
import Touchable from "./Touchable";

/** A list row, pressable when it has `onPress`. Its container supplies the horizontal padding. */
export default function Row({
  icon,
  iconColor = "accent",
  leading,
  title,
  titleVariant = "body",
  subtitle,
  value,
  trailing,
  onPress,
  destructive = false,
  showChevron = Boolean(onPress) && !trailing,
  style,
  ...containerProps
}) {
  const content = (
    <>
      {icon ? <IconCircle icon={icon} color={destructive ? "danger" : iconColor} /> : leading}
      <View style={styles.labels}>
        <AppText variant={titleVariant} color={destructive ? "danger" : "text"}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText variant="footnote" color="textMuted" align="right" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing}
      {showChevron ? <Icon icon={ChevronRight} size={18} color="textMuted" /> : null}
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={[styles.row, style]} {...containerProps}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, style]} {...containerProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 54, flexDirection: "row", alignItems: "center", gap: SPACING.md, paddingVertical: 10 },
  labels: { flex: 1 },
  value: { maxWidth: "50%" },
});
