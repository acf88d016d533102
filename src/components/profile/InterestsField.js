import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../theme/tokens";
import AppText from "../ui/AppText";
import CategoryPicker from "../ui/CategoryPicker";
import SectionLabel from "../ui/SectionLabel";

/** Edits the `interests` array of the form that `control` belongs to. */
export default function InterestsField({ control, label, hint }) {
  const { field } = useController({ control, name: "interests" });

  function toggleInterest(category) {
    const others = field.value.filter((interest) => interest !== category);
    field.onChange(field.value.includes(category) ? others : [...others, category]);
  }

  return (
    <View style={styles.field}>
      <SectionLabel>{label}</SectionLabel>
      <CategoryPicker multiple layout="wrap" selected={field.value} onSelect={toggleInterest} />
      {hint ? (
        <AppText variant="caption" color="textMuted" style={styles.hint}>
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  hint: { paddingHorizontal: SPACING.xs },
});
