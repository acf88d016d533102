import { useFocusEffect, useNavigation } from "@react-navigation/native";
import CalendarHeart from "lucide-react-native/icons/calendar-heart";
import PenLine from "lucide-react-native/icons/pen-line";
import Settings from "lucide-react-native/icons/settings";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import { useGetMeQuery } from "../../api/users";
import { selectCurrentUser } from "../../store/sessionSlice";
import { SPACING } from "../../theme/tokens";
import Button from "../ui/Button";
import Card from "../ui/Card";
import EmptyState from "../ui/EmptyState";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";
import ProfileHeader from "./ProfileHeader";
import ProfileLayout from "./ProfileLayout";

export default function OwnProfile({ leading }) {
  const { t } = useTranslation("profile");
  const navigation = useNavigation();
  const user = useSelector(selectCurrentUser);
  const { refetch } = useGetMeQuery();

  // The follower count changes without any request from this device.
  useFocusEffect(
    useCallback(() => {
      refetch();
    }, [refetch]),
  );

  const editButton = (
    <Button
      size="small"
      variant="secondary"
      label={t("editProfile")}
      onPress={() => navigation.navigate("EditProfile")}
    />
  );

  return (
    <ProfileLayout
      userId={user.id}
      name={user.display_name}
      leading={leading}
      trailing={<IconButton icon={Settings} label={t("settings")} onPress={() => navigation.navigate("Settings")} />}
      onRefresh={refetch}
      header={
        <ProfileHeader user={user} action={editButton}>
          <Card style={styles.calendarCard}>
            <Row
              icon={CalendarHeart}
              title={t("common:navigation.Calendar")}
              titleVariant="name"
              subtitle={t("calendarHint")}
              onPress={() => navigation.navigate("Calendar")}
            />
          </Card>
        </ProfileHeader>
      }
      empty={
        <EmptyState
          compact
          icon={PenLine}
          title={t("ownEmpty.title")}
          message={t("ownEmpty.message")}
          action={{ label: t("ownEmpty.action"), onPress: () => navigation.navigate("Compose") }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  calendarCard: { marginTop: SPACING.xs, paddingVertical: SPACING.xs },
});
