import { useState } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { useServices } from "../../context/ServicesContext";
import useFormat from "../../hooks/useFormat";
import useThemedStyles from "../../hooks/useThemedStyles";
import { RADIUS, SPACING } from "../../theme/tokens";
import AppText from "../ui/AppText";
import Touchable from "../ui/Touchable";

const FORMAT_PATTERNS = { date: "PP", time: "H:mm" };

/**
 * Shows the date or the time of `value`, and opens the system picker to change that part of it.
 *
 * @param {{label: string, mode: "date" | "time", value: Date, onChange: (value: Date) => void}} props
 */
export default function DateTimeButton({ label, mode, value, onChange }) {
  const styles = useThemedStyles(createStyles);
  const { datePicker } = useServices();
  const { formatDate } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const text = formatDate(value, FORMAT_PATTERNS[mode]);

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Touchable aria-label={`${label}, ${text}`} hitSlop={SPACING.xs} style={styles.button} onPress={openPicker}>
        <AppText variant="callout" color={isOpen ? "accent" : "text"}>
          {text}
        </AppText>
      </Touchable>
      <datePicker.Dialog
        visible={isOpen}
        title={label}
        mode={mode}
        value={value}
        onConfirm={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    button: {
      minHeight: 36,
      justifyContent: "center",
      paddingHorizontal: SPACING.md,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.surfaceRaised,
    },
  });
