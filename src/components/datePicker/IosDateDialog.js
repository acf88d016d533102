import DateTimePicker from "@react-native-community/datetimepicker";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useTheme } from "../../context/ThemeContext";
import DateInputSheet from "./DateInputSheet";

export default function IosDateDialog({ mode, ...sheetProps }) {
  const { colors, scheme } = useTheme();
  const { i18n } = useTranslation();

  return (
    <DateInputSheet
      {...sheetProps}
      renderInput={(value, onChange) => (
        <DateTimePicker
          mode={mode}
          display={mode === "date" ? "inline" : "spinner"}
          value={value}
          onValueChange={(_event, selectedValue) => onChange(selectedValue)}
          locale={i18n.language}
          themeVariant={scheme}
          accentColor={colors.accent}
          style={styles.picker}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: "center" },
});
