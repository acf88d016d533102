import { useIsFocused } from "@react-navigation/native";
import { isToday } from "date-fns/isToday";
import Bell from "lucide-react-native/icons/bell";
import Settings from "lucide-react-native/icons/settings";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDispatch } from "react-redux";
import { getListItems } from "../api/cursorList";
import {
  clearUnreadDots,
  useListNotificationsInfiniteQuery,
  useMarkNotificationsReadMutation,
} from "../api/notifications";
import { AVATAR_SIZE } from "../components/notification/NotificationAvatar";
import NotificationRow from "../components/notification/NotificationRow";
import { NOTIFICATION_TYPES } from "../components/notification/notificationTypes";
import PermissionNotice from "../components/notification/PermissionNotice";
import RowSkeleton from "../components/skeletons/RowSkeleton";
import Card from "../components/ui/Card";
import EmptyState from "../components/ui/EmptyState";
import IconButton from "../components/ui/IconButton";
import PaginatedList from "../components/ui/PaginatedList";
import Screen from "../components/ui/Screen";
import SectionLabel from "../components/ui/SectionLabel";
import StackHeader from "../components/ui/StackHeader";
import { getNotificationRoute } from "../navigation/notificationRoutes";
import { SPACING } from "../theme/tokens";

/** Returns a heading row and the notification rows for each section that has any. */
function buildRows(notifications) {
  // A newer server may send a type that this version of the app has no translation for.
  const knownNotifications = notifications.filter(({ type }) => type in NOTIFICATION_TYPES);
  const sections = {
    today: knownNotifications.filter((notification) => isToday(notification.created_at)),
    earlier: knownNotifications.filter((notification) => !isToday(notification.created_at)),
  };
  return Object.entries(sections)
    .filter(([, items]) => items.length > 0)
    .flatMap(([section, items], sectionIndex) => [
      { id: section, kind: "heading", isFirst: sectionIndex === 0 },
      ...items.map((notification, index) => ({
        id: notification.id,
        kind: "notification",
        notification,
        isFirst: index === 0,
        isLast: index === items.length - 1,
      })),
    ]);
}

/** Tells the server what the member has seen. The dots stay until they leave the screen. */
function useReadReceipts(notifications) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const [markRead] = useMarkNotificationsReadMutation();
  const until = notifications.some((notification) => !notification.read) ? notifications[0].created_at : null;

  useEffect(() => {
    if (isFocused && until) markRead({ notificationRead: { until } });
  }, [isFocused, until, markRead]);

  useEffect(
    () => () => {
      dispatch(clearUnreadDots());
    },
    [dispatch],
  );
}

export default function NotificationsScreen({ navigation }) {
  const { t } = useTranslation("notifications");
  const dispatch = useDispatch();
  const query = useListNotificationsInfiniteQuery(undefined, { refetchOnMountOrArgChange: true });
  useReadReceipts(getListItems(query.currentData));

  function openTarget(notification) {
    dispatch(clearUnreadDots(notification.id));
    navigation.push(...getNotificationRoute(notification));
  }

  function renderRow({ item: { id, kind, notification, isFirst, isLast } }) {
    if (kind === "heading") {
      return (
        <SectionLabel style={[styles.heading, !isFirst && styles.laterHeading]}>{t(`sections.${id}`)}</SectionLabel>
      );
    }
    return (
      <NotificationRow
        notification={notification}
        isFirst={isFirst}
        isLast={isLast}
        onPress={() => openTarget(notification)}
      />
    );
  }

  return (
    <Screen
      header={
        <StackHeader
          title={t("title")}
          trailing={
            <IconButton
              icon={Settings}
              label={t("openPreferences")}
              onPress={() => navigation.navigate("NotificationSettings")}
            />
          }
        />
      }
    >
      <PaginatedList
        query={query}
        gap={0}
        transformItems={buildRows}
        getItemType={(row) => row.kind}
        renderItem={renderRow}
        header={<PermissionNotice style={styles.notice} />}
        skeleton={
          <Card>
            <RowSkeleton avatarSize={AVATAR_SIZE} />
          </Card>
        }
        empty={<EmptyState icon={Bell} title={t("empty.title")} message={t("empty.message")} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: SPACING.md },
  heading: { paddingBottom: SPACING.sm },
  laterHeading: { paddingTop: SPACING.lg },
});
