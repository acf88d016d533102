import Check from "lucide-react-native/icons/check";
import { StyleSheet, View } from "react-native";

import useThemedStyles from "../../hooks/useThemedStyles";
import { MIN_TOUCH_SIZE } from "../../theme/tokens";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

export default function Checkbox({ label, checked, onChange }) {
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable role="checkbox" aria-checked={checked} onPress={() => onChange(!checked)} style={styles.row}>
      <View style={[styles.box, checked && styles.checkedBox]}>
        {checked ? <Icon icon={Check} size={16} color="onAccent" strokeWidth={2.5} /> : null}
      </View>
      <AppText style={styles.label}>{label}</AppText>
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: { minHeight: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: 10 },
    box: {
      width: 24,
      height: 24,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: 7,
      borderWidth: 2,
      borderColor: colors.textMuted,
    },
    checkedBox: { backgroundColor: colors.accent, borderColor: colors.accent },
    label: { flex: 1 },
  });
