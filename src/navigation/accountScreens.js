import DeleteAccountScreen from "../screens/DeleteAccountScreen";
import PasskeysScreen from "../screens/PasskeysScreen";
import SettingsScreen from "../screens/SettingsScreen";

export const accountScreens = [
  { name: "Settings", component: SettingsScreen },
  { name: "Passkeys", component: PasskeysScreen },
  { name: "DeleteAccount", component: DeleteAccountScreen },
];
