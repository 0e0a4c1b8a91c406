import { useTranslation } from "react-i18next";
import { ActivityIndicator, Animated, StyleSheet } from "react-native";
import { Icon } from "../../../components/Icon.js";
import { Touchable } from "../../../components/Touchable.js";
import { COLORS, SIZES, SPACING } from "../../../constants/theme.js";
import { useAnimatedNumber } from "../../../hooks/useAnimatedNumber.js";

const SLIDE_DURATION_MS = 180;
const TRACK_WIDTH = 80;
const TRACK_HEIGHT = SIZES.touchTarget;
const THUMB_SIZE = TRACK_HEIGHT - 2 * SPACING.xs;

export function OnlineSwitch({ isOnline, isBusy, isDisabled, onToggle }) {
  const { t } = useTranslation();
  const progress = useAnimatedNumber(isOnline ? 1 : 0, { durationMs: SLIDE_DURATION_MS });
  const translateX = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [0, TRACK_WIDTH - TRACK_HEIGHT],
  });

  return (
    <Touchable
      accessibilityRole="switch"
      accessibilityLabel={t("home.switchLabel")}
      aria-busy={isBusy}
      aria-checked={isOnline}
      disabled={isDisabled || isBusy}
      hitSlop={SPACING.sm}
      onPress={onToggle}
      style={[styles.track, isDisabled && styles.disabled]}
    >
      <Animated.View style={[styles.onlineFill, { opacity: progress }]} />
      <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]}>
        {isBusy ? (
          <ActivityIndicator color={COLORS.brand} />
        ) : (
          <Icon name="power" color={isOnline ? COLORS.successText : COLORS.text} />
        )}
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: TRACK_WIDTH,
    height: TRACK_HEIGHT,
    padding: SPACING.xs,
    borderRadius: TRACK_HEIGHT / 2,
    backgroundColor: COLORS.borderStrong,
  },
  disabled: { opacity: 0.4 },
  onlineFill: {
    ...StyleSheet.absoluteFill,
    borderRadius: TRACK_HEIGHT / 2,
    backgroundColor: COLORS.success,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: COLORS.surface,
  },
});
