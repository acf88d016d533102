import { useState } from "react";
import { StyleSheet, View } from "react-native";

import useThemedStyles from "../../hooks/useThemedStyles";
import { RADIUS, SPACING } from "../../theme/tokens";
import AppText from "./AppText";
import CharacterCounter from "./CharacterCounter";
import FieldError from "./FieldError";
import Input from "./Input";
import SectionLabel from "./SectionLabel";

/**
 * A labelled input. `count` and `limit` only draw the counter: a `maxLength` would break Japanese composition.
 * `style` applies to the container and `inputStyle` to the input.
 */
export default function TextField({
  label,
  error,
  hint,
  count,
  limit,
  prefix,
  trailing,
  multiline = false,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.container, style]}>
      <SectionLabel role="none">{label}</SectionLabel>
      <View
        style={[
          styles.field,
          multiline ? styles.column : styles.row,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {prefix ? <AppText color="textMuted">{prefix}</AppText> : null}
        <Input
          aria-label={label}
          multiline={multiline}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[multiline ? styles.multilineInput : styles.singleLineInput, inputStyle]}
          {...inputProps}
        />
        {limit ? <CharacterCounter count={count} limit={limit} style={multiline && styles.multilineCounter} /> : null}
        {trailing}
      </View>
      <FieldError message={error} style={styles.note} />
      {hint && !error ? (
        <AppText variant="caption" color="textMuted" style={styles.note}>
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    container: { gap: SPACING.sm },
    field: {
      gap: 6,
      paddingHorizontal: SPACING.gutter,
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderWidth: 1,
      borderRadius: RADIUS.control,
    },
    row: { flexDirection: "row", alignItems: "center" },
    column: { paddingVertical: SPACING.md },
    focused: { borderColor: colors.accent },
    invalid: { borderColor: colors.danger },
    singleLineInput: { flex: 1, minHeight: 48 },
    multilineInput: { minHeight: 88, lineHeight: 22, textAlignVertical: "top" },
    multilineCounter: { alignSelf: "flex-end" },
    note: { paddingHorizontal: SPACING.xs },
  });
