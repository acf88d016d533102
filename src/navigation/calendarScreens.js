import CalendarEntryScreen from "../screens/CalendarEntryScreen";
import CalendarScreen from "../screens/CalendarScreen";
import NotificationSettingsScreen from "../screens/NotificationSettingsScreen";
import NotificationsScreen from "../screens/NotificationsScreen";

export const calendarScreens = [
  { name: "Calendar", component: CalendarScreen },
  { name: "CalendarEntry", component: CalendarEntryScreen, options: { animation: "slide_from_bottom" } },
  { name: "Notifications", component: NotificationsScreen },
  { name: "NotificationSettings", component: NotificationSettingsScreen },
];
