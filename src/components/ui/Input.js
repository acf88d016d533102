import { StyleSheet, TextInput } from "react-native";

import { useTheme } from "../../context/ThemeContext";

/** A borderless TextInput in the theme's colours, for a container that draws the field. */
export default function Input({ style, ...inputProps }) {
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      keyboardAppearance={scheme}
      style={[styles.input, { color: colors.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, fontSize: 16 },
});
