import { useEffect } from "react";
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";

import { useColor } from "../../context/ThemeContext";
import { RADIUS } from "../../theme/tokens";

const PULSE_DURATION_MS = 650;
const MIN_OPACITY = 0.45;

/** A pulsing placeholder block. Reanimated leaves it still when the system reduces motion. */
export default function Skeleton({ width, height, radius = RADIUS.pill, style }) {
  const backgroundColor = useColor("border");
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return <Animated.View style={[{ width, height, borderRadius: radius, backgroundColor }, style, pulseStyle]} />;
}
