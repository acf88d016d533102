import { useRef } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import usePhotoPicker from "../../hooks/usePhotoPicker";
import { SPACING } from "../../theme/tokens";
import { MAX_PHOTO_COUNT } from "../../utils/postDraft";
import PhotoPermissionBanner from "../photo/PhotoPermissionBanner";
import Button from "../ui/Button";
import Screen from "../ui/Screen";
import StackHeader from "../ui/StackHeader";
import BackgroundPicker from "./BackgroundPicker";
import BodyEditor from "./BodyEditor";
import BodyPiiWarning from "./BodyPiiWarning";
import CategoryField from "./CategoryField";
import ComposeOptions from "./ComposeOptions";
import ComposeToolbar from "./ComposeToolbar";
import DiscardButton from "./DiscardButton";
import PhotoStrip from "./PhotoStrip";
import RefusalNotice from "./RefusalNotice";

/**
 * The layout that the three composers share. It takes the result of `useComposeForm`. Each field subscribes to its
 * own value, so a keystroke renders only the body and the footer.
 * @param {object} props
 * @param {Record<string, number>} [props.progressByPath] Upload fractions by photo path.
 * @param {boolean} [props.isAutosaved]
 * @param {import("../../api/generated/types").Post} [props.publishedPost] The post being edited.
 * @param {boolean} [props.mayBePublished] Whether an earlier attempt may have reached the server.
 * @param {() => void} [props.onDiscard]
 */
export default function ComposeForm({
  form,
  error,
  isSubmitting,
  submitDraft,
  title,
  submitLabel,
  progressByPath,
  isAutosaved,
  publishedPost,
  mayBePublished,
  onDiscard,
}) {
  const { control } = form;
  const scrollRef = useRef(null);
  const { pickPhotos, isPicking, isDenied } = usePhotoPicker();

  function submitForm() {
    Keyboard.dismiss();
    return form.handleSubmit(submitDraft, () => scrollRef.current?.scrollTo({ y: 0, animated: false }))();
  }

  async function addPhotos() {
    const paths = await pickPhotos(MAX_PHOTO_COUNT - form.getValues("photos").length);
    if (paths.length === 0) return;
    form.setValue("photos", [...form.getValues("photos"), ...paths.map((path) => ({ path }))], { shouldDirty: true });
  }

  const actions = (
    <>
      {onDiscard && !isSubmitting ? <DiscardButton onDiscard={onDiscard} /> : null}
      <Button size="small" label={submitLabel} loading={isSubmitting} disabled={isPicking} onPress={submitForm} />
    </>
  );

  return (
    <Screen
      scroll
      scrollRef={scrollRef}
      header={
        <>
          <StackHeader leading="close" title={title} trailing={actions} />
          {error ? <RefusalNotice error={error} style={styles.refusal} /> : null}
        </>
      }
      footer={
        <>
          {isSubmitting ? null : <BodyPiiWarning control={control} />}
          {isDenied ? <PhotoPermissionBanner /> : null}
          <ComposeToolbar
            control={control}
            isAutosaved={isAutosaved}
            isPicking={isPicking}
            disabled={isSubmitting}
            onAddPhotos={addPhotos}
          />
        </>
      }
    >
      <View style={[styles.fields, isSubmitting && styles.locked]}>
        <CategoryField control={control} />
        <BodyEditor control={control} disabled={isSubmitting} />
        <PhotoStrip control={control} progressByPath={isSubmitting ? progressByPath : undefined} />
        <BackgroundPicker control={control} unlockedId={publishedPost?.background_id} />
        <ComposeOptions control={control} isPublished={Boolean(publishedPost)} mayBePublished={mayBePublished} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  refusal: { marginHorizontal: SPACING.gutter, marginTop: SPACING.md, marginBottom: SPACING.xs },
  fields: { gap: SPACING.md },
  locked: { pointerEvents: "none" },
});
