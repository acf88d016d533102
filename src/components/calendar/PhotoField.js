import ImagePlus from "lucide-react-native/icons/image-plus";
import X from "lucide-react-native/icons/x";
import { useEffect, useRef } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";
import { removeUnusedPhotos } from "../../store/calendar/calendarThunks";
import { SPACING } from "../../theme/tokens";
import PhotoPermissionBanner from "../photo/PhotoPermissionBanner";
import Button from "../ui/Button";
import IconButton from "../ui/IconButton";
import EntryPhoto from "./EntryPhoto";

/**
 * The entry form's optional photo. `picker` is the result of `usePhotoPicker`. Picked files that end up in no entry are
 * removed when the form closes.
 */
export default function PhotoField({ control, picker }) {
  const { t } = useTranslation("calendar", { keyPrefix: "editor" });
  const dispatch = useDispatch();
  const { pickPhotos, isPicking, isDenied } = picker;
  const { value: photo, onChange: setPhoto } = useController({ control, name: "photo" }).field;
  const pickedPathsRef = useRef([]);

  useEffect(() => {
    const pickedPaths = pickedPathsRef.current;
    return () => {
      dispatch(removeUnusedPhotos(pickedPaths));
    };
  }, [dispatch]);

  async function pickPhoto() {
    const [path] = await pickPhotos(1);
    if (!path) return;
    pickedPathsRef.current.push(path);
    setPhoto({ path, url: null });
  }

  return (
    <>
      {photo ? (
        <View>
          <EntryPhoto path={photo.path} url={photo.url} />
          <View style={styles.actions}>
            <IconButton icon={ImagePlus} label={t("replacePhoto")} loading={isPicking} onPress={pickPhoto} />
            <IconButton icon={X} label={t("removePhoto")} onPress={() => setPhoto(null)} />
          </View>
        </View>
      ) : (
        <Button icon={ImagePlus} label={t("addPhoto")} variant="secondary" loading={isPicking} onPress={pickPhoto} />
      )}
      {isDenied ? <PhotoPermissionBanner /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { position: "absolute", top: SPACING.sm, right: SPACING.sm, flexDirection: "row", gap: SPACING.sm },
});
