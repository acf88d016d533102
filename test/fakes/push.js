export function createFakePush() {
  const listeners = new Set();
  return {
    platform: "ios",
    register: async () => "device-token",
    onReceive(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Delivers a push to the app in the foreground. */
    receive: (data) => listeners.forEach((listener) => listener(data)),
  };
}
