export default {
  title: "Notifications",
  openPreferences: "Notification settings",
  unread: "Unread",
  sections: { today: "Today", earlier: "Earlier" },
  // Each follows the member's name or the event's title.
  predicates: {
    like: " liked your story",
    comment: " commented",
    follow: " followed you",
    event: " has started",
  },
  empty: {
    title: "All quiet tonight",
    message: "Likes, comments and new followers will show up here.",
  },
  permission: {
    turnOn: "Turn on",
    undetermined: {
      all: "Hear about replies and reminders as they happen.",
      reminders: "This reminder needs notifications to reach you.",
    },
    denied: {
      all: "Notifications are off, so reminders can't reach you.",
      reminders: "Reminders are unavailable while notifications are off.",
    },
  },
  primer: {
    title: "Don't miss a moment",
    activity: { title: "Replies and likes", detail: "Know when someone answers your story." },
    reminders: { title: "Your special days", detail: "Get reminders from your memory calendar." },
    privacy: { title: "Safe on your lock screen", detail: "They never name anyone or quote a story." },
    accept: "Turn on notifications",
    decline: "Not now",
  },
  preferences: {
    title: "Notify me about",
    like: "Likes",
    comment: "Comments",
    follow: "New followers",
    event: "Events",
    registrationFailed: "Couldn't set up notifications with these choices.",
    reminderTitles: "Show titles in reminders",
    reminderTitlesDetail: "Anyone who sees your lock screen could read a calendar entry's title.",
  },
  channels: { activity: "Activity", reminders: "Reminders" },
};
