import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useThemedStyles from "../../hooks/useThemedStyles";
import { BACKGROUNDS } from "../../theme/backgrounds";
import { RADIUS, SPACING } from "../../theme/tokens";
import { playLightHaptic } from "../../utils/haptics";
import AppText from "../ui/AppText";
import BackgroundPanel from "../ui/BackgroundPanel";
import Touchable from "../ui/Touchable";

const PREMIUM_IDS = Object.keys(BACKGROUNDS).filter((id) => BACKGROUNDS[id].isPremium);

// In drawing order, so that the centre card is on top.
const CARD_LAYOUTS = [
  { indexOffset: 1, transform: [{ translateX: -82 }, { translateY: 6 }, { rotate: "-11deg" }, { scale: 0.92 }] },
  { indexOffset: 3, transform: [{ translateX: 82 }, { translateY: 6 }, { rotate: "11deg" }, { scale: 0.92 }] },
  { indexOffset: 0, transform: [] },
];

/** Three of the premium backgrounds. Each tap brings the next one to the front. */
export default function BackgroundShowcase() {
  const { t } = useTranslation("premium");
  const styles = useThemedStyles(createStyles);
  const [frontIndex, setFrontIndex] = useState(0);
  const frontName = t(`compose:backgrounds.names.${PREMIUM_IDS[frontIndex]}`);

  function showNextBackground() {
    playLightHaptic();
    setFrontIndex((frontIndex + 1) % PREMIUM_IDS.length);
  }

  return (
    <Touchable
      aria-label={t("showcaseLabel", { name: frontName })}
      onPress={showNextBackground}
      style={styles.showcase}
    >
      <View style={styles.cards}>
        {CARD_LAYOUTS.map(({ indexOffset, transform }) => {
          const id = PREMIUM_IDS[(frontIndex + indexOffset) % PREMIUM_IDS.length];
          return (
            <BackgroundPanel key={id} backgroundId={id} style={[styles.card, { transform }]}>
              <AppText variant="heading" color={BACKGROUNDS[id].textColor} align="center" allowFontScaling={false}>
                {indexOffset === 0 ? frontName : t("compose:backgrounds.sample")}
              </AppText>
            </BackgroundPanel>
          );
        })}
      </View>
      <View style={styles.dots}>
        {PREMIUM_IDS.map((id, index) => (
          <View key={id} style={[styles.dot, index === frontIndex && styles.currentDot]} />
        ))}
      </View>
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    showcase: { alignItems: "center", gap: 10, paddingTop: SPACING.xs },
    cards: { width: 122, height: 138 },
    card: {
      position: "absolute",
      inset: 0,
      justifyContent: "center",
      borderColor: colors.border,
      borderWidth: 1,
      borderRadius: RADIUS.card,
    },
    dots: { flexDirection: "row", gap: 5 },
    dot: { width: 5, height: 5, borderRadius: RADIUS.pill, backgroundColor: colors.textMuted, opacity: 0.4 },
    currentDot: { width: 14, backgroundColor: colors.premium, opacity: 1 },
  });
