import { StatusBar } from "expo-status-bar";
import LockKeyholeOpen from "lucide-react-native/icons/lock-keyhole-open";
import { useTranslation } from "react-i18next";
import { BackHandler, Modal, Platform, StyleSheet, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

import { ThemeProvider } from "../../context/ThemeContext";
import { ON_DARK_ARTWORK, SPACING } from "../../theme/tokens";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import BrandMark from "./BrandMark";
import NightSky from "./NightSky";

/** A window above native sheets and dialogs. iOS cannot present a Modal while another one, such as a picker, is open. */
function TopWindow({ children }) {
  if (Platform.OS === "ios") return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={BackHandler.exitApp}>
      {children}
    </Modal>
  );
}

export default function PrivacyOverlay({ isLocked, onUnlock }) {
  const { t } = useTranslation("settings");
  return (
    <TopWindow>
      <ThemeProvider preference="dark">
        <StatusBar style="light" />
        <NightSky style={styles.sky}>
          <BrandMark />
          {isLocked ? (
            <View style={styles.actions}>
              <AppText color={ON_DARK_ARTWORK} align="center">
                {t("appLock.locked")}
              </AppText>
              <Button icon={LockKeyholeOpen} label={t("appLock.unlock")} onPress={onUnlock} />
            </View>
          ) : null}
        </NightSky>
      </ThemeProvider>
    </TopWindow>
  );
}

const styles = StyleSheet.create({
  sky: { alignItems: "center", justifyContent: "center", padding: SPACING.xl },
  actions: { minWidth: 200, gap: SPACING.xl },
});
