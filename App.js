import { preventAutoHideAsync } from "expo-splash-screen";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import AppContent from "./src/components/app/AppContent";
import CrashBoundary from "./src/components/app/CrashBoundary";
import { ServicesContext } from "./src/context/ServicesContext";
import StoreProvider from "./src/context/StoreProvider";

// The splash screen stays until the saved session and the fonts are loaded.
preventAutoHideAsync();

/** @param {{ services: ReturnType<typeof import("./src/services").createServices> }} props */
export default function App({ services }) {
  return (
    <GestureHandlerRootView>
      <CrashBoundary>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ServicesContext value={services}>
              <StoreProvider>
                <AppContent />
              </StoreProvider>
            </ServicesContext>
          </KeyboardProvider>
        </SafeAreaProvider>
      </CrashBoundary>
    </GestureHandlerRootView>
  );
}
