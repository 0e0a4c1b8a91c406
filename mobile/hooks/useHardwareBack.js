import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { BackHandler } from "react-native";

/** Calls `handler` on Android's back button while the screen is focused. True consumes the press. */
export function useHardwareBack(handler) {
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", handler);
    return () => subscription.remove();
  }, [isFocused, handler]);
}
