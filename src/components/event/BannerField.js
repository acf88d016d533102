import ImagePlus from "lucide-react-native/icons/image-plus";
import X from "lucide-react-native/icons/x";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "../../theme/tokens";
import PhotoPermissionBanner from "../photo/PhotoPermissionBanner";
import IconButton from "../ui/IconButton";
import EventArtwork, { EVENT_ARTWORK_HEIGHT } from "./EventArtwork";
import EventHeadline from "./EventHeadline";

/** Previews the event form's title on its banner. `banner` is the result of `usePhotoField`. */
export default function BannerField({ control, banner }) {
  const { t } = useTranslation("events");
  const title = useWatch({ control, name: "title" });

  return (
    <>
      <EventArtwork bannerUri={banner.previewUri} style={styles.artwork}>
        <View style={styles.actions}>
          <IconButton
            icon={ImagePlus}
            label={t(banner.previewUri ? "editor.changeBanner" : "editor.addBanner")}
            loading={banner.isPicking}
            onPress={banner.pickPhoto}
          />
          {banner.previewUri ? (
            <IconButton icon={X} label={t("editor.removeBanner")} onPress={banner.removePhoto} />
          ) : null}
        </View>
        <EventHeadline label={t("eventTitle")} title={title.trim() || t("editor.title")} numberOfLines={2} />
      </EventArtwork>
      {banner.isDenied ? <PhotoPermissionBanner /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  artwork: {
    minHeight: EVENT_ARTWORK_HEIGHT,
    justifyContent: "space-between",
    padding: SPACING.gutter,
    borderRadius: RADIUS.card,
  },
  actions: { flexDirection: "row", justifyContent: "flex-end", gap: SPACING.sm },
});
