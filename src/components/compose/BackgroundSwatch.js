import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useThemedStyles from "../../hooks/useThemedStyles";
import { getBackground } from "../../theme/backgrounds";
import { PALETTES, RADIUS, withAlpha } from "../../theme/tokens";
import AppText from "../ui/AppText";
import BackgroundPanel from "../ui/BackgroundPanel";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";

export default function BackgroundSwatch({ backgroundId, isSelected, isLocked, onPress }) {
  const { t } = useTranslation("compose");
  const styles = useThemedStyles(createStyles);
  const name = t(`backgrounds.names.${backgroundId}`);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={isLocked ? t("backgrounds.lockedLabel", { name }) : name}
      onPress={onPress}
      style={[styles.ring, isSelected && styles.selectedRing]}
    >
      <BackgroundPanel backgroundId={backgroundId} style={styles.swatch}>
        {isLocked ? (
          <View style={styles.lock}>
            <Icon icon={Lock} size={13} color={PALETTES.dark.premium} />
          </View>
        ) : (
          <AppText variant="name" color={getBackground(backgroundId).textColor} allowFontScaling={false}>
            {t("backgrounds.sample")}
          </AppText>
        )}
      </BackgroundPanel>
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    ring: { padding: 2, borderWidth: 2, borderColor: "transparent", borderRadius: 16 },
    selectedRing: { borderColor: colors.accent },
    swatch: {
      width: 50,
      height: 62,
      alignItems: "center",
      justifyContent: "center",
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderWidth: 1,
      borderRadius: 12,
    },
    // The lock lies on artwork, which is the same in both themes.
    lock: { padding: 7, borderRadius: RADIUS.pill, backgroundColor: withAlpha(PALETTES.dark.background, 0.8) },
  });
