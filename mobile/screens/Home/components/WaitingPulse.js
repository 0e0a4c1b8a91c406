import { Animated, StyleSheet, View } from "react-native";
import { COLORS } from "../../../constants/theme.js";
import { useAnimationLoop } from "../../../hooks/useAnimationLoop.js";

const PULSE_DURATION_MS = 2400;
const HALO_SIZE = 120;
const WAVE_SIZE = 240;
// The pulse lies over the map, so its centre is open to leave the courier's marker untinted.
const HOLE_SIZE = 24;
const REDUCED_MOTION_PROGRESS = new Animated.Value(0.6);

/** A wave that spreads from the centre of the map area that `padding` leaves visible. */
export function WaitingPulse({ padding }) {
  const progress = useAnimationLoop(PULSE_DURATION_MS) ?? REDUCED_MOTION_PROGRESS;
  const opacity = progress.interpolate({
    inputRange: [0, 0.2, 0.6, 1],
    outputRange: [0, 0.14, 0.1, 0],
  });
  const scale = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [HALO_SIZE / WAVE_SIZE, 1],
  });

  return (
    <View style={[styles.area, padding]}>
      <Animated.View style={[styles.circle, styles.wave, { opacity, transform: [{ scale }] }]} />
      <View style={[styles.circle, styles.halo]} />
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    ...StyleSheet.absoluteFill,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
  circle: { position: "absolute", borderColor: COLORS.brand },
  wave: {
    width: WAVE_SIZE,
    height: WAVE_SIZE,
    borderRadius: WAVE_SIZE / 2,
    borderWidth: (WAVE_SIZE - HOLE_SIZE) / 2,
  },
  halo: {
    width: HALO_SIZE,
    height: HALO_SIZE,
    borderRadius: HALO_SIZE / 2,
    borderWidth: (HALO_SIZE - HOLE_SIZE) / 2,
    opacity: 0.1,
  },
});
