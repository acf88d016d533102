import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { useServices } from "../../context/ServicesContext";
import useMediaUrl from "../../hooks/useMediaUrl";
import PhotoThumbnail from "./PhotoThumbnail";

/** The story's photos. `progressByPath` is set while they upload. */
export default function PhotoStrip({ control, progressByPath }) {
  const { photoFiles } = useServices();
  const resolveMediaUrl = useMediaUrl();
  const { field } = useController({ control, name: "photos" });
  const photos = field.value;
  if (photos.length === 0) return null;

  function removePhoto(photo) {
    field.onChange(photos.filter((other) => other !== photo));
    if (photo.path) photoFiles.remove(photo.path);
  }

  return (
    <View style={styles.strip}>
      {photos.map((photo, index) => (
        <PhotoThumbnail
          key={photo.path ?? photo.url}
          position={index + 1}
          uri={photo.path ? photoFiles.getUri(photo.path) : resolveMediaUrl(photo.thumbnailUrl)}
          progress={progressByPath && photo.path ? (progressByPath[photo.path] ?? 0) : undefined}
          onRemove={() => removePhoto(photo)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", gap: "2%" },
});
