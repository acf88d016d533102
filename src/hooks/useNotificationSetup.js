import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { useServices } from "../context/ServicesContext";
import { selectIsForeground } from "../store/deviceSlice";
import { permissionChanged } from "../store/notificationSlice";

// The server addresses its pushes to "activity".
const CHANNEL_IDS = ["activity", "reminders"];

/** Names the Android channels, and reads the permission on each foreground, as system settings can change it. */
export default function useNotificationSetup() {
  const { t } = useTranslation("notifications");
  const dispatch = useDispatch();
  const { notifications } = useServices();
  const isForeground = useSelector(selectIsForeground);

  useEffect(() => {
    CHANNEL_IDS.forEach((channelId) => notifications.setChannel(channelId, t(`channels.${channelId}`)));
  }, [notifications, t]);

  useEffect(() => {
    if (isForeground) notifications.getPermission().then((permission) => dispatch(permissionChanged(permission)));
  }, [isForeground, notifications, dispatch]);
}
