import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import useThemedStyles from "../../hooks/useThemedStyles";
import { RADIUS, SPACING, withAlpha } from "../../theme/tokens";
import AppText from "./AppText";
import { useOverlayProgress } from "./OverlayLayer";
import Touchable from "./Touchable";

const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY = 900;
const DRAG_ACTIVATION_DISTANCE = 6;
const TOP_DRAG_AREA = { top: 0, height: 64 };

export default function SheetPanel({ title, footer, isContentDraggable, onClose, children }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const progress = useOverlayProgress();
  const panelHeight = useSharedValue(windowHeight);
  const dragDistance = useSharedValue(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isScrollable = Math.round(contentHeight) > Math.round(viewportHeight);

  const dragGesture = Gesture.Pan()
    .withTestId("sheet-drag")
    .hitSlop(isContentDraggable && !isScrollable ? 0 : TOP_DRAG_AREA)
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate((event) => dragDistance.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onClose);
      }
      dragDistance.set(withTiming(0));
    });

  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * panelHeight.get() + dragDistance.get() }],
  }));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, { paddingTop: insets.top + SPACING.md }]}
    >
      <GestureDetector gesture={dragGesture}>
        <Animated.View
          onLayout={(event) => panelHeight.set(event.nativeEvent.layout.height)}
          style={[styles.panel, { paddingBottom: insets.bottom + SPACING.gutter }, slideStyle]}
        >
          <Touchable aria-label={t("close")} onPress={onClose} hitSlop={SPACING.sm} style={styles.handle}>
            <View style={styles.grabber} />
          </Touchable>
          {title ? (
            <AppText variant="title" role="heading" style={styles.title}>
              {title}
            </AppText>
          ) : null}
          <ScrollView
            bounces={false}
            onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
            onContentSizeChange={(_width, height) => setContentHeight(height)}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </GestureDetector>
    </KeyboardAvoidingView>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    container: { flex: 1, justifyContent: "flex-end", alignItems: "center", pointerEvents: "box-none" },
    panel: {
      width: "100%",
      maxWidth: 560,
      flexShrink: 1,
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderWidth: 1,
      borderBottomWidth: 0,
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
    },
    handle: { height: 28, alignItems: "center", paddingTop: 10 },
    grabber: { width: 40, height: 4, borderRadius: RADIUS.pill, backgroundColor: withAlpha(colors.textMuted, 0.35) },
    title: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
    content: { paddingHorizontal: SPACING.lg, gap: SPACING.md },
    footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.gutter, gap: SPACING.sm },
  });
