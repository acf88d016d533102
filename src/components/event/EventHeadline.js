import { StyleSheet, View } from "react-native";

import { ON_DARK_ARTWORK } from "../../theme/tokens";
import AppText from "../ui/AppText";

const LABEL_COLOR = "#ffe2a6";

/** An event's title under a small label, in the colours for its artwork. */
export default function EventHeadline({ label, title, ...titleProps }) {
  return (
    <View style={styles.headline}>
      <AppText variant="label" color={LABEL_COLOR} style={styles.label}>
        {label}
      </AppText>
      <AppText variant="heading" color={ON_DARK_ARTWORK} {...titleProps}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { flexShrink: 1, gap: 2 },
  label: { textTransform: "uppercase", letterSpacing: 0.6 },
});
