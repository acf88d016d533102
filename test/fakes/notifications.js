/**
 * `promptAnswer` is what the member answers to the system prompt, and `launchData` is the data of
 * the notification whose tap started the app.
 */
export function createFakeNotifications({ permission = "granted", promptAnswer = "granted", launchData } = {}) {
  const tapListeners = new Set();
  const fake = {
    permission,
    reminders: [],
    getPermission: async () => fake.permission,
    requestPermission: jest.fn(async () => {
      fake.permission = promptAnswer;
      return promptAnswer;
    }),
    setChannel: async () => {},
    async replaceReminders(reminders) {
      fake.reminders = reminders;
    },
    onTap(listener) {
      if (launchData) listener(launchData);
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    clear: () => fake.replaceReminders([]),

    tap: (data) => tapListeners.forEach((listener) => listener(data)),
  };
  return fake;
}
