import { StyleSheet } from "react-native";

import { SPACING } from "../../theme/tokens";
import AppText from "./AppText";

export default function SectionLabel({ style, ...textProps }) {
  return <AppText role="heading" variant="label" color="textMuted" style={[styles.label, style]} {...textProps} />;
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs, letterSpacing: 0.6, textTransform: "uppercase" },
});
