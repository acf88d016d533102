import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect } from "react";

import { useTheme } from "../context/ThemeContext";
import { navigationRef } from "./navigationRef";

/** Gives the navigator, the status bar and the window behind transitions the app's colours. */
export default function ThemedNavigationContainer({ children }) {
  const { colors, scheme } = useTheme();
  const { accent, background, border, text } = colors;
  const theme = {
    ...DefaultTheme,
    dark: scheme === "dark",
    colors: { primary: accent, notification: accent, background, card: background, border, text },
  };

  useEffect(() => {
    setBackgroundColorAsync(background);
  }, [background]);

  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={hideSplashScreen}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      {children}
    </NavigationContainer>
  );
}
