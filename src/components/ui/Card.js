import { StyleSheet, View } from "react-native";

import useThemedStyles from "../../hooks/useThemedStyles";
import { RADIUS, SPACING } from "../../theme/tokens";
import Touchable from "./Touchable";

export default function Card({ onPress, style, ...containerProps }) {
  const styles = useThemedStyles(createStyles);
  return onPress ? (
    <Touchable pressedOpacity={0.85} onPress={onPress} style={[styles.card, style]} {...containerProps} />
  ) : (
    <View style={[styles.card, style]} {...containerProps} />
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: {
      paddingHorizontal: SPACING.gutter,
      paddingVertical: SPACING.gutter,
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderWidth: 1,
      borderRadius: RADIUS.card,
    },
  });
