import { zodResolver } from "@hookform/resolvers/zod";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { useCreateCommentMutation } from "../api/comments";
import { getErrorMessage } from "../i18n/errorMessages";
import { commentBodySchema } from "../utils/schemas";

const resolver = zodResolver(z.object({ body: commentBodySchema }));

/** The comment being written under `postId`. Its text stays until the server accepts it. */
export default function useCommentForm(postId, onSent) {
  const { t } = useTranslation();
  const [createComment] = useCreateCommentMutation();
  const { control, formState, getValues, handleSubmit, setError, setValue } = useForm({
    resolver,
    defaultValues: { body: "" },
  });
  const { field, fieldState } = useController({ control, name: "body" });
  const [failedCreation, setFailedCreation] = useState(null);

  async function sendComment({ body }) {
    const sentText = getValues("body");
    // A retry of the same text repeats its id, so that a lost response cannot duplicate the comment.
    const commentCreation = failedCreation?.body === body ? failedCreation : { id: randomUUID(), body };
    const { error } = await createComment({ id: postId, commentCreation });

    setFailedCreation(error ? commentCreation : null);
    if (error) {
      setError("body", { type: "server", message: getErrorMessage(error) });
      return;
    }
    // Text typed while the request was in flight starts the next comment.
    const currentText = getValues("body");
    setValue("body", currentText.startsWith(sentText) ? currentText.slice(sentText.length) : currentText);
    onSent(commentCreation.id);
  }

  const { error } = fieldState;
  return {
    text: field.value,
    setText: field.onChange,
    errorMessage: error && (error.type === "server" ? error.message : t(error.message)),
    isSending: formState.isSubmitting,
    submit: handleSubmit(sendComment),
  };
}
