import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { Animated, Easing } from "react-native";
import { useReducedMotion } from "./useReducedMotion.js";

/** Returns a value that runs from 0 to 1 every `durationMs`, or null under "reduce motion". */
export function useAnimationLoop(durationMs) {
  const isMotionReduced = useReducedMotion();
  // Tabs stay mounted, and a native loop on a hidden one would still run on every frame.
  const isFocused = useIsFocused();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isMotionReduced || !isFocused) return undefined;
    // A native loop repeats from its starting value.
    progress.setValue(0);
    const animation = Animated.loop(
      Animated.timing(progress, {
        toValue: 1,
        duration: durationMs,
        easing: Easing.linear,
        useNativeDriver: true,
      }),
    );
    animation.start();
    return () => animation.stop();
  }, [durationMs, isFocused, isMotionReduced, progress]);

  return isMotionReduced ? null : progress;
}
