import { Platform, Pressable, StyleSheet } from "react-native";

// iOS has no trait for a tab, so VoiceOver would read one as plain text.
export const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

/** A Pressable that dims while pressed or disabled. */
export default function Touchable({ role = "button", pressedOpacity = 0.7, disabled, style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && { opacity: pressedOpacity }, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.45 },
});
