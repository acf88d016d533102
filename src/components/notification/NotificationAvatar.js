import MoonStar from "lucide-react-native/icons/moon-star";
import { StyleSheet, View } from "react-native";
import { useTheme } from "../../context/ThemeContext";
import useThemedStyles from "../../hooks/useThemedStyles";
import { BACKGROUNDS } from "../../theme/backgrounds";
import { ON_DARK_ARTWORK, RADIUS } from "../../theme/tokens";
import Avatar from "../ui/Avatar";
import Gradient from "../ui/Gradient";
import Icon from "../ui/Icon";
import { NOTIFICATION_TYPES } from "./notificationTypes";

export const AVATAR_SIZE = 44;

/** The actor, or Koyoi's moon for an event notice, with a badge for the notification's type. */
export default function NotificationAvatar({ notification }) {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { icon, getColor } = NOTIFICATION_TYPES[notification.type];

  return (
    <View>
      {notification.type === "event" ? (
        <Gradient colors={BACKGROUNDS.dusk.gradient} style={styles.emblem}>
          <Icon icon={MoonStar} size={22} color={ON_DARK_ARTWORK} />
        </Gradient>
      ) : (
        <Avatar user={notification.actor} size={AVATAR_SIZE} />
      )}
      <View style={[styles.badge, { backgroundColor: getColor(colors) }]}>
        <Icon icon={icon} size={11} color="onAccent" strokeWidth={2.5} />
      </View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    emblem: {
      width: AVATAR_SIZE,
      height: AVATAR_SIZE,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: RADIUS.pill,
    },
    badge: {
      position: "absolute",
      right: -5,
      bottom: -5,
      padding: 4,
      borderRadius: RADIUS.pill,
      borderWidth: 2,
      borderColor: colors.surface,
    },
  });
