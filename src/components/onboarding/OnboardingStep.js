import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../theme/tokens";
import AppText from "../ui/AppText";
import Screen from "../ui/Screen";
import StackHeader from "../ui/StackHeader";

const STEP_COUNT = 3;

export default function OnboardingStep({ step, title, subtitle, footer, onBack, children }) {
  const { t } = useTranslation("onboarding");
  const progress = (
    <AppText variant="caption" color="textMuted">
      {t("step", { step, total: STEP_COUNT })}
    </AppText>
  );

  return (
    <Screen
      scroll
      header={<StackHeader onBack={onBack} trailing={progress} />}
      footer={footer}
      contentStyle={styles.content}
      footerStyle={styles.footer}
    >
      <View>
        <AppText role="heading" variant="display">
          {title}
        </AppText>
        <AppText variant="callout" color="textMuted">
          {subtitle}
        </AppText>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
  footer: { paddingHorizontal: SPACING.lg, borderTopWidth: 0 },
});
