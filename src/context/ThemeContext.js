import { createContext, use } from "react";
import { useColorScheme } from "react-native";

import { PALETTES } from "../theme/tokens";

const THEMES = {
  dark: { scheme: "dark", colors: PALETTES.dark },
  light: { scheme: "light", colors: PALETTES.light },
};

const ThemeContext = createContext(THEMES.dark);

/** @param {{ preference: "system" | "light" | "dark" }} props */
export function ThemeProvider({ preference, children }) {
  const systemScheme = useColorScheme() === "light" ? "light" : "dark";
  const scheme = preference === "system" ? systemScheme : preference;
  return <ThemeContext value={THEMES[scheme]}>{children}</ThemeContext>;
}

export function useTheme() {
  return use(ThemeContext);
}

/** Resolves `color`, which is a palette key or a literal colour. */
export function useColor(color) {
  return useTheme().colors[color] ?? color;
}
