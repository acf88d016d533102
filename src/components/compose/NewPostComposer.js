import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector, useStore } from "react-redux";

import useComposeForm from "../../hooks/useComposeForm";
import useOutboxSubmission from "../../hooks/useOutboxSubmission";
import { draftChanged, draftCleared, removeDraftPhotos, selectDraft } from "../../store/draftSlice";
import { outboxActions, selectUploadProgress } from "../../store/outboxSlice";
import { hasContent } from "../../utils/postDraft";
import ComposeForm from "./ComposeForm";

/** The screen that opened Compose suggests a category, which does not replace the one of a story in progress. */
function applySuggestions(draft, { category, eventId }) {
  const chosenCategory = hasContent(draft) ? draft.category : null;
  return { ...draft, category: chosenCategory ?? category ?? draft.category, eventId: eventId ?? draft.eventId };
}

/** Writes a new story. Every change is saved as the draft, which moves to the outbox when it is posted. */
export default function NewPostComposer({ category, eventId }) {
  const { t } = useTranslation("compose");
  const dispatch = useDispatch();
  const store = useStore();
  const navigation = useNavigation();
  const submitItem = useOutboxSubmission();
  const [initialDraft] = useState(() => applySuggestions(selectDraft(store.getState()), { category, eventId }));
  const [outboxId, setOutboxId] = useState(null);
  const progressByPath = useSelector((state) => selectUploadProgress(state, outboxId));
  const hasSavedDraft = useSelector((state) => hasContent(selectDraft(state)));

  async function postDraft(draft) {
    const { id } = dispatch(outboxActions.itemQueued(draft)).payload;
    dispatch(draftCleared());
    setOutboxId(id);

    const refusal = await submitItem(id);
    if (refusal) {
      dispatch(draftChanged(draft));
      dispatch(outboxActions.itemDiscarded(id));
    }
    return refusal;
  }

  function discardDraft() {
    dispatch(removeDraftPhotos(selectDraft(store.getState())));
    dispatch(draftCleared());
    navigation.goBack();
  }

  const composer = useComposeForm({
    initialDraft,
    onChange: (draft) => dispatch(draftChanged(draft)),
    onSubmit: postDraft,
  });

  // Another Compose can open above this one and change the draft, which this form must not overwrite afterwards.
  const { form, isSubmitting } = composer;
  useEffect(() => {
    if (isSubmitting) return;
    let draftAtBlur = selectDraft(store.getState());
    const removeListeners = [
      navigation.addListener("blur", () => (draftAtBlur = selectDraft(store.getState()))),
      navigation.addListener("focus", () => {
        const draft = selectDraft(store.getState());
        if (draft !== draftAtBlur) form.reset(draft);
      }),
    ];
    return () => removeListeners.forEach((removeListener) => removeListener());
  }, [form, isSubmitting, navigation, store]);

  return (
    <ComposeForm
      {...composer}
      title={t("newTitle")}
      submitLabel={t("post")}
      progressByPath={progressByPath}
      isAutosaved={hasSavedDraft}
      onDiscard={hasSavedDraft ? discardDraft : undefined}
    />
  );
}
