import BellOff from "lucide-react-native/icons/bell-off";
import BellRing from "lucide-react-native/icons/bell-ring";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useServices } from "../../context/ServicesContext";
import useNotificationPrimer from "../../hooks/useNotificationPrimer";
import { selectNotificationPermission } from "../../store/notificationSlice";
import Notice from "../ui/Notice";

/**
 * Offers to turn notifications on, or links to system settings once they are denied.
 * @param {{subject?: "all" | "reminders"}} props What the member misses without them.
 */
export default function PermissionNotice({ subject = "all", style }) {
  const { t } = useTranslation("notifications");
  const { systemSettings } = useServices();
  const permission = useSelector(selectNotificationPermission);
  const openPrimer = useNotificationPrimer();

  if (permission === "denied") {
    return (
      <Notice
        icon={BellOff}
        message={t(`permission.denied.${subject}`)}
        action={{ label: t("common:openSettings"), onPress: () => systemSettings.open() }}
        style={style}
      />
    );
  }
  if (permission === "undetermined") {
    return (
      <Notice
        icon={BellRing}
        message={t(`permission.undetermined.${subject}`)}
        action={{ label: t("permission.turnOn"), onPress: openPrimer }}
        style={style}
      />
    );
  }
  return null;
}
