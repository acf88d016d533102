import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import useThemedStyles from "../../hooks/useThemedStyles";
import { SPACING } from "../../theme/tokens";

// Space kept between a focused input and the keyboard, besides the pinned footer, for the field's error.
const FOCUSED_INPUT_MARGIN = 56;

/**
 * The frame of a screen. With `scroll`, `children` are laid out in a padded scroll view that follows the focused
 * input. `footer` is pinned above the keyboard and the home indicator.
 */
export default function Screen({ header, footer, scroll = false, scrollRef, contentStyle, footerStyle, children }) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const footerView = footer ? (
    <View
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      style={[styles.footer, { paddingBottom: insets.bottom + 10 }, footerStyle]}
    >
      {footer}
    </View>
  ) : null;

  // The scroll view makes room for the keyboard itself, so only the footer moves.
  if (scroll) {
    const paddingBottom = footer ? SPACING.gutter : insets.bottom + SPACING.xl;
    return (
      <View style={styles.screen}>
        {header}
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={FOCUSED_INPUT_MARGIN + (footer ? footerHeight - insets.bottom : 0)}
          keyboardShouldPersistTaps="handled"
          style={styles.content}
          contentContainerStyle={[styles.scrollContent, { paddingBottom }, contentStyle]}
        >
          {children}
        </KeyboardAwareScrollView>
        <KeyboardStickyView offset={{ opened: insets.bottom }}>{footerView}</KeyboardStickyView>
      </View>
    );
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Boolean(footer)}
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      {header}
      <View style={[styles.content, contentStyle]}>{children}</View>
      {footerView}
    </KeyboardAvoidingView>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    content: { flex: 1 },
    scrollContent: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.md },
    footer: {
      gap: SPACING.sm,
      paddingHorizontal: SPACING.gutter,
      paddingTop: 10,
      backgroundColor: colors.background,
      borderTopColor: colors.border,
      borderTopWidth: 1,
    },
  });
