import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../theme/tokens";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import Screen from "../ui/Screen";
import StackHeader from "../ui/StackHeader";
import BackgroundShowcase from "./BackgroundShowcase";

const BENEFITS = ["backgrounds", "permanence"];

/** The previews, headline and benefits that every state of the Premium screen starts with. */
export default function PremiumLayout({ headline, headerAction, footer, children }) {
  const { t } = useTranslation("premium");

  return (
    <Screen scroll header={<StackHeader leading="close" title={t("title")} trailing={headerAction} />} footer={footer}>
      <BackgroundShowcase />
      <AppText role="heading" variant="display" align="center">
        {headline}
      </AppText>
      <View style={styles.benefits}>
        {BENEFITS.map((benefit) => (
          <View key={benefit} style={styles.benefit}>
            <Icon icon={Check} size={18} color="premium" />
            <AppText variant="callout" style={styles.benefitText}>
              {t(`benefits.${benefit}`)}
            </AppText>
          </View>
        ))}
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  benefits: { gap: 6, marginTop: -SPACING.xs, marginBottom: SPACING.xs, paddingHorizontal: SPACING.sm },
  benefit: { flexDirection: "row", alignItems: "center", gap: 10 },
  benefitText: { flex: 1 },
});
