import { StyleSheet } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import useThemedStyles from "../../hooks/useThemedStyles";
import { RADIUS, SPACING } from "../../theme/tokens";
import AppText from "./AppText";
import Icon from "./Icon";
import TextButton from "./TextButton";

// Clears the tab bar and a screen's pinned footer.
const BOTTOM_OFFSET = 84;

export default function Toast({ message, icon, action, onDismiss }) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();

  function runAction() {
    onDismiss();
    action.onPress();
  }

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[
        styles.container,
        { bottom: insets.bottom + BOTTOM_OFFSET },
        action ? styles.interactive : styles.passive,
      ]}
    >
      <Animated.View role="alert" entering={FadeInDown.duration(180)} style={styles.toast}>
        {icon ? <Icon icon={icon} size={18} color="background" /> : null}
        <AppText variant="footnoteStrong" color="background" style={styles.message}>
          {message}
        </AppText>
        {action ? <TextButton label={action.label} color="accentInverse" onPress={runAction} /> : null}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    container: { position: "absolute", left: SPACING.lg, right: SPACING.lg, alignItems: "center" },
    interactive: { pointerEvents: "box-none" },
    passive: { pointerEvents: "none" },
    toast: {
      width: "100%",
      maxWidth: 480,
      flexDirection: "row",
      alignItems: "center",
      gap: 10,
      paddingHorizontal: 16,
      paddingVertical: SPACING.md,
      borderRadius: RADIUS.control,
      backgroundColor: colors.text,
      boxShadow: "0 6px 16px rgba(0, 0, 0, 0.25)",
    },
    message: { flex: 1 },
  });
