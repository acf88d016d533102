import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useSelector } from "react-redux";

import CreateProfileScreen from "../screens/CreateProfileScreen";
import SignInCodeScreen from "../screens/SignInCodeScreen";
import SignInEmailScreen from "../screens/SignInEmailScreen";
import WelcomeScreen from "../screens/WelcomeScreen";
import { selectToken } from "../store/sessionSlice";

const Stack = createNativeStackNavigator();

export default function OnboardingStack() {
  const hasToken = useSelector(selectToken) !== null;
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {hasToken ? (
        <Stack.Screen name="CreateProfile" component={CreateProfileScreen} />
      ) : (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="SignInEmail" component={SignInEmailScreen} />
          <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
