import { useFonts } from "expo-font";
import { useSelector } from "react-redux";

import { revokeQueuedToken } from "../../api/revocation";
import { OverlayProvider } from "../../context/OverlayContext";
import { useServices } from "../../context/ServicesContext";
import { ThemeProvider } from "../../context/ThemeContext";
import { ToastProvider } from "../../context/ToastContext";
import useDeviceStatus from "../../hooks/useDeviceStatus";
import useLanguageSync from "../../hooks/useLanguageSync";
import useOnResume from "../../hooks/useOnResume";
import OnboardingStack from "../../navigation/OnboardingStack";
import SignedInStack from "../../navigation/SignedInStack";
import ThemedNavigationContainer from "../../navigation/ThemedNavigationContainer";
import { selectThemePreference } from "../../store/preferencesSlice";
import { selectIsSignedIn } from "../../store/sessionSlice";
import { FONTS } from "../../theme/fonts";
import PrivacyGuard from "./PrivacyGuard";

/** Everything that depends on the session's store. */
export default function AppContent() {
  const services = useServices();
  const isSignedIn = useSelector(selectIsSignedIn);
  const themePreference = useSelector(selectThemePreference);
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  useDeviceStatus();
  useLanguageSync();
  useOnResume(() => revokeQueuedToken(services));

  if (!areFontsLoaded && !fontError) return null;
  return (
    <ThemeProvider preference={themePreference}>
      <PrivacyGuard>
        <ThemedNavigationContainer>
          <ToastProvider>
            <OverlayProvider>{isSignedIn ? <SignedInStack /> : <OnboardingStack />}</OverlayProvider>
          </ToastProvider>
        </ThemedNavigationContainer>
      </PrivacyGuard>
    </ThemeProvider>
  );
}
