import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { ErrorBoundary } from "./components/ErrorBoundary.js";
import { FONT_ASSETS } from "./constants/fontAssets.js";
import { OverlayProvider } from "./context/OverlayProvider.js";
import { ServicesProvider } from "./context/ServicesContext.js";
import { useSession } from "./hooks/useSession.js";
import { RootNavigator } from "./navigation/RootNavigator.js";
import { LaunchScreen } from "./screens/Launch/index.js";

SplashScreen.preventAutoHideAsync();

function AppContent() {
  const { status } = useSession();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // After a `fontError`, the system font keeps the app usable.
  const isReady = status !== "loading" && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return <LaunchScreen />;

  return (
    <ErrorBoundary>
      <OverlayProvider>
        <RootNavigator />
      </OverlayProvider>
    </ErrorBoundary>
  );
}

export default function App({ services }) {
  return (
    <ServicesProvider services={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppContent />
      </SafeAreaProvider>
    </ServicesProvider>
  );
}
