import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import useThemedStyles from "../../hooks/useThemedStyles";
import { RADIUS, SPACING } from "../../theme/tokens";
import { CONTROL_MAX_FONT_SCALE } from "../../theme/typography";
import AppText from "./AppText";
import Touchable, { TAB_ROLE } from "./Touchable";

/** @param {{ options: { value: string, label: string }[] }} props */
export default function SegmentedControl({ options, value, onChange, style }) {
  const styles = useThemedStyles(createStyles);
  const segmentPercent = 100 / options.length;
  const selectedIndex = options.findIndex((option) => option.value === value);
  const indicatorStyle = useAnimatedStyle(() => ({
    left: withTiming(`${selectedIndex * segmentPercent}%`, { duration: 180 }),
  }));

  return (
    <View style={[styles.track, style]}>
      <View role="tablist" style={styles.segments}>
        <Animated.View style={[styles.indicator, { width: `${segmentPercent}%` }, indicatorStyle]} />
        {options.map((option) => (
          <Touchable
            key={option.value}
            role={TAB_ROLE}
            aria-selected={option.value === value}
            hitSlop={SPACING.xs}
            onPress={() => option.value !== value && onChange(option.value)}
            style={styles.segment}
          >
            <AppText
              variant="footnoteStrong"
              color={option.value === value ? "onAccent" : "textMuted"}
              numberOfLines={1}
              maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
            >
              {option.label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    track: { padding: SPACING.xs, borderRadius: RADIUS.pill, backgroundColor: colors.surfaceRaised },
    segments: { flexDirection: "row" },
    indicator: { position: "absolute", top: 0, bottom: 0, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
    segment: { flex: 1, height: 36, alignItems: "center", justifyContent: "center" },
  });
