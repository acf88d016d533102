import { Children } from "react";
import { Text } from "react-native";

import { useColor } from "../../context/ThemeContext";
import { SYSTEM_DISPLAY_STYLES, TEXT_STYLES } from "../../theme/typography";

// Anything beyond the Latin blocks and general punctuation, which the display font covers.
const NON_LATIN_PATTERN = /[^\s\u0020-\u024f\u2000-\u20cf]/;

function hasNonLatinText(children) {
  return Children.toArray(children).some((child) => typeof child === "string" && NON_LATIN_PATTERN.test(child));
}

/** Text in one of the `TEXT_STYLES` variants. `color` is a palette key or a literal colour. */
export default function AppText({ variant = "body", color = "text", align, style, children, ...textProps }) {
  const needsSystemFont = variant in SYSTEM_DISPLAY_STYLES && hasNonLatinText(children);
  const variantStyle = needsSystemFont ? SYSTEM_DISPLAY_STYLES[variant] : TEXT_STYLES[variant];
  const textColor = useColor(color);

  return (
    <Text style={[variantStyle, { color: textColor, textAlign: align }, style]} {...textProps}>
      {children}
    </Text>
  );
}
