import { allowScreenCaptureAsync, preventScreenCaptureAsync } from "expo-screen-capture";
import { Platform } from "react-native";

export const screenProtection = {
  /**
   * Android takes its app switcher picture before the privacy overlay can render, so the window is marked secure
   * instead. That also blocks screenshots.
   */
  async setEnabled(isEnabled) {
    if (Platform.OS === "android") await (isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
  },
};
