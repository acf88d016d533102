import BellRing from "lucide-react-native/icons/bell-ring";
import CalendarHeart from "lucide-react-native/icons/calendar-heart";
import MessageCircleHeart from "lucide-react-native/icons/message-circle-heart";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";
import { useServices } from "../../context/ServicesContext";
import { permissionChanged } from "../../store/notificationSlice";
import { BACKGROUNDS } from "../../theme/backgrounds";
import { ON_DARK_ARTWORK, RADIUS, SPACING } from "../../theme/tokens";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Gradient from "../ui/Gradient";
import Icon from "../ui/Icon";
import Row from "../ui/Row";
import SheetPanel from "../ui/SheetPanel";

const REASONS = [
  { key: "activity", icon: MessageCircleHeart, color: "accent" },
  { key: "reminders", icon: CalendarHeart, color: "accent" },
  { key: "privacy", icon: ShieldCheck, color: "success" },
];

/** Comes before the system prompt, which iOS shows only once. */
export default function NotificationPrimer({ onClose }) {
  const { t } = useTranslation("notifications", { keyPrefix: "primer" });
  const dispatch = useDispatch();
  const { notifications } = useServices();

  async function requestPermission() {
    onClose();
    dispatch(permissionChanged(await notifications.requestPermission()));
  }

  return (
    <SheetPanel
      onClose={onClose}
      footer={
        <>
          <Button label={t("accept")} onPress={requestPermission} />
          <Button label={t("decline")} variant="ghost" size="medium" onPress={onClose} />
        </>
      }
    >
      <Gradient colors={BACKGROUNDS.dusk.gradient} style={styles.emblem}>
        <Icon icon={BellRing} size={30} color={ON_DARK_ARTWORK} />
      </Gradient>
      <AppText role="heading" variant="heading" align="center">
        {t("title")}
      </AppText>
      <View>
        {REASONS.map(({ key, icon, color }) => (
          <Row
            key={key}
            icon={icon}
            iconColor={color}
            title={t(`${key}.title`)}
            titleVariant="name"
            subtitle={t(`${key}.detail`)}
          />
        ))}
      </View>
    </SheetPanel>
  );
}

const styles = StyleSheet.create({
  emblem: { alignSelf: "center", padding: SPACING.lg, borderRadius: RADIUS.pill },
});
