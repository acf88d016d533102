import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";

export const localAuthentication = {
  /** Whether the device has a passcode or biometrics. */
  isEnrolled: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  /** Shows the system prompt and resolves to whether the device's owner passed it. */
  authenticate: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
};
