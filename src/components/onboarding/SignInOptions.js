import { useNavigation } from "@react-navigation/native";
import KeyRound from "lucide-react-native/icons/key-round";
import Mail from "lucide-react-native/icons/mail";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";

import { useSignInWithPasskeyMutation } from "../../api/passkeys";
import useThemedStyles from "../../hooks/useThemedStyles";
import { signedIn } from "../../store/sessionSlice";
import { RADIUS, SPACING } from "../../theme/tokens";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Checkbox from "../ui/Checkbox";
import FieldError from "../ui/FieldError";
import Icon from "../ui/Icon";
import RequestError from "../ui/RequestError";
import LegalConsent from "./LegalConsent";

/** The age confirmation and the two ways to sign in, which both require it. */
export default function SignInOptions({ notice }) {
  const { t, i18n } = useTranslation("onboarding");
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const [isAgeConfirmed, setIsAgeConfirmed] = useState(false);
  const [hasTriedToContinue, setHasTriedToContinue] = useState(false);
  const [signInWithPasskey, passkeyRequest] = useSignInWithPasskeyMutation();

  function continueIfAgeConfirmed(action) {
    setHasTriedToContinue(true);
    if (isAgeConfirmed) action();
  }

  async function startPasskeySignIn() {
    const { data: session } = await signInWithPasskey({ locale: i18n.language });
    if (session) dispatch(signedIn(session));
  }

  return (
    <View style={styles.panel}>
      {passkeyRequest.error ? (
        <RequestError error={passkeyRequest.error} onRetry={() => continueIfAgeConfirmed(startPasskeySignIn)} />
      ) : (
        notice
      )}
      <View>
        <View style={styles.promise}>
          <Icon icon={ShieldCheck} size={22} color="success" />
          <AppText variant="footnote" color="textMuted" style={styles.promiseText}>
            {t("welcome.promise")}
          </AppText>
        </View>
        <Checkbox label={t("welcome.age")} checked={isAgeConfirmed} onChange={setIsAgeConfirmed} />
        <FieldError message={hasTriedToContinue && !isAgeConfirmed ? t("welcome.ageRequired") : null} />
      </View>
      <Button
        icon={Mail}
        label={t("welcome.email")}
        onPress={() => continueIfAgeConfirmed(() => navigation.navigate("SignInEmail"))}
      />
      <Button
        icon={KeyRound}
        variant="secondary"
        label={t("welcome.passkey")}
        loading={passkeyRequest.isLoading}
        onPress={() => continueIfAgeConfirmed(startPasskeySignIn)}
      />
      <LegalConsent />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    panel: {
      gap: SPACING.md,
      padding: SPACING.lg,
      backgroundColor: colors.background,
      borderColor: colors.border,
      borderWidth: 1,
      borderRadius: RADIUS.sheet,
    },
    promise: { flexDirection: "row", alignItems: "center", gap: SPACING.md, marginBottom: SPACING.xs },
    promiseText: { flex: 1 },
  });
