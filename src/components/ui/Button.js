import { ActivityIndicator, StyleSheet } from "react-native";

import { useColor } from "../../context/ThemeContext";
import { getHitSlop, RADIUS, SPACING } from "../../theme/tokens";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

const VARIANTS = {
  primary: { fill: "accent", border: "accent", label: "onAccent" },
  secondary: { fill: "surfaceRaised", border: "border", label: "text" },
  danger: { fill: "transparent", border: "danger", label: "danger" },
  destructive: { fill: "danger", border: "danger", label: "onAccent" },
  premium: { fill: "premium", border: "premium", label: "onAccent" },
  ghost: { fill: "transparent", border: "transparent", label: "text" },
};

const SIZES = {
  large: { minHeight: 52, borderRadius: RADIUS.control, paddingHorizontal: SPACING.lg },
  medium: { minHeight: 44, borderRadius: RADIUS.control, paddingHorizontal: SPACING.md },
  small: { minHeight: 40, borderRadius: RADIUS.pill, paddingHorizontal: SPACING.lg },
};

export default function Button({
  label,
  icon,
  variant = "primary",
  size = "large",
  loading = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const backgroundColor = useColor(VARIANTS[variant].fill);
  const borderColor = useColor(VARIANTS[variant].border);
  const labelColor = useColor(VARIANTS[variant].label);

  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      hitSlop={getHitSlop(SIZES[size].minHeight)}
      style={[styles.button, SIZES[size], { backgroundColor, borderColor }, style]}
      {...touchableProps}
    >
      {loading ? <ActivityIndicator aria-hidden color={labelColor} /> : null}
      {icon && !loading ? <Icon icon={icon} size={18} color={labelColor} /> : null}
      <AppText
        variant={size === "large" ? "bodyStrong" : "name"}
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
