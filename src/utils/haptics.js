import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from "expo-haptics";

export function playLightHaptic() {
  impactAsync(ImpactFeedbackStyle.Light);
}

export function playSuccessHaptic() {
  notificationAsync(NotificationFeedbackType.Success);
}
