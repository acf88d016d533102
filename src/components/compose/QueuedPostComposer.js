import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import useComposeForm from "../../hooks/useComposeForm";
import useOutboxSubmission from "../../hooks/useOutboxSubmission";
import { removeDraftPhotos } from "../../store/draftSlice";
import { outboxActions, selectOutboxItem, selectUploadProgress } from "../../store/outboxSlice";
import { EMPTY_DRAFT } from "../../utils/postDraft";
import ComposeForm from "./ComposeForm";

/**
 * Edits an item of the outbox. The item is not sent while it is open, and after a change it waits for the Post
 * button, so that a half-finished edit or an outdated anonymity choice is never published.
 */
export default function QueuedPostComposer({ outboxId: id }) {
  const { t } = useTranslation("compose");
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const submitItem = useOutboxSubmission();
  const item = useSelector((state) => selectOutboxItem(state, id));
  const progressByPath = useSelector((state) => selectUploadProgress(state, id));
  const [initialItem] = useState(item);

  function saveEdit(draft) {
    if (item && !progressByPath) dispatch(outboxActions.itemEdited({ id, draft }));
  }

  function postDraft() {
    dispatch(outboxActions.itemResubmitted(id));
    return submitItem(id);
  }

  const composer = useComposeForm({
    initialDraft: initialItem?.draft ?? EMPTY_DRAFT,
    initialError: initialItem?.error,
    onChange: saveEdit,
    onSubmit: postDraft,
  });

  function discardItem() {
    dispatch(removeDraftPhotos(composer.form.getValues()));
    dispatch(outboxActions.itemDiscarded(id));
  }

  useEffect(() => {
    dispatch(outboxActions.itemLocked(id));
    return () => dispatch(outboxActions.itemUnlocked(id));
  }, [dispatch, id]);

  // The item was discarded, or published by a request that began before the screen opened.
  const isGone = !item && !composer.isSubmitting;
  useEffect(() => {
    if (isGone && isFocused) navigation.goBack();
  }, [isGone, isFocused, navigation]);

  return (
    <ComposeForm
      {...composer}
      title={t("queuedTitle")}
      submitLabel={t("post")}
      isSubmitting={composer.isSubmitting || Boolean(progressByPath)}
      progressByPath={progressByPath}
      isAutosaved={item?.status === "paused"}
      mayBePublished={item?.mayBePublished && !progressByPath}
      onDiscard={discardItem}
    />
  );
}
