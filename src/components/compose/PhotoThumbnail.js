import { Image } from "expo-image";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useThemedStyles from "../../hooks/useThemedStyles";
import { ON_DARK_ARTWORK, PALETTES, RADIUS, SPACING, withAlpha } from "../../theme/tokens";
import IconButton from "../ui/IconButton";

/** `progress` is the upload's fraction, and undefined while the photo can still be removed. */
export default function PhotoThumbnail({ uri, position, progress, onRemove }) {
  const { t } = useTranslation("compose");
  const styles = useThemedStyles(createStyles);
  const percent = Math.round(progress * 100);

  return (
    <View style={styles.thumbnail}>
      <Image source={uri} accessibilityLabel={t("photos.label", { position })} style={styles.image} />
      {progress === undefined ? (
        <IconButton
          icon={X}
          variant="plain"
          size={26}
          iconSize={15}
          color={ON_DARK_ARTWORK}
          label={t("photos.remove", { position })}
          onPress={onRemove}
          style={styles.removeButton}
        />
      ) : (
        <View
          accessible
          role="progressbar"
          aria-label={t("photos.uploading", { position })}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.scrim}
        >
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${percent}%` }]} />
          </View>
        </View>
      )}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    // Four thumbnails and the strip's three gaps fill the width.
    thumbnail: { width: "23.5%", aspectRatio: 1 },
    image: { flex: 1, borderRadius: RADIUS.control, backgroundColor: colors.surfaceRaised },
    removeButton: { position: "absolute", top: 4, right: 4, backgroundColor: PALETTES.dark.backdrop },
    scrim: {
      position: "absolute",
      inset: 0,
      justifyContent: "center",
      padding: SPACING.md,
      borderRadius: RADIUS.control,
      backgroundColor: PALETTES.dark.backdrop,
    },
    track: {
      height: 5,
      overflow: "hidden",
      borderRadius: RADIUS.pill,
      backgroundColor: withAlpha(ON_DARK_ARTWORK, 0.3),
    },
    bar: { flex: 1, backgroundColor: ON_DARK_ARTWORK },
  });
