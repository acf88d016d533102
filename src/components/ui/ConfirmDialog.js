import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import Animated, { interpolate, useAnimatedStyle } from "react-native-reanimated";
import { SafeAreaView } from "react-native-safe-area-context";

import useThemedStyles from "../../hooks/useThemedStyles";
import { RADIUS, SPACING } from "../../theme/tokens";
import AppText from "./AppText";
import Button from "./Button";
import IconCircle from "./IconCircle";
import { useOverlayProgress } from "./OverlayLayer";

export default function ConfirmDialog({ title, message, icon, confirmLabel, cancelLabel, destructive, onAnswer }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const progress = useOverlayProgress();
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [0.94, 1]) }],
  }));

  return (
    <SafeAreaView style={styles.container}>
      <Animated.View style={[styles.dialog, entranceStyle]}>
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          {icon ? <IconCircle icon={icon} size={56} color={destructive ? "danger" : "accent"} /> : null}
          <AppText variant="title" role="heading" align="center">
            {title}
          </AppText>
          {message ? (
            <AppText variant="callout" color="textMuted" align="center">
              {message}
            </AppText>
          ) : null}
        </ScrollView>
        <View style={styles.buttons}>
          <Button
            label={confirmLabel}
            variant={destructive ? "destructive" : "primary"}
            onPress={() => onAnswer(true)}
          />
          <Button label={cancelLabel ?? t("cancel")} variant="secondary" onPress={() => onAnswer(false)} />
        </View>
      </Animated.View>
    </SafeAreaView>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    container: {
      flex: 1,
      alignItems: "center",
      justifyContent: "center",
      padding: SPACING.lg,
      pointerEvents: "box-none",
    },
    dialog: {
      width: "100%",
      maxWidth: 340,
      flexShrink: 1,
      padding: SPACING.lg,
      gap: SPACING.lg,
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderWidth: 1,
      borderRadius: RADIUS.sheet,
    },
    content: { alignItems: "center", gap: SPACING.sm, paddingTop: SPACING.xs },
    buttons: { gap: SPACING.sm },
  });
