import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { ScreenArea } from "../components/ScreenArea.js";
import { COLORS } from "../constants/theme.js";
import { useSession } from "../hooks/useSession.js";
import { CourierNavigator } from "./CourierNavigator.js";
import { SignInNavigator } from "./SignInNavigator.js";

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: COLORS.background },
};

export function RootNavigator() {
  const { status } = useSession();

  // The key discards the navigation state when a session starts or ends.
  return (
    <ScreenArea>
      <NavigationContainer key={status} theme={THEME}>
        {status === "signed_in" ? <CourierNavigator /> : <SignInNavigator />}
      </NavigationContainer>
    </ScreenArea>
  );
}
