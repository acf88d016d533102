import { useTranslation } from "react-i18next";
import PushPreferences from "../components/notification/PushPreferences";
import Screen from "../components/ui/Screen";
import StackHeader from "../components/ui/StackHeader";

/** The toggles of Settings on their own, so that the link from Notifications lands on them. */
export default function NotificationSettingsScreen() {
  const { t } = useTranslation("notifications");

  return (
    <Screen scroll header={<StackHeader title={t("openPreferences")} />}>
      <PushPreferences />
    </Screen>
  );
}
