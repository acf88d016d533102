/** Returns `[routeName, params]` for a listed notification, or for the data of a push or a reminder. */
export function getNotificationRoute(notification) {
  switch (notification?.type) {
    case "like":
    case "comment":
      return ["PostDetail", { postId: notification.target_id }];
    case "follow":
      return ["UserProfile", { userId: notification.target_id }];
    case "event":
      return ["Event", { eventId: notification.target_id }];
    case "reminder":
      return ["Calendar", { date: notification.date }];
    default:
      // A newer server may send a type that this version of the app does not know.
      return ["Notifications"];
  }
}
