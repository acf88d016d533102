import { zodResolver } from "@hookform/resolvers/zod";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { useStartSignInMutation } from "../api/account";
import OnboardingStep from "../components/onboarding/OnboardingStep";
import Button from "../components/ui/Button";
import FormTextField from "../components/ui/FormTextField";
import Notice from "../components/ui/Notice";
import RequestError from "../components/ui/RequestError";
import { emailSchema } from "../utils/schemas";

const resolver = zodResolver(z.object({ email: emailSchema }));

export default function SignInEmailScreen({ navigation }) {
  const { t, i18n } = useTranslation("onboarding");
  const [startSignIn, request] = useStartSignInMutation();
  const { control, handleSubmit, setError } = useForm({ resolver, defaultValues: { email: "" } });

  const submit = handleSubmit(async ({ email }) => {
    if (request.isLoading) return;
    const { error } = await startSignIn({ signInStart: { email, locale: i18n.language } });
    if (!error) navigation.navigate("SignInCode", { email });
    else if (error.field === "email") setError("email", { message: "validation:email" });
  });

  return (
    <OnboardingStep
      step={1}
      title={t("email.title")}
      subtitle={t("email.subtitle")}
      footer={
        <>
          <RequestError error={request.error?.field ? null : request.error} onRetry={submit} />
          <Button label={t("email.submit")} loading={request.isLoading} onPress={submit} />
        </>
      }
    >
      <FormTextField
        control={control}
        name="email"
        label={t("email.label")}
        placeholder="name@example.com"
        onSubmitEditing={submit}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
      />
      <Notice icon={EyeOff} tone="success" message={t("email.privacy")} />
    </OnboardingStep>
  );
}
