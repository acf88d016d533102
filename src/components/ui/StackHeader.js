import { useNavigation } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CONTROL_MAX_FONT_SCALE } from "../../theme/typography";
import AppText from "./AppText";
import HeaderBar from "./HeaderBar";
import IconButton from "./IconButton";

const LEADING_ICONS = { back: ChevronLeft, close: X };

/** @param {{ leading?: "back" | "close" | null }} props */
export default function StackHeader({ title, leading = "back", onBack, trailing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <HeaderBar>
      {leading ? (
        <IconButton icon={LEADING_ICONS[leading]} label={t(leading)} onPress={onBack ?? (() => navigation.goBack())} />
      ) : null}
      <View style={styles.title}>
        {title ? (
          <AppText role="heading" variant="title" numberOfLines={1} maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
            {title}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, paddingLeft: 2 },
});
