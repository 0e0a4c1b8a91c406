import { createStackNavigator } from "@react-navigation/stack";
import { ROUTES } from "../constants/routes.js";
import { CodeEntryScreen } from "../screens/CodeEntry/index.js";
import { PhoneEntryScreen } from "../screens/PhoneEntry/index.js";
import { WelcomeScreen } from "../screens/Welcome/index.js";
import { useStackOptions } from "./useStackOptions.js";

const Stack = createStackNavigator();

export function SignInNavigator() {
  const screenOptions = useStackOptions();

  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name={ROUTES.welcome} component={WelcomeScreen} />
      <Stack.Screen name={ROUTES.phoneEntry} component={PhoneEntryScreen} />
      <Stack.Screen name={ROUTES.codeEntry} component={CodeEntryScreen} />
    </Stack.Navigator>
  );
}
