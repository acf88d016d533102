import { StyleSheet, View } from "react-native";

import { useColor } from "../../context/ThemeContext";
import { RADIUS } from "../../theme/tokens";

/** The mark of a radio option. The row around it carries the role and the state. */
export default function RadioIndicator({ selected, color = "accent" }) {
  const borderColor = useColor(selected ? color : "textMuted");
  return <View style={[styles.ring, { borderColor, borderWidth: selected ? 7 : 2 }]} />;
}

const styles = StyleSheet.create({
  ring: { width: 22, height: 22, borderRadius: RADIUS.pill },
});
