import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useTheme } from "../../context/ThemeContext";
import { SPACING } from "../../theme/tokens";
import Chip from "../ui/Chip";
import { TAGS } from "./tags";

export default function TagPicker({ value, onChange }) {
  const { t } = useTranslation("calendar");
  const { colors } = useTheme();

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t("editor.tag")}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {Object.entries(TAGS).map(([tag, { icon, getColor }]) => (
        <Chip
          key={tag}
          label={t(`tags.${tag}`)}
          icon={icon}
          color={getColor(colors)}
          selected={tag === value}
          onPress={() => onChange(tag)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.gutter },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
});
