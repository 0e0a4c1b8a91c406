import { Animated, StyleSheet, View } from "react-native";
import { COLORS } from "../../../constants/theme.js";
import { useAnimationLoop } from "../../../hooks/useAnimationLoop.js";

const SWEEP_DURATION_MS = 3000;
const BAR_HEIGHT = 4;
const SEGMENT_WIDTH = 96;
const MAX_OFFSET = 130;

export function WaitingBar() {
  const progress = useAnimationLoop(SWEEP_DURATION_MS);
  const translateX =
    progress?.interpolate({
      inputRange: [0, 0.25, 0.75, 1],
      outputRange: [0, MAX_OFFSET, -MAX_OFFSET, 0],
    }) ?? 0;

  return (
    <View style={styles.track}>
      <Animated.View style={[styles.segment, { transform: [{ translateX }] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignItems: "center",
    overflow: "hidden",
    borderRadius: BAR_HEIGHT / 2,
    backgroundColor: COLORS.background,
  },
  segment: {
    width: SEGMENT_WIDTH,
    height: BAR_HEIGHT,
    borderRadius: BAR_HEIGHT / 2,
    backgroundColor: COLORS.brand,
  },
});
