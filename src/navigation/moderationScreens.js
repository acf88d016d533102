import EventEditorScreen from "../screens/EventEditorScreen";
import EventScreen from "../screens/EventScreen";
import EventsScreen from "../screens/EventsScreen";
import ModerationScreen from "../screens/ModerationScreen";

export const moderationScreens = [
  { name: "Events", component: EventsScreen },
  { name: "Event", component: EventScreen },
  { name: "EventEditor", component: EventEditorScreen, options: { animation: "slide_from_bottom" } },
  { name: "Moderation", component: ModerationScreen },
];
