import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

// Longer than a double tap, and shorter than it takes to read a new button.
const TAP_GUARD_DELAY_MS = 600;

/**
 * Blocks touches on `children` for TAP_GUARD_DELAY_MS after `resetKey` changes and, unless
 * `isInitiallyEnabled`, after mounting. Such a touch was aimed at whatever was on screen before.
 */
export function TapGuard({ resetKey, isInitiallyEnabled = false, style, children }) {
  const [enabledKey, setEnabledKey] = useState(isInitiallyEnabled ? resetKey : null);

  useEffect(() => {
    const timeoutId = setTimeout(() => setEnabledKey(resetKey), TAP_GUARD_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [resetKey]);

  return <View style={[style, enabledKey !== resetKey && styles.blocked]}>{children}</View>;
}

const styles = StyleSheet.create({
  blocked: { pointerEvents: "box-only" },
});
