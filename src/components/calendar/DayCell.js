import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "../../context/ThemeContext";
import useCalendarFormat from "../../hooks/useCalendarFormat";
import useThemedStyles from "../../hooks/useThemedStyles";
import { RADIUS } from "../../theme/tokens";
import { CONTROL_MAX_FONT_SCALE } from "../../theme/typography";
import { getDayOfMonth } from "../../utils/calendar/wallClock";
import AppText from "../ui/AppText";
import Touchable from "../ui/Touchable";
import { TAGS } from "./tags";

const CIRCLE_SIZE = 32;
const DOT_SIZE = 5;

/** A day of the month grid, with one dot for each tag among its `entries`. */
export default function DayCell({ date, entries = [], isToday, isSelected, onSelect }) {
  const { t } = useTranslation("calendar");
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const formatDate = useCalendarFormat();

  const tags = Object.keys(TAGS).filter((tag) => entries.some((entry) => entry.tag === tag));
  const label = [
    formatDate(date, "fullDay"),
    isToday && t("grid.today"),
    entries.length > 0 && t("grid.entryCount", { count: entries.length }),
  ];

  return (
    <Touchable
      aria-label={label.filter(Boolean).join(", ")}
      aria-selected={isSelected}
      onPress={() => onSelect(date)}
      style={styles.cell}
    >
      <View style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}>
        <AppText
          variant={isSelected ? "name" : "callout"}
          color={isSelected ? "onAccent" : "text"}
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        >
          {getDayOfMonth(date)}
        </AppText>
      </View>
      <View style={styles.dots}>
        {tags.map((tag) => (
          <View key={tag} testID={`dot-${tag}`} style={[styles.dot, { backgroundColor: TAGS[tag].getColor(colors) }]} />
        ))}
      </View>
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    cell: { flex: 1, alignItems: "center", gap: 1, paddingTop: 3, paddingBottom: 5 },
    circle: {
      width: CIRCLE_SIZE,
      height: CIRCLE_SIZE,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: RADIUS.pill,
      borderWidth: 1.5,
      borderColor: "transparent",
    },
    today: { borderColor: colors.accent },
    selected: { backgroundColor: colors.accent },
    dots: { height: DOT_SIZE, flexDirection: "row", gap: 2 },
    dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADIUS.pill },
  });
