import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useForm } from "react-hook-form";

import { postDraftSchema } from "../utils/postDraft";

/**
 * The state of the Compose form.
 * @param {object} options
 * @param {import("../utils/postDraft").PostDraft} options.initialDraft
 * @param {(draft: object) => void} [options.onChange] Called for each change, but never during or after a submission.
 * @param {(draft: object) => Promise<object | undefined>} options.onSubmit Resolves to an `ApiError` to keep the form open.
 * @param {object | null} [options.initialError]
 */
export default function useComposeForm({ initialDraft, initialError = null, onChange, onSubmit }) {
  const form = useForm({ defaultValues: initialDraft, resolver: zodResolver(postDraftSchema) });
  const [error, setError] = useState(initialError);
  const [isSubmitting, setIsSubmitting] = useState(false);
  // A second tap, or an input method's final change event, can arrive before the form renders as disabled.
  const isSubmittingRef = useRef(false);

  const handleChange = useEffectEvent((draft) => {
    // React Hook Form mutates its values, and the store freezes what it is given.
    if (!isSubmittingRef.current) onChange?.(structuredClone(draft));
  });

  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: ({ values }) => handleChange(values) }),
    [form],
  );

  async function submitDraft(draft) {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    setIsSubmitting(true);
    setError(null);

    const submitError = await onSubmit(draft);
    if (submitError) {
      isSubmittingRef.current = false;
      setIsSubmitting(false);
      setError(submitError);
    }
  }

  return { form, error, isSubmitting, submitDraft };
}
