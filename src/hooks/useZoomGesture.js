import { Gesture } from "react-native-gesture-handler";
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const DISMISS_DISTANCE = 120;
const DIRECTION_THRESHOLD = 12;

/** Limits `offset` so that content of `contentLength` leaves no gap that it could fill in `frameLength`. */
function clampOffset(offset, contentLength, frameLength) {
  "worklet";
  const maxOffset = Math.max(0, (contentLength - frameLength) / 2);
  return clamp(offset, -maxOffset, maxOffset);
}

/**
 * Pinch and double tap zoom content of `size`, centred in `frame`. A drag moves it while `isZoomed`, and a vertical
 * drag dismisses it otherwise.
 */
export default function useZoomGesture({ frame, size, isZoomed, onZoomChange, onDismiss }) {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  /** Returns the transform at `nextScale` that keeps the content under the frame's point (`x`, `y`) in place. */
  function getZoomedTransform(nextScale, x, y) {
    "worklet";
    const ratio = nextScale / scale.get();
    const focalX = x - frame.width / 2;
    const focalY = y - frame.height / 2;
    return {
      x: clampOffset(focalX - (focalX - offsetX.get()) * ratio, size.width * nextScale, frame.width),
      y: clampOffset(focalY - (focalY - offsetY.get()) * ratio, size.height * nextScale, frame.height),
    };
  }

  const pinch = Gesture.Pinch()
    .onChange((event) => {
      const nextScale = clamp(scale.get() * event.scaleChange, 1, MAX_SCALE);
      const { x, y } = getZoomedTransform(nextScale, event.focalX, event.focalY);
      scale.set(nextScale);
      offsetX.set(x);
      offsetY.set(y);
    })
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));

  const doubleTap = Gesture.Tap()
    .withTestId("photo-double-tap")
    .numberOfTaps(2)
    .onStart((event) => {
      const nextScale = isZoomed ? 1 : DOUBLE_TAP_SCALE;
      const { x, y } = getZoomedTransform(nextScale, event.x, event.y);
      scale.set(withTiming(nextScale));
      offsetX.set(withTiming(x));
      offsetY.set(withTiming(y));
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const move = Gesture.Pan()
    .enabled(isZoomed)
    .maxPointers(1)
    .onChange((event) => {
      offsetX.set(clampOffset(offsetX.get() + event.changeX, size.width * scale.get(), frame.width));
      offsetY.set(clampOffset(offsetY.get() + event.changeY, size.height * scale.get(), frame.height));
    });

  const dismiss = Gesture.Pan()
    .withTestId("photo-dismiss")
    .enabled(!isZoomed)
    .maxPointers(1)
    .activeOffsetY([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
    .failOffsetX([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
    .onChange((event) => offsetY.set(event.translationY))
    .onEnd((event) => {
      if (Math.abs(event.translationY) > DISMISS_DISTANCE) {
        scheduleOnRN(onDismiss);
      } else {
        offsetY.set(withTiming(0));
      }
    });

  const transformStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));

  return { gesture: Gesture.Race(pinch, doubleTap, move, dismiss), transformStyle };
}
