import { Animated } from "react-native";
import { COLORS } from "../constants/theme.js";
import { useAnimationLoop } from "../hooks/useAnimationLoop.js";

const PULSE_DURATION_MS = 1400;

export function Skeleton({ width = "100%", height = 14, radius = 7, isOnDark = false, style }) {
  const progress = useAnimationLoop(PULSE_DURATION_MS);
  const opacity = progress?.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.5, 1] });
  const backgroundColor = isOnDark ? COLORS.surfaceOnDark : COLORS.border;

  return (
    <Animated.View
      style={[{ width, height, borderRadius: radius, backgroundColor, opacity }, style]}
    />
  );
}
