import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDispatch } from "react-redux";
import { z } from "zod/v3";

import { useVerifySignInMutation } from "../api/account";
import OnboardingStep from "../components/onboarding/OnboardingStep";
import ResendCodeButton from "../components/onboarding/ResendCodeButton";
import Button from "../components/ui/Button";
import RequestError from "../components/ui/RequestError";
import TextField from "../components/ui/TextField";
import { signedIn } from "../store/sessionSlice";
import { signInCodeSchema } from "../utils/schemas";

const resolver = zodResolver(z.object({ code: signInCodeSchema }));

export default function SignInCodeScreen({ route }) {
  const { email } = route.params;
  const { t } = useTranslation("onboarding");
  const dispatch = useDispatch();
  const [verifySignIn, request] = useVerifySignInMutation();
  const { control, handleSubmit, reset, setError } = useForm({ resolver, defaultValues: { code: "" } });
  const { field, fieldState } = useController({ control, name: "code" });
  const isBusy = request.isLoading || request.isSuccess;

  const submit = handleSubmit(async ({ code }) => {
    if (isBusy) return;
    const { data: session, error } = await verifySignIn({ signInVerification: { email, code } });
    if (session) dispatch(signedIn(session));
    else if (error.code === "invalid_code") setError("code", { message: "errors:invalid_code" });
  });

  function handleChange(text) {
    field.onChange(text);
    if (signInCodeSchema.safeParse(text).success) submit();
  }

  return (
    <OnboardingStep
      step={2}
      title={t("code.title")}
      subtitle={t("code.subtitle", { email })}
      footer={
        <>
          <RequestError error={request.error?.code === "invalid_code" ? null : request.error} onRetry={submit} />
          <Button label={t("common:continue")} loading={isBusy} onPress={submit} />
        </>
      }
    >
      <TextField
        label={t("code.label")}
        hint={t("code.hint")}
        placeholder="······"
        value={field.value}
        onChangeText={handleChange}
        error={fieldState.error && t(fieldState.error.message)}
        inputStyle={styles.input}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
      />
      <ResendCodeButton email={email} onSent={reset} />
    </OnboardingStep>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 64,
    fontSize: 28,
    fontWeight: "700",
    fontVariant: ["tabular-nums"],
    letterSpacing: 10,
    textAlign: "center",
  },
});
