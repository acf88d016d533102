import { useNavigation } from "@react-navigation/native";
import Bell from "lucide-react-native/icons/bell";
import CalendarHeart from "lucide-react-native/icons/calendar-heart";
import PartyPopper from "lucide-react-native/icons/party-popper";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useUnreadCount from "../../hooks/useUnreadCount";
import { CONTROL_MAX_FONT_SCALE } from "../../theme/typography";
import AppText from "./AppText";
import HeaderBar from "./HeaderBar";
import IconButton from "./IconButton";
import Wordmark from "./Wordmark";

/** Shows `title`, or the wordmark without one, and the shortcuts to Events, Calendar and Notifications. */
export default function TabHeader({ title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();

  function getShortcutProps(routeName) {
    return { label: t(`navigation.${routeName}`), onPress: () => navigation.navigate(routeName) };
  }

  return (
    <HeaderBar>
      <View style={styles.title}>
        {title ? (
          <AppText role="heading" variant="display" numberOfLines={1} maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
            {title}
          </AppText>
        ) : (
          <Wordmark />
        )}
      </View>
      <IconButton icon={PartyPopper} {...getShortcutProps("Events")} />
      <IconButton icon={CalendarHeart} {...getShortcutProps("Calendar")} />
      <IconButton icon={Bell} badgeCount={unreadCount} {...getShortcutProps("Notifications")} />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
