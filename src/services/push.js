import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

/** Remote notifications, addressed by the device's own APNs or FCM token. */
export const push = {
  platform: Platform.OS,

  /** @returns {Promise<string>} The device token. */
  async register() {
    const { data } = await Notifications.getDevicePushTokenAsync();
    return data;
  },

  /** Calls `listener` with the data of each notification that arrives in the foreground. */
  onReceive(listener) {
    const subscription = Notifications.addNotificationReceivedListener((notification) =>
      listener(notification.request.content.data),
    );
    return () => subscription.remove();
  },
};
