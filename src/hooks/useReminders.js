import BellOff from "lucide-react-native/icons/bell-off";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useServices } from "../context/ServicesContext";
import { useToast } from "../context/ToastContext";
import { selectShowsReminderTitles } from "../store/accountPreferencesSlice";
import { selectEntries } from "../store/calendar/calendarSlice";
import { selectIsForeground } from "../store/deviceSlice";
import { selectNotificationPermission } from "../store/notificationSlice";
import { planReminders } from "../utils/calendar/reminders";
import { countDaysBetween, toDateString } from "../utils/calendar/wallClock";

function buildReminderNotification({ entry, date, instant }, showsTitles, t) {
  const dayCount = Math.max(0, countDaysBetween(toDateString(instant), date));
  return {
    identifier: `${entry.id}/${date}`,
    instant,
    // The lock screen shows this text to anyone who holds the phone.
    title: showsTitles ? entry.title : t("reminder.genericTitle"),
    body: dayCount === 1 ? t("reminder.bodyTomorrow") : t("reminder.body", { count: dayCount }),
    data: { type: "reminder", date },
  };
}

/** Schedules the nearest reminders after every change to the entries, and on each foreground. */
export default function useReminders() {
  const { t } = useTranslation("calendar");
  const { notifications } = useServices();
  const showToast = useToast();
  const entries = useSelector(selectEntries);
  const showsTitles = useSelector(selectShowsReminderTitles);
  const permission = useSelector(selectNotificationPermission);
  const isForeground = useSelector(selectIsForeground);

  useEffect(() => {
    // The system may suspend the app in the background before every reminder is scheduled.
    if (!isForeground || permission === null) return;

    const plan = permission === "granted" ? planReminders(entries, new Date()) : [];
    const reminders = plan.map((reminder) => buildReminderNotification(reminder, showsTitles, t));
    notifications
      .replaceReminders(reminders)
      .catch(() => showToast({ icon: BellOff, message: t("reminder.schedulingFailed") }));
  }, [entries, showsTitles, permission, isForeground, notifications, showToast, t]);
}
