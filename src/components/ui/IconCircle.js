import { StyleSheet, View } from "react-native";

import useThemedStyles from "../../hooks/useThemedStyles";
import { RADIUS } from "../../theme/tokens";
import Icon from "./Icon";

export default function IconCircle({ icon, color = "accent", size = 34 }) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[styles.circle, { width: size, height: size }]}>
      <Icon icon={icon} color={color} size={Math.round(size / 2)} />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    circle: {
      alignItems: "center",
      justifyContent: "center",
      borderRadius: RADIUS.pill,
      backgroundColor: colors.surfaceRaised,
    },
  });
