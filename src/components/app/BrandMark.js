import { Image } from "expo-image";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { ON_DARK_ARTWORK, SPACING } from "../../theme/tokens";
import Wordmark from "../ui/Wordmark";

// Below this window height, the full size would push the sign-in buttons off the welcome screen.
const COMPACT_HEIGHT = 660;

/** The app icon above the wordmark, for a dark backdrop. */
export default function BrandMark() {
  const isCompact = useWindowDimensions().height < COMPACT_HEIGHT;
  const iconSize = isCompact ? 64 : 96;
  const iconStyle = { width: iconSize, height: iconSize, borderRadius: iconSize / 4 };

  return (
    <View style={styles.container}>
      <View style={[iconStyle, styles.shadow]}>
        <Image source={require("../../../assets/icon.png")} accessibilityLabel="" style={iconStyle} />
      </View>
      <Wordmark size={isCompact ? 36 : 48} color={ON_DARK_ARTWORK} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", gap: SPACING.sm },
  shadow: { boxShadow: "0 12px 36px #00000059" },
});
