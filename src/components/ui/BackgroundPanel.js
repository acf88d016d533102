import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import useMediaUrl from "../../hooks/useMediaUrl";
import { getArtworkPath, getBackground } from "../../theme/backgrounds";
import { RADIUS } from "../../theme/tokens";
import Gradient from "./Gradient";

/** Draws a post background behind `children`. The plain background draws nothing. */
export default function BackgroundPanel({ backgroundId, style, children, ...viewProps }) {
  const resolveMediaUrl = useMediaUrl();
  const { gradient, isPremium } = getBackground(backgroundId);
  return (
    <View style={[styles.panel, style]} {...viewProps}>
      {gradient ? (
        <Gradient colors={gradient} style={styles.layer}>
          {isPremium ? (
            <Image
              source={resolveMediaUrl(getArtworkPath(backgroundId))}
              recyclingKey={backgroundId}
              accessibilityLabel=""
              style={StyleSheet.absoluteFill}
            />
          ) : null}
        </Gradient>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: RADIUS.control, overflow: "hidden", zIndex: 0 },
  layer: { position: "absolute", inset: 0, zIndex: -1, pointerEvents: "none" },
});
