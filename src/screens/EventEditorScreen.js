import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";

import BannerField from "../components/event/BannerField";
import PeriodRow from "../components/event/PeriodRow";
import Button from "../components/ui/Button";
import CategoryPicker from "../components/ui/CategoryPicker";
import FormTextField from "../components/ui/FormTextField";
import RowGroup from "../components/ui/RowGroup";
import Screen from "../components/ui/Screen";
import SectionLabel from "../components/ui/SectionLabel";
import StackHeader from "../components/ui/StackHeader";
import useEventEditor from "../hooks/useEventEditor";
import { TEXT_LIMITS } from "../utils/schemas";

export default function EventEditorScreen({ route }) {
  const { t } = useTranslation("events");
  const event = route.params?.event;
  const { control, banner, isSaving, submitForm } = useEventEditor(event);

  const saveButton = (
    <Button
      size="small"
      label={t(event ? "common:save" : "editor.publish")}
      loading={isSaving}
      disabled={banner.isPicking}
      onPress={() => submitForm()}
    />
  );

  return (
    <Screen
      scroll
      header={
        <StackHeader
          leading="close"
          title={t(event ? "editor.editTitle" : "editor.createTitle")}
          trailing={saveButton}
        />
      }
    >
      <BannerField control={control} banner={banner} />
      <FormTextField control={control} name="title" label={t("editor.title")} limit={TEXT_LIMITS.eventTitle} />
      <FormTextField
        control={control}
        name="hashtag"
        label={t("editor.hashtag")}
        prefix="#"
        autoCapitalize="none"
        limit={TEXT_LIMITS.eventHashtag}
      />
      <RowGroup title={t("editor.period")} footer={t("editor.notice")}>
        <PeriodRow control={control} name="starts_at" label={t("editor.starts")} />
        <PeriodRow control={control} name="ends_at" label={t("editor.ends")} />
      </RowGroup>
      <SectionLabel>{t("editor.category")}</SectionLabel>
      <Controller
        control={control}
        name="category"
        render={({ field }) => <CategoryPicker layout="wrap" selected={[field.value]} onSelect={field.onChange} />}
      />
      <FormTextField
        control={control}
        name="description"
        label={t("editor.description")}
        limit={TEXT_LIMITS.eventDescription}
        multiline
      />
    </Screen>
  );
}
