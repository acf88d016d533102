import { useNavigation } from "@react-navigation/native";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import useEntitlement from "../../hooks/useEntitlement";
import { BACKGROUNDS } from "../../theme/backgrounds";
import { SPACING } from "../../theme/tokens";
import { playLightHaptic } from "../../utils/haptics";
import SectionLabel from "../ui/SectionLabel";
import BackgroundSwatch from "./BackgroundSwatch";

/** `unlockedId` is the background of the post being edited, which it keeps after premium lapses. */
export default function BackgroundPicker({ control, unlockedId }) {
  const { t } = useTranslation("compose");
  const navigation = useNavigation();
  const { isPremium } = useEntitlement();
  const { field } = useController({ control, name: "backgroundId" });

  function selectBackground(id) {
    playLightHaptic();
    field.onChange(id);
  }

  return (
    <View style={styles.section}>
      <SectionLabel>{t("backgrounds.title")}</SectionLabel>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.listContent}
      >
        {Object.entries(BACKGROUNDS).map(([id, background]) => {
          const isLocked = background.isPremium && !isPremium && id !== unlockedId;
          return (
            <BackgroundSwatch
              key={id}
              backgroundId={id}
              isSelected={id === field.value}
              isLocked={isLocked}
              onPress={() => (isLocked ? navigation.navigate("Premium") : selectBackground(id))}
            />
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  list: { marginHorizontal: -SPACING.gutter },
  listContent: { paddingHorizontal: SPACING.gutter },
});
