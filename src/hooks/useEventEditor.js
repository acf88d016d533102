import { zodResolver } from "@hookform/resolvers/zod";
import { addDays } from "date-fns/addDays";
import { startOfMinute } from "date-fns/startOfMinute";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { useCreateEventMutation, useUpdateEventMutation } from "../api/events";
import { useToast } from "../context/ToastContext";
import { eventDescriptionSchema, eventHashtagSchema, eventTitleSchema } from "../utils/schemas";
import useDiscardGuard from "./useDiscardGuard";
import useErrorToast from "./useErrorToast";
import usePhotoField from "./usePhotoField";

const DEFAULT_DURATION_DAYS = 7;

const eventSchema = z
  .object({
    title: eventTitleSchema,
    description: eventDescriptionSchema,
    hashtag: eventHashtagSchema,
    category: z.string(),
    starts_at: z.date(),
    ends_at: z.date(),
  })
  .refine((event) => event.starts_at < event.ends_at, { path: ["ends_at"], message: "events:editor.endsTooEarly" });

function getInitialValues(event) {
  const now = startOfMinute(new Date());
  return {
    title: event?.title ?? "",
    description: event?.description ?? "",
    hashtag: event?.hashtag ?? "",
    category: event?.category ?? "other",
    starts_at: event ? new Date(event.starts_at) : now,
    ends_at: event ? new Date(event.ends_at) : addDays(now, DEFAULT_DURATION_DAYS),
  };
}

/** @param {import("../api/generated/types").Event} [event] The event to edit. Without it, saving creates one. */
export default function useEventEditor(event) {
  const { t } = useTranslation("events");
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const [createEvent] = useCreateEventMutation();
  const [updateEvent] = useUpdateEventMutation();
  // Every attempt sends the same id, so a lost response cannot publish the event twice.
  const [id] = useState(() => event?.id ?? randomUUID());
  const banner = usePhotoField("banner", event?.banner_url ?? null);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(eventSchema),
    defaultValues: getInitialValues(event),
  });
  const leaveScreen = useDiscardGuard(formState.isDirty || banner.isChanged);

  async function saveEvent(values) {
    const fields = {
      ...values,
      banner_url: await banner.uploadPhoto(),
      starts_at: values.starts_at.toISOString(),
      ends_at: values.ends_at.toISOString(),
    };
    const request = event
      ? updateEvent({ id, eventUpdate: fields })
      : createEvent({ eventCreation: { id, ...fields } });
    await request.unwrap();
    showToast({ message: t("editor.saved") });
    leaveScreen();
  }

  const submitForm = handleSubmit((values) => saveEvent(values).catch(showErrorToast));

  return { control, banner, isSaving: formState.isSubmitting, submitForm };
}
