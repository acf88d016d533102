import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import TabBar from "../components/ui/TabBar";
import { composeTabs } from "./composeScreens";
import { feedTabs } from "./feedScreens";

const Tab = createBottomTabNavigator();

const TABS = [...feedTabs, ...composeTabs];

export default function BottomTabs() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map((tab) => (
        <Tab.Screen key={tab.name} {...tab} />
      ))}
    </Tab.Navigator>
  );
}
