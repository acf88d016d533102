import { Image } from "expo-image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useMediaUrl from "../../hooks/useMediaUrl";
import useThemedStyles from "../../hooks/useThemedStyles";
import { RADIUS } from "../../theme/tokens";
import Overlay from "../ui/Overlay";
import Touchable from "../ui/Touchable";
import PhotoViewer from "./PhotoViewer";

const GAP = 3;
const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 3;

/** By photo count, the photo indices in each column. */
const COLUMNS = {
  1: [[0]],
  2: [[0], [1]],
  3: [[0], [1, 2]],
  4: [
    [0, 2],
    [1, 3],
  ],
};

function getAspectRatio(images) {
  if (images.length > 1) return images.length === 2 ? 16 / 10 : 4 / 3;
  const [{ width, height }] = images;
  return Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, width / height));
}

/**
 * One to four list-size photos, each of which opens the viewer.
 * @param {{ images: import("../../api/generated/types").Image[] }} props
 */
export default function PhotoGrid({ images }) {
  const { t } = useTranslation("post");
  const styles = useThemedStyles(createStyles);
  const resolveMediaUrl = useMediaUrl();
  const [viewer, setViewer] = useState(null);
  const closeViewer = () => setViewer(null);

  function openViewer(initialIndex) {
    const viewerImages = images.map(({ url, thumbnail_url: thumbnailUrl, width, height }) => ({
      source: { uri: resolveMediaUrl(url) },
      placeholder: { uri: resolveMediaUrl(thumbnailUrl) },
      width,
      height,
    }));
    setViewer({ images: viewerImages, initialIndex });
  }

  return (
    <View style={[styles.grid, { aspectRatio: getAspectRatio(images) }]}>
      {COLUMNS[images.length].map((indices, columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          {indices.map((index) => (
            <Touchable
              key={index}
              aria-label={t("photos.label", { position: index + 1, total: images.length })}
              onPress={() => openViewer(index)}
              style={styles.cell}
            >
              <Image
                source={resolveMediaUrl(images[index].thumbnail_url)}
                recyclingKey={images[index].url}
                transition={150}
                accessibilityLabel=""
                style={StyleSheet.absoluteFill}
              />
            </Touchable>
          ))}
        </View>
      ))}
      {viewer ? (
        <Overlay onClose={closeViewer}>
          <PhotoViewer {...viewer} onClose={closeViewer} />
        </Overlay>
      ) : null}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    grid: { width: "100%", flexDirection: "row", gap: GAP, borderRadius: RADIUS.control, overflow: "hidden" },
    column: { flex: 1, gap: GAP },
    cell: { flex: 1, backgroundColor: colors.surfaceRaised },
  });
