import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

import useZoomGesture from "../../hooks/useZoomGesture";

/** One page of the viewer: `image` fitted into `frame`, with its placeholder shown until it loads. */
export default function ZoomablePhoto({ image, label, frame, isZoomed, onZoomChange, onDismiss }) {
  const fitScale = Math.min(frame.width / image.width, frame.height / image.height);
  const size = { width: image.width * fitScale, height: image.height * fitScale };
  const { gesture, transformStyle } = useZoomGesture({ frame, size, isZoomed, onZoomChange, onDismiss });

  return (
    <GestureDetector gesture={gesture} touchAction={isZoomed ? "none" : "pan-x"}>
      <View collapsable={false} style={[styles.page, frame]}>
        <Animated.View style={[styles.photo, transformStyle]}>
          <Image
            accessible
            accessibilityLabel={label}
            source={image.source}
            placeholder={image.placeholder}
            placeholderContentFit="cover"
            allowDownscaling={false}
            style={size}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
  photo: { pointerEvents: "none" },
});
