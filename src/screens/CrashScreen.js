import { StatusBar } from "expo-status-bar";
import HeartCrack from "lucide-react-native/icons/heart-crack";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import EmptyState from "../components/ui/EmptyState";
import useThemedStyles from "../hooks/useThemedStyles";

/** Renders outside the store and the navigator, because either may be what failed. */
export default function CrashScreen({ onRetry }) {
  const { t } = useTranslation("settings");
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <EmptyState
        icon={HeartCrack}
        title={t("crash.title")}
        message={t("crash.message")}
        action={{ label: t("crash.restart"), onPress: onRetry }}
      />
    </View>
  );
}

const createStyles = (colors) => StyleSheet.create({ screen: { flex: 1, backgroundColor: colors.background } });
