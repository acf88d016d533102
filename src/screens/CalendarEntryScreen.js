import CircleAlert from "lucide-react-native/icons/circle-alert";
import Trash2 from "lucide-react-native/icons/trash-2";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import PhotoField from "../components/calendar/PhotoField";
import ReminderFields from "../components/calendar/ReminderFields";
import ScheduleFields from "../components/calendar/ScheduleFields";
import TagPicker from "../components/calendar/TagPicker";
import Button from "../components/ui/Button";
import Notice from "../components/ui/Notice";
import Screen from "../components/ui/Screen";
import StackHeader from "../components/ui/StackHeader";
import TextField from "../components/ui/TextField";
import useEntryEditor from "../hooks/useEntryEditor";
import { getErrorMessage } from "../i18n/errorMessages";
import { countCharacters } from "../utils/graphemes";
import { TEXT_LIMITS } from "../utils/schemas";

function EntryTextField({ control, name, ...fieldProps }) {
  const { t } = useTranslation("calendar");

  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState: { error } }) => (
        <TextField
          ref={field.ref}
          label={t(`editor.${name}`)}
          placeholder={t(`editor.${name}Placeholder`)}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          count={countCharacters(field.value)}
          error={error && t(error.message)}
          {...fieldProps}
        />
      )}
    />
  );
}

export default function CalendarEntryScreen({ route }) {
  const { t } = useTranslation("calendar");
  const { original, control, setValue, isSaving, submitForm, requestDeletion } = useEntryEditor(route.params ?? {});

  function selectTag(tag) {
    setValue("tag", tag, { shouldDirty: true });
    if (!original) setValue("repeatsYearly", tag === "anniversary", { shouldDirty: true });
  }

  return (
    <Screen
      scroll
      header={
        <StackHeader
          leading="close"
          title={t(original ? "editor.editTitle" : "editor.newTitle")}
          trailing={<Button size="small" label={t("common:save")} disabled={isSaving} onPress={() => submitForm()} />}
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
      <Controller
        control={control}
        name="tag"
        render={({ field }) => <TagPicker value={field.value} onChange={selectTag} />}
      />
      <EntryTextField control={control} name="title" limit={TEXT_LIMITS.entryTitle} returnKeyType="done" />
      <ScheduleFields control={control} />
      <ReminderFields control={control} />
      <EntryTextField control={control} name="note" limit={TEXT_LIMITS.entryNote} multiline />
      <PhotoField control={control} />
      {original ? <Button icon={Trash2} label={t("editor.delete")} variant="danger" onPress={requestDeletion} /> : null}
    </Screen>
  );
}
