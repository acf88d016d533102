// A browser cannot schedule notifications, so this only keeps the permission.
// Set the local storage item to "denied" to see the screens' denied states.
const PERMISSION_KEY = "dev:notificationPermission";

export const notifications = {
  getPermission: async () => localStorage.getItem(PERMISSION_KEY) ?? "undetermined",
  async requestPermission() {
    localStorage.setItem(PERMISSION_KEY, "granted");
    return "granted";
  },
  setChannel: async () => {},
  replaceReminders: async () => {},
  onTap: () => () => {},
  clear: async () => {},
};
