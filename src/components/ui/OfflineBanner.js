import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useThemedStyles from "../../hooks/useThemedStyles";
import { SPACING } from "../../theme/tokens";
import AppText from "./AppText";
import Icon from "./Icon";
import TextButton from "./TextButton";

/** The strip under a header while its screen shows saved content. The caller decides when it is shown. */
export default function OfflineBanner({ message, icon = WifiOff, onRetry, style }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <View aria-live="polite" style={[styles.banner, style]}>
      <Icon icon={icon} size={16} color="premium" />
      <AppText variant="footnote" style={styles.message}>
        {message ?? t("states.offlineBanner")}
      </AppText>
      {onRetry ? <TextButton label={t("retry")} onPress={() => onRetry()} /> : null}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    banner: {
      flexDirection: "row",
      alignItems: "center",
      gap: SPACING.sm,
      paddingHorizontal: 16,
      paddingVertical: SPACING.sm,
      backgroundColor: colors.surfaceRaised,
    },
    message: { flex: 1 },
  });
