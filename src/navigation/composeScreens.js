import ComposeScreen from "../screens/ComposeScreen";
import EditProfileScreen from "../screens/EditProfileScreen";
import MuteListScreen from "../screens/MuteListScreen";
import PremiumScreen from "../screens/PremiumScreen";
import ProfileScreen from "../screens/ProfileScreen";
import UserProfileScreen from "../screens/UserProfileScreen";

export const composeTabs = [{ name: "Profile", component: ProfileScreen }];

export const composeScreens = [
  { name: "Compose", component: ComposeScreen, options: { animation: "slide_from_bottom" } },
  { name: "Premium", component: PremiumScreen, options: { animation: "slide_from_bottom" } },
  { name: "UserProfile", component: UserProfileScreen },
  { name: "EditProfile", component: EditProfileScreen },
  { name: "MuteList", component: MuteListScreen },
];
