import { View } from "react-native";

import { useColor } from "../../context/ThemeContext";

export default function Divider({ style }) {
  const backgroundColor = useColor("border");
  return <View style={[{ height: 1, backgroundColor }, style]} />;
}
