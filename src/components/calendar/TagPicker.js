import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "../../context/ThemeContext";
import useThemedStyles from "../../hooks/useThemedStyles";
import { RADIUS, SPACING } from "../../theme/tokens";
import { CONTROL_MAX_FONT_SCALE } from "../../theme/typography";
import { playLightHaptic } from "../../utils/haptics";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";
import { TAGS } from "./tags";

export default function TagPicker({ value, onChange }) {
  const { t } = useTranslation("calendar");
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);

  function selectTag(tag) {
    playLightHaptic();
    onChange(tag);
  }

  return (
    <View role="radiogroup" aria-label={t("editor.tag")} style={styles.tiles}>
      {Object.entries(TAGS).map(([tag, { icon, getColor }]) => {
        const isSelected = tag === value;
        const color = getColor(colors);
        return (
          <Touchable
            key={tag}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectTag(tag)}
            style={[styles.tile, isSelected && { backgroundColor: color, borderColor: color }]}
          >
            <Icon icon={icon} color={isSelected ? "onAccent" : color} />
            <AppText
              variant="label"
              color={isSelected ? "onAccent" : "text"}
              maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
            >
              {t(`tags.${tag}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    tiles: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
    tile: {
      flexGrow: 1,
      minWidth: "19%",
      alignItems: "center",
      gap: SPACING.xs,
      paddingHorizontal: 6,
      paddingVertical: 10,
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderWidth: 1,
      borderRadius: RADIUS.control,
    },
  });
