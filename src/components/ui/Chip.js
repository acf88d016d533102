import { StyleSheet } from "react-native";

import { useColor } from "../../context/ThemeContext";
import useThemedStyles from "../../hooks/useThemedStyles";
import { getHitSlop, RADIUS, SPACING } from "../../theme/tokens";
import { playLightHaptic } from "../../utils/haptics";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

const HEIGHT = 38;

/** A selectable pill. `role` is "radio" for one choice of several, "checkbox" for many, or "button". */
export default function Chip({
  label,
  icon,
  color = "accent",
  selected = false,
  role = "radio",
  onPress,
  ...touchableProps
}) {
  const styles = useThemedStyles(createStyles);
  const chipColor = useColor(color);

  function handlePress() {
    playLightHaptic();
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-checked={role === "button" ? undefined : selected}
      hitSlop={getHitSlop(HEIGHT)}
      onPress={handlePress}
      style={[styles.chip, selected && { backgroundColor: chipColor, borderColor: chipColor }]}
      {...touchableProps}
    >
      {icon ? <Icon icon={icon} size={15} color={selected ? "onAccent" : chipColor} /> : null}
      <AppText variant="footnoteStrong" color={selected ? "onAccent" : "text"}>
        {label}
      </AppText>
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    chip: {
      minHeight: HEIGHT,
      flexDirection: "row",
      alignItems: "center",
      gap: 6,
      paddingHorizontal: SPACING.gutter,
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderWidth: 1,
      borderRadius: RADIUS.pill,
    },
  });
