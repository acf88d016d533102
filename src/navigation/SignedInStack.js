import { createNativeStackNavigator } from "@react-navigation/native-stack";

import SignedInEffects from "../components/app/SignedInEffects";
import CalendarEntryScreen from "../screens/CalendarEntryScreen";
import CalendarScreen from "../screens/CalendarScreen";
import ComposeScreen from "../screens/ComposeScreen";
import DeleteAccountScreen from "../screens/DeleteAccountScreen";
import EditProfileScreen from "../screens/EditProfileScreen";
import EventEditorScreen from "../screens/EventEditorScreen";
import EventScreen from "../screens/EventScreen";
import EventsScreen from "../screens/EventsScreen";
import ModerationScreen from "../screens/ModerationScreen";
import MuteListScreen from "../screens/MuteListScreen";
import NotificationSettingsScreen from "../screens/NotificationSettingsScreen";
import NotificationsScreen from "../screens/NotificationsScreen";
import PasskeysScreen from "../screens/PasskeysScreen";
import PostDetailScreen from "../screens/PostDetailScreen";
import PremiumScreen from "../screens/PremiumScreen";
import SettingsScreen from "../screens/SettingsScreen";
import UserProfileScreen from "../screens/UserProfileScreen";
import BottomTabs from "./BottomTabs";

const Stack = createNativeStackNavigator();

// A native modal presentation would cover the overlay host, which draws sheets and dialogs.
const MODAL_OPTIONS = { animation: "slide_from_bottom" };
// On iOS, a full-screen swipe back would compete with the swipe to the previous month.
const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };

export default function SignedInStack() {
  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={BottomTabs} />
        <Stack.Screen name="PostDetail" component={PostDetailScreen} />
        <Stack.Screen name="UserProfile" component={UserProfileScreen} />
        <Stack.Screen name="EditProfile" component={EditProfileScreen} />
        <Stack.Screen name="Notifications" component={NotificationsScreen} />
        <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
        <Stack.Screen name="Calendar" component={CalendarScreen} options={EDGE_SWIPE_OPTIONS} />
        <Stack.Screen name="Events" component={EventsScreen} />
        <Stack.Screen name="Event" component={EventScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="MuteList" component={MuteListScreen} />
        <Stack.Screen name="Passkeys" component={PasskeysScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen name="Moderation" component={ModerationScreen} />
        <Stack.Group screenOptions={MODAL_OPTIONS}>
          <Stack.Screen name="Compose" component={ComposeScreen} />
          <Stack.Screen name="CalendarEntry" component={CalendarEntryScreen} />
          <Stack.Screen name="EventEditor" component={EventEditorScreen} />
          <Stack.Screen name="Premium" component={PremiumScreen} />
        </Stack.Group>
      </Stack.Navigator>
      <SignedInEffects />
    </>
  );
}
