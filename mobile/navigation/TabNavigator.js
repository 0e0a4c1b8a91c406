import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { ROUTES } from "../constants/routes.js";
import { HistoryScreen } from "../screens/History/index.js";
import { HomeScreen } from "../screens/Home/index.js";
import { ProfileScreen } from "../screens/Profile/index.js";
import { WalletScreen } from "../screens/Wallet/index.js";
import { FloatingTabBar } from "./FloatingTabBar.js";

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  return (
    <Tab.Navigator
      tabBar={(props) => <FloatingTabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name={ROUTES.home} component={HomeScreen} />
      <Tab.Screen name={ROUTES.history} component={HistoryScreen} />
      <Tab.Screen name={ROUTES.wallet} component={WalletScreen} />
      <Tab.Screen name={ROUTES.profile} component={ProfileScreen} />
    </Tab.Navigator>
  );
}
