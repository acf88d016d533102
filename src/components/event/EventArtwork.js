import { Image } from "expo-image";
import { StyleSheet } from "react-native";

import { withAlpha } from "../../theme/tokens";
import BackgroundPanel from "../ui/BackgroundPanel";
import Gradient from "../ui/Gradient";

export const EVENT_ARTWORK_HEIGHT = 136;

const DEFAULT_BACKGROUND_ID = "fireworks";
const SCRIM_COLOR = "#140f24";
// Keeps white text readable on any photo.
const SCRIM_COLORS = [withAlpha(SCRIM_COLOR, 0.72), withAlpha(SCRIM_COLOR, 0.3)];

/** Draws an event's banner behind `children`, or the default artwork when `bannerUri` is null. */
export default function EventArtwork({ bannerUri, children, ...panelProps }) {
  return (
    <BackgroundPanel backgroundId={DEFAULT_BACKGROUND_ID} {...panelProps}>
      {bannerUri ? (
        <>
          <Image source={bannerUri} recyclingKey={bannerUri} accessibilityLabel="" style={styles.layer} />
          <Gradient colors={SCRIM_COLORS} style={styles.layer} />
        </>
      ) : null}
      {children}
    </BackgroundPanel>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, zIndex: -1 },
});
