import { useMemo } from "react";
import { KeyboardAvoidingView, StyleSheet } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { COLORS } from "../constants/theme.js";
import { useConnectivity } from "../hooks/useConnectivity.js";
import { useIsKeyboardVisible } from "../hooks/useIsKeyboardVisible.js";
import { ConnectivityBanner } from "./ConnectivityBanner.js";

/**
 * Lays out the screens between the connectivity banner and the keyboard. Each of the two covers
 * a system bar while it shows, so the screens receive an inset of 0 on that side.
 */
export function ScreenArea({ children }) {
  const windowInsets = useSafeAreaInsets();
  const { isConnected, queuedStepCount } = useConnectivity();
  const isKeyboardVisible = useIsKeyboardVisible();
  const screenInsets = useMemo(
    () => ({
      ...windowInsets,
      top: isConnected ? windowInsets.top : 0,
      bottom: isKeyboardVisible ? 0 : windowInsets.bottom,
    }),
    [windowInsets, isConnected, isKeyboardVisible],
  );

  // An edge-to-edge Android window is not resized for the keyboard, so it needs padding as iOS does.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.area}>
      {!isConnected && <ConnectivityBanner queuedStepCount={queuedStepCount} />}
      <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, backgroundColor: COLORS.background },
});
