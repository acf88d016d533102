import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../theme/tokens";
import DateTimeButton from "../datePicker/DateTimeButton";
import FieldError from "../ui/FieldError";
import Row from "../ui/Row";

/** The date and time of one end of the event form's period. */
export default function PeriodRow({ control, name, label }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });

  return (
    <View>
      <Row
        title={label}
        trailing={
          <View style={styles.buttons}>
            <DateTimeButton label={label} mode="date" value={field.value} onChange={field.onChange} />
            <DateTimeButton label={label} mode="time" value={field.value} onChange={field.onChange} />
          </View>
        }
      />
      <FieldError message={fieldState.error && t(fieldState.error.message)} style={styles.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexShrink: 1, flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", gap: SPACING.sm },
  error: { paddingBottom: SPACING.md },
});
