import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import useThemedStyles from "../../hooks/useThemedStyles";
import { ON_DARK_ARTWORK, RADIUS, withAlpha } from "../../theme/tokens";

const THUMB_TRAVEL = 18;

/** The track and thumb of a switch. The row around it carries the role and the state. */
export default function SwitchIndicator({ value }) {
  const styles = useThemedStyles(createStyles);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));

  return (
    <View style={[styles.track, value && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    track: {
      width: 48,
      height: 30,
      padding: 2,
      borderRadius: RADIUS.pill,
      backgroundColor: withAlpha(colors.textMuted, 0.35),
    },
    activeTrack: { backgroundColor: colors.accent },
    thumb: { width: 26, height: 26, borderRadius: RADIUS.pill, backgroundColor: ON_DARK_ARTWORK },
  });
