import { useEffect, useState } from "react";
import { Animated } from "react-native";
import { useReducedMotion } from "./useReducedMotion.js";

/** Returns a value that follows `target` over `durationMs`, or at once under "reduce motion". */
export function useAnimatedNumber(target, { durationMs, easing, initialValue = target }) {
  const duration = useReducedMotion() ? 0 : durationMs;
  const [value] = useState(() => new Animated.Value(initialValue));

  useEffect(() => {
    const animation = Animated.timing(value, {
      toValue: target,
      duration,
      easing,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [duration, easing, target, value]);

  return value;
}
