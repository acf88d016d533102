import { StatusBar } from "expo-status-bar";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { FlatList } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ThemeProvider } from "../../context/ThemeContext";
import { SPACING } from "../../theme/tokens";
import AppText from "../ui/AppText";
import IconButton from "../ui/IconButton";
import { useOverlayProgress } from "../ui/OverlayLayer";
import ZoomablePhoto from "./ZoomablePhoto";

/**
 * The content of a full-screen overlay that pages through `images`. `source` and `placeholder` are expo-image sources.
 * @param {{ images: { source: object, placeholder?: object, width: number, height: number }[] }} props
 */
export default function PhotoViewer({ images, initialIndex, onClose }) {
  const { t } = useTranslation("post");
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const progress = useOverlayProgress();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);

  return (
    <Animated.View style={[styles.viewer, fadeStyle]}>
      <StatusBar style="light" />
      <FlatList
        data={images}
        horizontal
        pagingEnabled
        scrollEnabled={!isZoomed}
        showsHorizontalScrollIndicator={false}
        initialScrollIndex={initialIndex}
        getItemLayout={(_images, index) => ({ index, length: width, offset: width * index })}
        onScroll={(event) => setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
        renderItem={({ item, index }) => (
          <ZoomablePhoto
            image={item}
            label={t("photos.label", { position: index + 1, total: images.length })}
            frame={{ width, height }}
            isZoomed={isZoomed}
            onZoomChange={setIsZoomed}
            onDismiss={onClose}
          />
        )}
      />
      <ThemeProvider preference="dark">
        <View style={[styles.toolbar, { top: insets.top + 10 }]}>
          <IconButton icon={X} label={t("common:close")} onPress={onClose} />
          {images.length > 1 ? <AppText variant="name">{`${pageIndex + 1} / ${images.length}`}</AppText> : null}
        </View>
      </ThemeProvider>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: "black" },
  toolbar: {
    position: "absolute",
    left: SPACING.gutter,
    right: SPACING.lg,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    pointerEvents: "box-none",
  },
});
