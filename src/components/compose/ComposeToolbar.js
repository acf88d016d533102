import ImageIcon from "lucide-react-native/icons/image";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { selectIsStorageFailing } from "../../store/deviceSlice";
import { SPACING } from "../../theme/tokens";
import { countCharacters } from "../../utils/graphemes";
import { MAX_PHOTO_COUNT } from "../../utils/postDraft";
import { TEXT_LIMITS } from "../../utils/schemas";
import AppText from "../ui/AppText";
import CharacterCounter from "../ui/CharacterCounter";
import IconButton from "../ui/IconButton";

export default function ComposeToolbar({ control, isAutosaved, isPicking, disabled, onAddPhotos }) {
  const { t } = useTranslation("compose");
  const [body, photos] = useWatch({ control, name: ["body", "photos"] });
  const isStorageFailing = useSelector(selectIsStorageFailing);

  return (
    <View style={styles.toolbar}>
      <IconButton
        icon={ImageIcon}
        label={t("photos.add")}
        loading={isPicking}
        disabled={disabled || photos.length >= MAX_PHOTO_COUNT}
        onPress={onAddPhotos}
      />
      <AppText variant="caption" color="textMuted" style={styles.photoCount}>
        {t("photos.count", { current: photos.length, max: MAX_PHOTO_COUNT })}
      </AppText>
      {isAutosaved ? (
        <AppText variant="caption" color={isStorageFailing ? "danger" : "textMuted"} style={styles.saveStatus}>
          {t(isStorageFailing ? "draftNotSaved" : "draftSaved")}
        </AppText>
      ) : null}
      <CharacterCounter count={countCharacters(body)} limit={TEXT_LIMITS.postBody} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  photoCount: { flex: 1 },
  saveStatus: { flexShrink: 1 },
});
