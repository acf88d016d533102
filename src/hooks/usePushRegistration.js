import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { notificationsApi } from "../api/notifications";
import { useServices } from "../context/ServicesContext";
import { selectIsOnlineInForeground } from "../store/deviceSlice";
import { selectNotificationPermission, selectPushPreferences } from "../store/notificationSlice";
import { registerPushToken } from "../store/pushRegistration";

function selectCanRegister(state) {
  return selectNotificationPermission(state) === "granted" && selectIsOnlineInForeground(state);
}

/**
 * Sends the push token with the toggles and the language whenever they change. It is sent again on reconnect and
 * foreground, which covers a failed request and a token that the system replaced.
 */
export default function usePushRegistration() {
  const dispatch = useDispatch();
  const { push } = useServices();
  const locale = useTranslation().i18n.language;
  const prefs = useSelector(selectPushPreferences);
  const canRegister = useSelector(selectCanRegister);

  useEffect(() => {
    if (canRegister) dispatch(registerPushToken({ prefs, locale }));
  }, [canRegister, prefs, locale, dispatch]);

  useEffect(
    () => push.onReceive(() => dispatch(notificationsApi.util.invalidateTags(["UnreadCount"]))),
    [push, dispatch],
  );
}
