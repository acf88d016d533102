import { Image } from "expo-image";
import ImageIcon from "lucide-react-native/icons/image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { useServices } from "../../context/ServicesContext";
import useMediaUrl from "../../hooks/useMediaUrl";
import useThemedStyles from "../../hooks/useThemedStyles";
import { selectToken } from "../../store/sessionSlice";
import { RADIUS } from "../../theme/tokens";
import PhotoViewer from "../photo/PhotoViewer";
import Icon from "../ui/Icon";
import Overlay from "../ui/Overlay";
import Touchable from "../ui/Touchable";

const SIZE_BEFORE_LOAD = { width: 3, height: 2 };
const MIN_ASPECT_RATIO = 3 / 4;

/** An entry's photo at its own ratio: the file when this device has it, otherwise the server's private copy. */
export default function EntryPhoto({ path, url }) {
  const { t } = useTranslation("calendar");
  const styles = useThemedStyles(createStyles);
  const { photoFiles } = useServices();
  const resolveMediaUrl = useMediaUrl();
  const token = useSelector(selectToken);
  const [size, setSize] = useState(SIZE_BEFORE_LOAD);
  const [isViewerVisible, setIsViewerVisible] = useState(false);

  const source = path
    ? { uri: photoFiles.getUri(path) }
    : { uri: resolveMediaUrl(url), headers: { Authorization: `Bearer ${token}` } };

  const closeViewer = () => setIsViewerVisible(false);

  return (
    <>
      <Touchable
        aria-label={t("day.photo")}
        onPress={() => setIsViewerVisible(true)}
        style={[styles.frame, { aspectRatio: Math.max(MIN_ASPECT_RATIO, size.width / size.height) }]}
      >
        <Icon icon={ImageIcon} size={28} color="textMuted" />
        <Image
          source={source}
          accessibilityLabel=""
          onLoad={({ source: { width, height } }) => setSize({ width, height })}
          style={StyleSheet.absoluteFill}
        />
      </Touchable>
      {isViewerVisible ? (
        <Overlay onClose={closeViewer}>
          <PhotoViewer images={[{ source, ...size }]} initialIndex={0} onClose={closeViewer} />
        </Overlay>
      ) : null}
    </>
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
