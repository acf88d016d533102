import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import BrandMark from "../components/app/BrandMark";
import NightSky from "../components/app/NightSky";
import SessionEndNotice from "../components/onboarding/SessionEndNotice";
import SignInOptions from "../components/onboarding/SignInOptions";
import AppText from "../components/ui/AppText";
import { ThemeProvider } from "../context/ThemeContext";
import { ON_DARK_ARTWORK, SPACING } from "../theme/tokens";

export default function WelcomeScreen() {
  const { t } = useTranslation("onboarding");
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const safeArea = { paddingTop: insets.top, paddingBottom: insets.bottom + SPACING.gutter };

  return (
    <ThemeProvider preference="dark">
      {isFocused ? <StatusBar style="light" /> : null}
      <NightSky>
        <ScrollView bounces={false} contentContainerStyle={[styles.content, safeArea]}>
          <View style={styles.hero}>
            <BrandMark />
            <AppText color={ON_DARK_ARTWORK} align="center" style={styles.tagline}>
              {t("welcome.tagline")}
            </AppText>
          </View>
          <SignInOptions notice={<SessionEndNotice />} />
        </ScrollView>
      </NightSky>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.gutter },
  hero: { flexGrow: 1, alignItems: "center", justifyContent: "center", paddingVertical: SPACING.lg },
  tagline: { maxWidth: 280, fontSize: 18, lineHeight: 28 },
});
