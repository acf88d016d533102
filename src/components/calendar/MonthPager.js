import { useDeferredValue, useEffect } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { getMonthNumber, shiftMonth } from "../../utils/calendar/wallClock";

const DRAG_ACTIVATION_DISTANCE = 12;
// A drag turns the page when it would pass the middle within this time at its final velocity.
const PROJECTION_SECONDS = 0.3;

function MonthPage({ monthNumber, position, width, isCurrent, children }) {
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (monthNumber - position.get()) * width.get() }],
  }));

  return (
    <Animated.View aria-hidden={!isCurrent} style={[!isCurrent && styles.adjacentPage, slideStyle]}>
      {children}
    </Animated.View>
  );
}

/** Shows `renderMonth(month)`, and slides to the adjacent month on a horizontal swipe. */
export default function MonthPager({ month, renderMonth, onShift }) {
  const monthNumber = getMonthNumber(month);
  const width = useSharedValue(useWindowDimensions().width);
  // The month number at the left edge, which is fractional during a slide.
  const position = useSharedValue(monthNumber);

  // The screen opens with one month, and mounts the adjacent ones afterwards.
  const pageOffsets = useDeferredValue(true, false) ? [-1, 0, 1] : [0];

  useEffect(() => {
    // Only adjacent months are mounted, so a longer jump slides in from the nearest of them.
    position.set(clamp(position.get(), monthNumber - 1, monthNumber + 1));
    position.set(withTiming(monthNumber));
  }, [monthNumber, position]);

  const swipeGesture = Gesture.Pan()
    .withTestId("month-swipe")
    .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
    .failOffsetY([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
    .onUpdate((event) => position.set(monthNumber - event.translationX / width.get()))
    .onEnd((event) => {
      const projectedDistance = event.translationX + event.velocityX * PROJECTION_SECONDS;
      const monthCount = clamp(Math.round(-projectedDistance / width.get()), -1, 1);
      position.set(withTiming(monthNumber + monthCount));
      if (monthCount !== 0) scheduleOnRN(onShift, monthCount);
    });

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View style={styles.viewport} onLayout={(event) => width.set(event.nativeEvent.layout.width)}>
        {pageOffsets.map((offset) => (
          <MonthPage
            key={monthNumber + offset}
            monthNumber={monthNumber + offset}
            position={position}
            width={width}
            isCurrent={offset === 0}
          >
            {renderMonth(shiftMonth(month, offset))}
          </MonthPage>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: "hidden" },
  adjacentPage: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "none" },
});
