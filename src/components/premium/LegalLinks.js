import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useOpenLegalPage from "../../hooks/useOpenLegalPage";
import { SPACING } from "../../theme/tokens";
import TextButton from "../ui/TextButton";

const PAGES = ["terms", "privacy"];

export default function LegalLinks() {
  const { t } = useTranslation("premium");
  const openLegalPage = useOpenLegalPage();

  return (
    <View style={styles.links}>
      {PAGES.map((page) => (
        <TextButton
          key={page}
          role="link"
          color="textMuted"
          label={t(`legal.${page}`)}
          onPress={() => openLegalPage(page)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: SPACING.xl },
});
