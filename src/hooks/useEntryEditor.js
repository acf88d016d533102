import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useDispatch, useStore } from "react-redux";
import { useToast } from "../context/ToastContext";
import { selectEntry } from "../store/calendar/calendarSlice";
import { deleteEntry, saveEntry } from "../store/calendar/calendarThunks";
import { hasSameValues } from "../store/calendar/localEntry";
import { entryFormSchema, getNewEntryFields, toEntryValues, toFormFields } from "../utils/calendar/entryForm";
import { toDateString } from "../utils/calendar/wallClock";
import { playSuccessHaptic } from "../utils/haptics";
import useConfirm from "./useConfirm";
import useDiscardGuard from "./useDiscardGuard";

/** The form of the entry with `entryId`, or of a new one on `date`, with its save and delete actions. */
export default function useEntryEditor({ entryId, date, tag }) {
  const { t } = useTranslation("calendar");
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const store = useStore();
  const confirm = useConfirm();
  const showToast = useToast();

  // A snapshot, because saving must detect a sync that changed the entry while the form was open.
  const [original, setOriginal] = useState(() => selectEntry(store.getState(), entryId));
  const [id] = useState(() => entryId ?? randomUUID());
  const form = useForm({
    resolver: zodResolver(entryFormSchema),
    defaultValues: original
      ? toFormFields(original)
      : getNewEntryFields({ date: date ?? toDateString(new Date()), tag }),
  });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);

  const showError = (key) => showToast({ icon: CircleAlert, message: t(`editor.${key}`) });
  const showStorageError = () => showError("saveFailed");

  async function saveFields(fields) {
    const values = toEntryValues(fields);
    await dispatch(saveEntry({ id, original, values })).catch((error) => {
      // The store keeps what storage refused, and the next save must not take that for another device's edit.
      const current = selectEntry(store.getState(), id);
      if (hasSameValues(current, values)) setOriginal(current);
      throw error;
    });
    playSuccessHaptic();
    leaveScreen();
    // A yearly entry may have been opened from a later year, which stays selected.
    if (fields.date !== original?.date) navigation.navigate("Calendar", { date: fields.date });
  }

  async function confirmAndDelete() {
    const isConfirmed = await confirm({
      icon: Trash2,
      title: t("editor.deleteTitle"),
      message: t(original.repeats_yearly ? "editor.deleteYearlyMessage" : "editor.deleteMessage"),
      confirmLabel: t("common:delete"),
      destructive: true,
    });
    if (!isConfirmed) return;

    const isDeleted = await dispatch(deleteEntry(original));
    if (!isDeleted) showError("deleteSuperseded");
    leaveScreen();
  }

  return {
    original,
    control: form.control,
    setValue: form.setValue,
    isSaving: form.formState.isSubmitting,
    submitForm: form.handleSubmit((fields) => saveFields(fields).catch(showStorageError)),
    requestDeletion: () => confirmAndDelete().catch(showStorageError),
  };
}
