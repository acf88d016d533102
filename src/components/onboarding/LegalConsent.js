import { Trans } from "react-i18next";
import { StyleSheet, Text } from "react-native";

import useOpenLegalPage from "../../hooks/useOpenLegalPage";
import AppText from "../ui/AppText";

export default function LegalConsent() {
  const openLegalPage = useOpenLegalPage();
  const renderLink = (page) => <Text role="link" style={styles.link} onPress={() => openLegalPage(page)} />;

  return (
    <AppText variant="caption" color="textMuted" align="center">
      <Trans
        ns="onboarding"
        i18nKey="welcome.consent"
        components={{ terms: renderLink("terms"), privacy: renderLink("privacy") }}
      />
    </AppText>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: "underline" },
});
