import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { useTheme } from "../../context/ThemeContext";
import { CATEGORIES, CATEGORY_ICONS } from "../../theme/categories";
import { SPACING } from "../../theme/tokens";
import Chip from "./Chip";

// Leaves part of the previous chip visible when the row scrolls to the selection.
const SCROLL_MARGIN = 64;

function scrollToOffset(scrollView, chipOffset) {
  scrollView?.scrollTo({ x: Math.max(0, chipOffset - SCROLL_MARGIN) });
}

/**
 * Category chips, of which those in the `selected` array are filled. The "scroll" layout includes the screen
 * gutter, and keeps the first selected chip in view.
 */
export default function CategoryPicker({
  selected,
  onSelect,
  categories = CATEGORIES,
  layout = "scroll",
  multiple = false,
  style,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const scrollViewRef = useRef(null);
  const chipOffsetsRef = useRef(new Map());
  const [firstSelected] = selected;

  useEffect(() => {
    if (chipOffsetsRef.current.has(firstSelected)) {
      scrollToOffset(scrollViewRef.current, chipOffsetsRef.current.get(firstSelected));
    }
  }, [firstSelected]);

  function handleChipLayout(category, { x }) {
    chipOffsetsRef.current.set(category, x);
    if (category === firstSelected) {
      scrollToOffset(scrollViewRef.current, x);
    }
  }

  const chips = categories.map((category) => (
    <Chip
      key={category}
      role={multiple ? "checkbox" : "radio"}
      label={t(`categories.${category}`)}
      icon={CATEGORY_ICONS[category]}
      color={colors.categories[category]}
      selected={selected.includes(category)}
      onPress={() => onSelect(category)}
      onLayout={(event) => handleChipLayout(category, event.nativeEvent.layout)}
    />
  ));

  if (layout === "wrap") {
    return <View style={[styles.wrap, style]}>{chips}</View>;
  }
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroll, style]}
      contentContainerStyle={styles.scrollContent}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrap: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  scroll: { flexGrow: 0, flexShrink: 0 },
  scrollContent: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingVertical: 3 },
});
