import MailCheck from "lucide-react-native/icons/mail-check";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useStartSignInMutation } from "../../api/account";
import { useToast } from "../../context/ToastContext";
import Button from "../ui/Button";
import RequestError from "../ui/RequestError";

const COOLDOWN_MS = 30_000;

/** Counts down to a deadline rather than by ticks, because timers pause while the member is in their mail app. */
function useCooldown() {
  const [deadline, setDeadline] = useState(() => Date.now() + COOLDOWN_MS);
  const [remainingMs, setRemainingMs] = useState(COOLDOWN_MS);
  const isRunning = remainingMs > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setRemainingMs(deadline - Date.now()), 1000);
    return () => clearInterval(timer);
  }, [deadline, isRunning]);

  function restart() {
    setDeadline(Date.now() + COOLDOWN_MS);
    setRemainingMs(COOLDOWN_MS);
  }

  return { isRunning, seconds: Math.ceil(remainingMs / 1000), restart };
}

export default function ResendCodeButton({ email, onSent }) {
  const { t, i18n } = useTranslation("onboarding");
  const showToast = useToast();
  const cooldown = useCooldown();
  const [startSignIn, request] = useStartSignInMutation();

  async function resendCode() {
    const { error } = await startSignIn({ signInStart: { email, locale: i18n.language } });
    if (error) return;
    cooldown.restart();
    showToast({ icon: MailCheck, message: t("code.resent") });
    onSent();
  }

  return (
    <>
      <Button
        variant="secondary"
        size="medium"
        label={cooldown.isRunning ? t("code.resendIn", { seconds: cooldown.seconds }) : t("code.resend")}
        disabled={cooldown.isRunning}
        loading={request.isLoading}
        onPress={resendCode}
      />
      <RequestError error={request.error} onRetry={resendCode} />
    </>
  );
}
