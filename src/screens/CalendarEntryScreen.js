import CircleAlert from "lucide-react-native/icons/circle-alert";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import PhotoField from "../components/calendar/PhotoField";
import ReminderFields from "../components/calendar/ReminderFields";
import ScheduleFields from "../components/calendar/ScheduleFields";
import TagPicker from "../components/calendar/TagPicker";
import Button from "../components/ui/Button";
import FormTextField from "../components/ui/FormTextField";
import Notice from "../components/ui/Notice";
import Screen from "../components/ui/Screen";
import StackHeader from "../components/ui/StackHeader";
import useEntryEditor from "../hooks/useEntryEditor";
import usePhotoPicker from "../hooks/usePhotoPicker";
import { getErrorMessage } from "../i18n/errorMessages";
import { TEXT_LIMITS } from "../utils/schemas";

export default function CalendarEntryScreen({ route }) {
  const { t } = useTranslation("calendar");
  const { original, control, setValue, isSaving, submitForm, requestDeletion } = useEntryEditor(route.params ?? {});
  const picker = usePhotoPicker();
  const { field: tagField } = useController({ control, name: "tag" });

  function selectTag(tag) {
    // A new entry starts or stops repeating when it becomes, or ceases to be, an anniversary.
    const isAnniversary = tag === "anniversary";
    if (!original && isAnniversary !== (tagField.value === "anniversary")) {
      setValue("repeatsYearly", isAnniversary, { shouldDirty: true });
    }
    tagField.onChange(tag);
  }

  return (
    <Screen
      scroll
      header={
        <StackHeader
          leading="close"
          title={t(original ? "editor.editTitle" : "editor.newTitle")}
          trailing={
            <Button
              size="small"
              label={t("common:save")}
              disabled={isSaving || picker.isPicking}
              onPress={() => submitForm()}
            />
          }
        />
      }
    >
      {original?.refusal_code ? (
        <Notice
          icon={CircleAlert}
          tone="danger"
          message={t("sync.refusedReason", { reason: getErrorMessage({ code: original.refusal_code }) })}
        />
      ) : null}
      <TagPicker value={tagField.value} onChange={selectTag} />
      <FormTextField
        control={control}
        name="title"
        label={t("editor.title")}
        placeholder={t("editor.titlePlaceholder")}
        limit={TEXT_LIMITS.entryTitle}
        returnKeyType="done"
      />
      <ScheduleFields control={control} />
      <ReminderFields control={control} />
      <FormTextField
        control={control}
        name="note"
        label={t("editor.note")}
        placeholder={t("editor.notePlaceholder")}
        limit={TEXT_LIMITS.entryNote}
        multiline
      />
      <PhotoField control={control} picker={picker} />
      {original ? <Button icon={Trash2} label={t("editor.delete")} variant="danger" onPress={requestDeletion} /> : null}
    </Screen>
  );
}
