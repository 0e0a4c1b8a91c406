import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useConnectivity } from "../hooks/useConnectivity.js";

/** Sets the status bar `style` while the screen is focused. Unfocused screens stay mounted. */
export function ScreenStatusBar({ style }) {
  const isFocused = useIsFocused();
  const { isConnected } = useConnectivity();

  // Without a connection, the dark ConnectivityBanner lies behind the status bar.
  return isFocused ? <StatusBar style={isConnected ? style : "light"} /> : null;
}
