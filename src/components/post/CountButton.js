import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import useFormat from "../../hooks/useFormat";
import { MIN_TOUCH_SIZE } from "../../theme/tokens";
import AppText from "../ui/AppText";
import Touchable from "../ui/Touchable";

/** An icon, given as `children`, followed by a count. */
export default function CountButton({ label, count, color = "textMuted", onPress, children }) {
  const { t } = useTranslation("post");
  const { formatCount } = useFormat();
  return (
    <Touchable aria-label={t("card.labelWithCount", { label, value: count })} onPress={onPress} style={styles.button}>
      {children}
      <AppText variant="footnote" color={color} style={styles.count}>
        {formatCount(count)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 72,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingRight: 16,
  },
  count: { fontWeight: "600", fontVariant: ["tabular-nums"] },
});
