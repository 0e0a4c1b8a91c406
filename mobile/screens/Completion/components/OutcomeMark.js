import { Animated, Easing, StyleSheet, useWindowDimensions, View } from "react-native";
import { Icon } from "../../../components/Icon.js";
import { useAnimatedNumber } from "../../../hooks/useAnimatedNumber.js";

const ENTER_ANIMATION = { durationMs: 420, easing: Easing.out(Easing.back(2)), initialValue: 0.4 };
const WINDOW_HEIGHT_RATIO = 0.2;
const ICON_RATIO = 0.3;
const DISCS = [
  { ratio: 1, opacity: 0.08 },
  { ratio: 0.78, opacity: 0.16 },
  { ratio: 0.58, opacity: 1 },
];

export function OutcomeMark({ icon, color, iconColor }) {
  const scale = useAnimatedNumber(1, ENTER_ANIMATION);
  const { height, fontScale } = useWindowDimensions();
  // The mark shrinks to leave room for enlarged text.
  const size = (height * WINDOW_HEIGHT_RATIO) / fontScale;

  return (
    <Animated.View style={[styles.mark, { width: size, height: size, transform: [{ scale }] }]}>
      {DISCS.map(({ ratio, opacity }) => (
        <View
          key={ratio}
          style={[
            StyleSheet.absoluteFill,
            {
              borderRadius: size / 2,
              backgroundColor: color,
              opacity,
              transform: [{ scale: ratio }],
            },
          ]}
        />
      ))}
      <Icon name={icon} size={size * ICON_RATIO} color={iconColor} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: "center", justifyContent: "center" },
});
