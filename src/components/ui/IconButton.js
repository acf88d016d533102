import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useColor } from "../../context/ThemeContext";
import useThemedStyles from "../../hooks/useThemedStyles";
import { getHitSlop, RADIUS } from "../../theme/tokens";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

const ICON_COLORS = { raised: "text", plain: "textMuted", accent: "onAccent" };
const MAX_BADGE_COUNT = 9;

export default function IconButton({
  icon,
  label,
  variant = "raised",
  size = 38,
  iconSize = Math.round(size / 2),
  color,
  badgeCount = 0,
  loading = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const iconColor = useColor(color ?? ICON_COLORS[variant]);

  return (
    <Touchable
      aria-label={badgeCount > 0 ? t("labelWithBadge", { label, value: badgeCount }) : label}
      aria-busy={loading}
      disabled={disabled || loading}
      hitSlop={getHitSlop(size)}
      style={[styles.button, styles[variant], { width: size, height: size }, style]}
      {...touchableProps}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={iconColor} />
      ) : (
        <Icon icon={icon} size={iconSize} color={iconColor} />
      )}
      {badgeCount > 0 ? (
        <View style={styles.badge}>
          <AppText variant="label" color="onAccent" allowFontScaling={false}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </AppText>
        </View>
      ) : null}
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    button: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.pill },
    raised: { backgroundColor: colors.surfaceRaised, borderColor: colors.border, borderWidth: 1 },
    accent: { backgroundColor: colors.accent },
    badge: {
      position: "absolute",
      top: -6,
      right: -6,
      minWidth: 21,
      height: 21,
      paddingHorizontal: 3,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: RADIUS.pill,
      borderWidth: 2,
      borderColor: colors.background,
      backgroundColor: colors.accent,
    },
  });
