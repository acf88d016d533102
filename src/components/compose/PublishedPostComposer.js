import { useEffect, useState } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import { savePostEdit } from "../../api/publishing";
import useComposeForm from "../../hooks/useComposeForm";
import useDiscardGuard from "../../hooks/useDiscardGuard";
import { removeDraftPhotos } from "../../store/draftSlice";
import { convertPostToDraft } from "../../utils/postDraft";
import ComposeForm from "./ComposeForm";

/** Edits a published post. Changes live only in the form, so leaving asks first. */
export default function PublishedPostComposer({ post }) {
  const { t } = useTranslation("compose");
  const dispatch = useDispatch();
  const [progressByPath, setProgressByPath] = useState();

  const composer = useComposeForm({ initialDraft: convertPostToDraft(post), onSubmit: (draft) => saveDraft(draft) });
  const { form } = composer;
  const { isDirty } = useFormState({ control: form.control });
  const leaveScreen = useDiscardGuard(isDirty);

  function recordProgress(path, fraction) {
    setProgressByPath((progress) => ({ ...progress, [path]: fraction }));
  }

  function saveDraft(draft) {
    setProgressByPath({});
    return dispatch(savePostEdit(post, draft, recordProgress)).then(leaveScreen, (error) => error);
  }

  useEffect(() => () => dispatch(removeDraftPhotos(form.getValues())), [dispatch, form]);

  return (
    <ComposeForm
      {...composer}
      title={t("editTitle")}
      submitLabel={t("common:save")}
      progressByPath={progressByPath}
      publishedPost={post}
    />
  );
}
