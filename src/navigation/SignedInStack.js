import { createNativeStackNavigator } from "@react-navigation/native-stack";

import SignedInEffects from "../components/app/SignedInEffects";
import { accountScreens } from "./accountScreens";
import BottomTabs from "./BottomTabs";
import { calendarScreens } from "./calendarScreens";
import { composeScreens } from "./composeScreens";
import { feedScreens } from "./feedScreens";
import { moderationScreens } from "./moderationScreens";

const Stack = createNativeStackNavigator();

const SCREENS = [...feedScreens, ...composeScreens, ...calendarScreens, ...moderationScreens, ...accountScreens];

export default function SignedInStack() {
  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={BottomTabs} />
        {SCREENS.map((screen) => (
          <Stack.Screen key={screen.name} {...screen} />
        ))}
      </Stack.Navigator>
      <SignedInEffects />
    </>
  );
}
