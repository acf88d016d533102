import { z } from "zod/v3";
import { entryNoteSchema, entryTitleSchema } from "../schemas";
import { getReminderInstant, getReminderRule } from "./reminders";

/** The other fields come from pickers and switches, which cannot produce an invalid value. */
export const entryFormSchema = z.object({ title: entryTitleSchema, note: entryNoteSchema }).passthrough();

export function getNewEntryFields({ date, tag = "date" }) {
  return {
    title: "",
    note: "",
    tag,
    date,
    time: null,
    repeatsYearly: tag === "anniversary",
    reminderRule: null,
    photo: null,
  };
}

/** @param {import("../../store/calendar/localEntry").LocalEntry} entry */
export function toFormFields(entry) {
  const { title, note, tag, date, time, photo_path: path, photo_url: url } = entry;
  return {
    title,
    note,
    tag,
    date,
    time,
    repeatsYearly: entry.repeats_yearly,
    reminderRule: getReminderRule(entry),
    photo: path || url ? { path, url } : null,
  };
}

export function toEntryValues({ repeatsYearly, reminderRule, photo, ...fields }) {
  return {
    ...fields,
    repeats_yearly: repeatsYearly,
    remind_at: reminderRule && getReminderInstant(fields.date, reminderRule).toISOString(),
    photo_path: photo?.path ?? null,
    photo_url: photo?.url ?? null,
  };
}
