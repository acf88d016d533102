import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../theme/tokens";
import PhotoPermissionBanner from "../photo/PhotoPermissionBanner";
import AppText from "../ui/AppText";
import Avatar from "../ui/Avatar";
import Button from "../ui/Button";

/** `photo` is the result of `usePhotoField`. */
export default function AvatarField({ user, photo }) {
  const { t } = useTranslation("profile");

  return (
    <>
      <View style={styles.field}>
        <Avatar user={{ ...user, avatar_url: null }} uri={photo.previewUri} size={96} />
        <View style={styles.buttons}>
          <Button
            size="small"
            variant="secondary"
            label={t(photo.previewUri ? "edit.changePhoto" : "edit.addPhoto")}
            loading={photo.isPicking}
            onPress={photo.pickPhoto}
          />
          {photo.previewUri ? (
            <Button size="small" variant="secondary" label={t("edit.removePhoto")} onPress={photo.removePhoto} />
          ) : null}
        </View>
        <AppText variant="caption" color="textMuted" align="center">
          {t("edit.photoHint")}
        </AppText>
      </View>
      {photo.isDenied ? <PhotoPermissionBanner /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: "center", gap: SPACING.md, paddingTop: SPACING.sm },
  buttons: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: SPACING.sm },
});
