import { OFFER_TIMEOUT_MS, SECOND_MS } from "@kolikry/domain";
import { useTranslation } from "react-i18next";
import { Animated, Easing, StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText.js";
import { COLORS, TONES } from "../../../constants/theme.js";
import { useAnimatedNumber } from "../../../hooks/useAnimatedNumber.js";
import { useCountdown } from "../../../hooks/useCountdown.js";

const URGENT_SECONDS = 10;
const TOTAL_SECONDS = OFFER_TIMEOUT_MS / SECOND_MS;
const RADIUS = 30;
const DIAMETER = 2 * RADIUS;

/**
 * Draws up to 180° clockwise from the top, as `seconds` runs through `inputRange`. The native driver
 * cannot animate an arc's length, so a half ring rotates into a clipping window instead.
 */
function HalfArc({ seconds, inputRange, color }) {
  const rotate = seconds.interpolate({
    inputRange,
    outputRange: ["-180deg", "0deg"],
    extrapolate: "clamp",
  });

  return (
    <View style={styles.rightHalf}>
      <Animated.View style={[styles.square, { transform: [{ rotate }] }]}>
        <View style={styles.rightHalf}>
          <View style={[styles.square, styles.ring, { borderColor: color }]} />
        </View>
      </Animated.View>
    </View>
  );
}

/** Holds the countdown's state, so that a tick re-renders nothing else. */
export function CountdownRing({ deadlineMs }) {
  const { t } = useTranslation();
  const remainingSeconds = useCountdown(deadlineMs);
  const seconds = useAnimatedNumber(remainingSeconds - 1, {
    durationMs: SECOND_MS,
    easing: Easing.linear,
    initialValue: remainingSeconds,
  });
  const isUrgent = remainingSeconds <= URGENT_SECONDS;
  const arcColor = isUrgent ? COLORS.dangerText : COLORS.brand;

  return (
    <View
      accessible
      role="timer"
      accessibilityLabel={t("offer.remainingTime", { count: remainingSeconds })}
      style={styles.countdown}
    >
      <View style={[styles.square, styles.ring, isUrgent && styles.urgentRing]} />
      <HalfArc seconds={seconds} inputRange={[0, TOTAL_SECONDS / 2]} color={arcColor} />
      <View style={[styles.square, styles.upsideDown]}>
        <HalfArc
          seconds={seconds}
          inputRange={[TOTAL_SECONDS / 2, TOTAL_SECONDS]}
          color={arcColor}
        />
      </View>
      <AppText
        variant={isUrgent ? "subtitle" : "heading"}
        color={isUrgent ? COLORS.dangerText : COLORS.text}
      >
        {remainingSeconds}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { width: DIAMETER, height: DIAMETER, alignItems: "center", justifyContent: "center" },
  square: { position: "absolute", top: 0, right: 0, width: DIAMETER, height: DIAMETER },
  rightHalf: {
    position: "absolute",
    top: 0,
    right: 0,
    width: RADIUS,
    height: DIAMETER,
    overflow: "hidden",
  },
  ring: { borderWidth: 5, borderRadius: RADIUS, borderColor: COLORS.border },
  urgentRing: { borderColor: TONES.danger.borderColor, backgroundColor: COLORS.dangerTint },
  upsideDown: { transform: [{ rotate: "180deg" }] },
});
