import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import { ON_DARK_ARTWORK, SPACING } from "../../theme/tokens";
import Wordmark from "../ui/Wordmark";

/** The app icon above the wordmark, for a dark backdrop. */
export default function BrandMark() {
  return (
    <View style={styles.container}>
      <View style={styles.shadow}>
        <Image source={require("../../../assets/icon.png")} accessibilityLabel="" style={styles.icon} />
      </View>
      <Wordmark size={48} color={ON_DARK_ARTWORK} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", gap: SPACING.sm },
  shadow: { borderRadius: 24, boxShadow: "0 12px 36px #00000059" },
  icon: { width: 96, height: 96, borderRadius: 24 },
});
