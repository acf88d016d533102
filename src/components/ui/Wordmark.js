import { Text } from "react-native";

import { useColor } from "../../context/ThemeContext";
import AppText from "./AppText";

export default function Wordmark({ size = 26, color = "text" }) {
  const letterColor = useColor("accent");
  return (
    <AppText
      aria-label="Koyoi"
      role="heading"
      variant="display"
      color={color}
      allowFontScaling={false}
      style={{ fontSize: size, lineHeight: size * 1.4 }}
    >
      koy<Text style={{ color: letterColor }}>o</Text>i
    </AppText>
  );
}
