import { useEffect, useState } from "react";
import { Animated } from "react-native";
import { COLORS } from "../constants/theme.js";
import { useReducedMotion } from "../hooks/useReducedMotion.js";

const PULSE_DURATION_MS = 1400;

export function Skeleton({ width = "100%", height = 14, radius = 7, isOnDark = false, style }) {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const animation = Animated.loop(
      Animated.timing(progress, { toValue: 1, duration: PULSE_DURATION_MS, useNativeDriver: true }),
    );
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, progress]);

  const opacity = progress.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.5, 1] });
  const backgroundColor = isOnDark ? COLORS.surfaceOnDark : COLORS.border;

  return (
    <Animated.View
      style={[{ width, height, borderRadius: radius, backgroundColor, opacity }, style]}
    />
  );
}
