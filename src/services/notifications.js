import * as Notifications from "expo-notifications";

/** @typedef {"granted" | "undetermined" | "denied"} NotificationPermission */

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Scheduling an identifier again replaces it, so an interruption leaves the unchanged reminders in place. */
async function scheduleReminders(reminders) {
  const identifiers = new Set(reminders.map((reminder) => reminder.identifier));
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (!identifiers.has(identifier)) await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  for (const { identifier, instant, ...content } of reminders) {
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: { ...content, sound: true },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: instant, channelId: "reminders" },
    });
  }
}

let lastReplacement = Promise.resolve();
let latestReminders = [];

/** Replacements run one at a time, and one that is superseded while it waits is skipped. */
function replaceReminders(reminders) {
  latestReminders = reminders;
  const replace = () => (reminders === latestReminders ? scheduleReminders(reminders) : undefined);
  lastReplacement = lastReplacement.then(replace, replace);
  return lastReplacement;
}

/** Android reports "denied" before the first prompt, so `canAskAgain` decides. */
function toPermission({ granted, canAskAgain }) {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

/** The device's notification center: permission, local reminders, and taps on any notification. */
export const notifications = {
  /** @returns {Promise<NotificationPermission>} */
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

  /** @returns {Promise<NotificationPermission>} */
  requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),

  /** Creates or renames an Android channel. Android prompts for permission only once one exists. */
  setChannel: (channelId, name) =>
    Notifications.setNotificationChannelAsync(channelId, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    }),

  /** @type {(reminders: {identifier: string, title: string, body: string, data: object, instant: Date}[]) => Promise<void>} */
  replaceReminders,

  /** Calls `listener` with each tapped notification's data, including the tap that started the app. */
  onTap(listener) {
    const consumeResponse = (response) => {
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data);
    };
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) consumeResponse(launchResponse);

    const subscription = Notifications.addNotificationResponseReceivedListener(consumeResponse);
    return () => subscription.remove();
  },

  /** Cancels the reminders and removes the notifications on display. */
  async clear() {
    await replaceReminders([]);
    await Notifications.dismissAllNotificationsAsync();
  },
};
