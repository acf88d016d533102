import { zodResolver } from "@hookform/resolvers/zod";
import Share from "lucide-react-native/icons/share";
import { useState } from "react";
import { useController, useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { z } from "zod/v3";

import { useUpdateMeMutation } from "../api/users";
import PiiWarning from "../components/privacy/PiiWarning";
import AvatarField from "../components/profile/AvatarField";
import InterestsField from "../components/profile/InterestsField";
import Button from "../components/ui/Button";
import FormTextField from "../components/ui/FormTextField";
import RequestError from "../components/ui/RequestError";
import RowGroup from "../components/ui/RowGroup";
import Screen from "../components/ui/Screen";
import StackHeader from "../components/ui/StackHeader";
import SwitchRow from "../components/ui/SwitchRow";
import useDiscardGuard from "../hooks/useDiscardGuard";
import usePhotoField from "../hooks/usePhotoField";
import { selectCurrentUser } from "../store/sessionSlice";
import { bioSchema, displayNameSchema, TEXT_LIMITS } from "../utils/schemas";

const profileSchema = z.object({
  display_name: displayNameSchema,
  bio: bioSchema,
  interests: z.array(z.string()),
  show_handle_on_share: z.boolean(),
});

export default function EditProfileScreen() {
  const { t } = useTranslation("profile");
  const user = useSelector(selectCurrentUser);
  const [updateMe] = useUpdateMeMutation();
  const [error, setError] = useState(null);
  const avatar = usePhotoField("avatar", user.avatar_url);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: {
      display_name: user.display_name,
      bio: user.bio,
      interests: user.interests,
      show_handle_on_share: user.show_handle_on_share,
    },
  });
  const { isDirty, isSubmitting } = useFormState({ control });
  const { field: bio } = useController({ control, name: "bio" });
  const { field: showHandle } = useController({ control, name: "show_handle_on_share" });
  const leaveScreen = useDiscardGuard(isDirty || avatar.isChanged);

  async function sendProfile(fields) {
    const meUpdate = avatar.isChanged ? { ...fields, avatar_url: await avatar.uploadPhoto() } : fields;
    await updateMe({ meUpdate }).unwrap();
  }

  const saveProfile = handleSubmit((fields) => {
    setError(null);
    return sendProfile(fields).then(leaveScreen, setError);
  });

  return (
    <Screen
      scroll
      header={<StackHeader title={t("editProfile")} />}
      footer={
        <>
          <RequestError error={error} onRetry={saveProfile} />
          <Button label={t("common:save")} loading={isSubmitting} disabled={avatar.isPicking} onPress={saveProfile} />
        </>
      }
    >
      <AvatarField user={user} photo={avatar} />
      <FormTextField
        control={control}
        name="display_name"
        readOnly={isSubmitting}
        label={t("edit.displayName")}
        limit={TEXT_LIMITS.displayName}
        autoComplete="off"
      />
      <FormTextField
        control={control}
        name="bio"
        readOnly={isSubmitting}
        multiline
        label={t("edit.bio")}
        placeholder={t("edit.bioPlaceholder")}
        limit={TEXT_LIMITS.bio}
      />
      <PiiWarning text={bio.value} onChangeText={bio.onChange} />
      <InterestsField control={control} label={t("edit.interests")} hint={t("edit.interestsHint")} />
      <RowGroup footer={t("edit.showHandleHint", { handle: user.handle })}>
        <SwitchRow
          icon={Share}
          title={t("edit.showHandle")}
          value={showHandle.value}
          onValueChange={showHandle.onChange}
        />
      </RowGroup>
    </Screen>
  );
}
