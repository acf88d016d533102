import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ON_DARK_ARTWORK, SPACING } from "../../theme/tokens";
import { CONTROL_MAX_FONT_SCALE } from "../../theme/typography";
import AppText from "../ui/AppText";
import CoverGradient from "./CoverGradient";

/** The top of the cover, which stays in place with its buttons while the profile scrolls. */
export default function ProfileBar({ title, leading, trailing }) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <CoverGradient style={{ paddingTop: insets.top }}>
      {isFocused ? <StatusBar style="light" /> : null}
      <View style={styles.row}>
        {leading}
        <AppText
          variant="title"
          color={ON_DARK_ARTWORK}
          numberOfLines={1}
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        {trailing}
      </View>
    </CoverGradient>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 58, flexDirection: "row", alignItems: "center", gap: SPACING.md, paddingHorizontal: 16 },
  title: { flex: 1 },
});
