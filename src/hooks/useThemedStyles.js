import { useMemo } from "react";

import { useTheme } from "../context/ThemeContext";

/** Returns `createStyles(colors)` for the current palette. `createStyles` must be declared at module level. */
export default function useThemedStyles(createStyles) {
  const { colors } = useTheme();
  return useMemo(() => createStyles(colors), [createStyles, colors]);
}
