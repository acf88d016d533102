import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import useFormat from "../../hooks/useFormat";
import useThemedStyles from "../../hooks/useThemedStyles";
import { RADIUS, SPACING } from "../../theme/tokens";
import AppText from "../ui/AppText";
import Divider from "../ui/Divider";
import Touchable from "../ui/Touchable";
import NotificationAvatar from "./NotificationAvatar";

/** One row of a section's card. `isFirst` and `isLast` draw the card's ends, since a list recycles single rows. */
export default function NotificationRow({ notification, isFirst, isLast, onPress }) {
  const { t } = useTranslation("notifications");
  const styles = useThemedStyles(createStyles);
  const { formatRelativeTime } = useFormat();

  const isEvent = notification.type === "event";
  const subject = isEvent ? notification.preview : (notification.actor?.display_name ?? t("common:anonymous"));
  const predicate = t(`predicates.${notification.type}`);
  const detail = [formatRelativeTime(notification.created_at), !isEvent && notification.preview]
    .filter(Boolean)
    .join(" · ");
  const label = [!notification.read && t("unread"), subject + predicate, detail].filter(Boolean).join(", ");

  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      {isFirst ? null : <Divider />}
      <Touchable aria-label={label} onPress={onPress} style={styles.row}>
        <NotificationAvatar notification={notification} />
        <View style={styles.text}>
          <AppText variant="callout" numberOfLines={3}>
            <AppText variant="callout" style={styles.subject}>
              {subject}
            </AppText>
            {predicate}
          </AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {detail}
          </AppText>
        </View>
        {notification.read ? null : <View style={styles.unreadDot} />}
      </Touchable>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    segment: {
      paddingHorizontal: SPACING.gutter,
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderLeftWidth: 1,
      borderRightWidth: 1,
    },
    firstSegment: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
    lastSegment: { borderBottomWidth: 1, borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
    row: { flexDirection: "row", alignItems: "center", gap: SPACING.gutter, paddingVertical: 13 },
    text: { flex: 1 },
    subject: { fontWeight: "700" },
    unreadDot: { width: 9, height: 9, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
  });
