import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useFormat from "../../hooks/useFormat";
import useThemedStyles from "../../hooks/useThemedStyles";
import { RADIUS, SPACING } from "../../theme/tokens";
import AppText from "../ui/AppText";
import Avatar from "../ui/Avatar";

/** The stored text of a reported target, under its author and the age of `date`. */
export default function Snapshot({ target, date, numberOfLines, children }) {
  const { t } = useTranslation("moderation");
  const styles = useThemedStyles(createStyles);
  const { formatRelativeTime } = useFormat();
  const unnamedLabel = target.target_id ? t("common:anonymous") : t("history.erasedAccount");

  return (
    <View style={styles.panel}>
      <View style={styles.byline}>
        <Avatar user={target.author} size={24} />
        <AppText variant="caption" color="textMuted" style={styles.author}>
          {target.author ? `@${target.author.handle}` : unnamedLabel} · {formatRelativeTime(date)}
        </AppText>
      </View>
      <AppText variant="callout" color={target.snapshot ? "text" : "textMuted"} numberOfLines={numberOfLines}>
        {target.snapshot || t("history.noText")}
      </AppText>
      {children}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    panel: {
      gap: SPACING.sm,
      padding: SPACING.md,
      backgroundColor: colors.surfaceRaised,
      borderRadius: RADIUS.control,
    },
    byline: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
    author: { flex: 1 },
  });
