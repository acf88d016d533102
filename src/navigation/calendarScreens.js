import NotificationSettingsScreen from "../screens/NotificationSettingsScreen";
import NotificationsScreen from "../screens/NotificationsScreen";

export const calendarScreens = [
  { name: "Notifications", component: NotificationsScreen },
  { name: "NotificationSettings", component: NotificationSettingsScreen },
];
