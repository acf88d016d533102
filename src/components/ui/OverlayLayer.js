import { createContext, use, useEffect, useLayoutEffect } from "react";
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet, View } from "react-native";
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import useThemedStyles from "../../hooks/useThemedStyles";

const TRANSITION = { duration: 220, easing: Easing.out(Easing.cubic) };

const ProgressContext = createContext(null);

/** Returns the enclosing layer's transition as a shared value: 0 when closed, 1 when open. */
export function useOverlayProgress() {
  return use(ProgressContext);
}

/** One entry of the overlay host: its backdrop, transition and Android back handling. */
export default function OverlayLayer({ layer, isTop, onExited }) {
  const { id, content, isOpen, onClose } = layer;
  const styles = useThemedStyles(createStyles);
  const progress = useSharedValue(0);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  useEffect(() => {
    progress.set(withTiming(isOpen ? 1 : 0, TRANSITION));
    if (!isOpen) {
      const timer = setTimeout(() => onExited(id), TRANSITION.duration);
      return () => clearTimeout(timer);
    }
  }, [id, isOpen, onExited, progress]);

  useEffect(() => {
    if (isTop && Platform.OS === "android") {
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }
  }, [isTop, onClose]);

  return (
    <View
      role="dialog"
      aria-modal={isTop}
      aria-hidden={!isTop}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
      </Animated.View>
      <ProgressContext value={progress}>{content}</ProgressContext>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    backdrop: { flex: 1, backgroundColor: colors.backdrop },
    closing: { pointerEvents: "none" },
  });
