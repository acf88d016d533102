import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { z } from "zod/v3";

import { useCreateMeMutation } from "../api/account";
import HandleField from "../components/onboarding/HandleField";
import OnboardingStep from "../components/onboarding/OnboardingStep";
import InterestsField from "../components/profile/InterestsField";
import Button from "../components/ui/Button";
import FormTextField from "../components/ui/FormTextField";
import RequestError from "../components/ui/RequestError";
import { selectToken, sessionEnded, signedIn } from "../store/sessionSlice";
import { displayNameSchema, handleSchema, TEXT_LIMITS } from "../utils/schemas";

const FORM_OPTIONS = {
  resolver: zodResolver(
    z.object({ handle: handleSchema, display_name: displayNameSchema, interests: z.array(z.string()) }),
  ),
  defaultValues: { handle: "", display_name: "", interests: [] },
};

export default function CreateProfileScreen() {
  const { t } = useTranslation("onboarding");
  const dispatch = useDispatch();
  const token = useSelector(selectToken);
  const [createMe, request] = useCreateMeMutation();
  const { control, handleSubmit, setError, setFocus } = useForm(FORM_OPTIONS);

  const submit = handleSubmit(async (profile) => {
    // The welcome screen lets nobody reach this step without confirming their age.
    const { data: user, error } = await createMe({ meCreation: { ...profile, age_confirmed: true } });
    if (user) dispatch(signedIn({ token, user }));
    else if (error.code === "handle_taken") setError("handle", { message: "errors:handle_taken" });
  });

  return (
    <OnboardingStep
      step={3}
      title={t("profile.title")}
      subtitle={t("profile.subtitle")}
      onBack={() => dispatch(sessionEnded("signed_out"))}
      footer={
        <>
          <RequestError error={request.error?.code === "handle_taken" ? null : request.error} onRetry={submit} />
          <Button label={t("profile.submit")} loading={request.isLoading || request.isSuccess} onPress={submit} />
        </>
      }
    >
      <HandleField control={control} onSubmitEditing={() => setFocus("display_name")} />
      <FormTextField
        control={control}
        name="display_name"
        label={t("profile.displayName")}
        limit={TEXT_LIMITS.displayName}
        autoComplete="off"
        enterKeyHint="done"
      />
      <InterestsField control={control} label={t("profile.interests")} />
    </OnboardingStep>
  );
}
