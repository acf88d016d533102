import { zodResolver } from "@hookform/resolvers/zod";
import { useRef } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { z } from "zod/v3";

import { useCreateMeMutation } from "../api/account";
import HandleField from "../components/onboarding/HandleField";
import OnboardingStep from "../components/onboarding/OnboardingStep";
import Button from "../components/ui/Button";
import CategoryPicker from "../components/ui/CategoryPicker";
import RequestError from "../components/ui/RequestError";
import SectionLabel from "../components/ui/SectionLabel";
import TextField from "../components/ui/TextField";
import { selectToken, sessionEnded, signedIn } from "../store/sessionSlice";
import { SPACING } from "../theme/tokens";
import { countCharacters } from "../utils/graphemes";
import { displayNameSchema, handleSchema, TEXT_LIMITS } from "../utils/schemas";

const FORM_OPTIONS = {
  resolver: zodResolver(
    z.object({ handle: handleSchema, display_name: displayNameSchema, interests: z.array(z.string()) }),
  ),
  defaultValues: { handle: "", display_name: "", interests: [] },
  mode: "onTouched",
};

export default function CreateProfileScreen() {
  const { t } = useTranslation("onboarding");
  const dispatch = useDispatch();
  const token = useSelector(selectToken);
  const [createMe, request] = useCreateMeMutation();
  const { control, handleSubmit, setError } = useForm(FORM_OPTIONS);
  const displayName = useController({ control, name: "display_name" });
  const { field: interests } = useController({ control, name: "interests" });
  const displayNameRef = useRef(null);

  const submit = handleSubmit(async (profile) => {
    // The welcome screen lets nobody reach this step without confirming their age.
    const { data: user, error } = await createMe({ meCreation: { ...profile, age_confirmed: true } });
    if (user) dispatch(signedIn({ token, user }));
    else if (error.code === "handle_taken") setError("handle", { message: "errors:handle_taken" });
  });

  function toggleInterest(category) {
    const others = interests.value.filter((interest) => interest !== category);
    interests.onChange(interests.value.includes(category) ? others : [...others, category]);
  }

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
      <HandleField control={control} onSubmitEditing={() => displayNameRef.current.focus()} />
      <TextField
        ref={displayNameRef}
        label={t("profile.displayName")}
        value={displayName.field.value}
        onChangeText={displayName.field.onChange}
        error={displayName.fieldState.error && t(displayName.fieldState.error.message)}
        count={countCharacters(displayName.field.value)}
        limit={TEXT_LIMITS.displayName}
        autoComplete="off"
        enterKeyHint="done"
      />
      <View style={styles.interests}>
        <SectionLabel>{t("profile.interests")}</SectionLabel>
        <CategoryPicker multiple layout="wrap" selected={interests.value} onSelect={toggleInterest} />
      </View>
    </OnboardingStep>
  );
}

const styles = StyleSheet.create({
  interests: { gap: SPACING.sm },
});
