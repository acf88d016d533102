import { Image } from "expo-image";
import ImageIcon from "lucide-react-native/icons/image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { useServices } from "../../context/ServicesContext";
import useMediaUrl from "../../hooks/useMediaUrl";
import useThemedStyles from "../../hooks/useThemedStyles";
import { selectToken } from "../../store/sessionSlice";
import { RADIUS } from "../../theme/tokens";
import Icon from "../ui/Icon";

const DEFAULT_ASPECT_RATIO = 3 / 2;
const MIN_ASPECT_RATIO = 3 / 4;

/** An entry's photo at its own ratio: the file when this device has it, otherwise the server's private copy. */
export default function EntryPhoto({ path, url }) {
  const { t } = useTranslation("calendar");
  const styles = useThemedStyles(createStyles);
  const { photoFiles } = useServices();
  const resolveMediaUrl = useMediaUrl();
  const token = useSelector(selectToken);
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);

  const source = path
    ? { uri: photoFiles.getUri(path) }
    : { uri: resolveMediaUrl(url), headers: { Authorization: `Bearer ${token}` } };

  return (
    <View style={[styles.frame, { aspectRatio }]}>
      <Icon icon={ImageIcon} size={28} color="textMuted" />
      <Image
        source={source}
        accessible
        accessibilityLabel={t("day.photo")}
        onLoad={({ source: { width, height } }) => setAspectRatio(Math.max(MIN_ASPECT_RATIO, width / height))}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    frame: {
      alignItems: "center",
      justifyContent: "center",
      overflow: "hidden",
      borderRadius: RADIUS.control,
      backgroundColor: colors.surfaceRaised,
    },
  });
