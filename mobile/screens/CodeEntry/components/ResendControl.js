import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText.js";
import { Button } from "../../../components/Button.js";
import { Icon } from "../../../components/Icon.js";
import { COLORS, SIZES } from "../../../constants/theme.js";
import { useCountdown } from "../../../hooks/useCountdown.js";

function formatCountdown(seconds) {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

/** Counts down to `deadlineMs`, then becomes the button that requests another code. */
export function ResendControl({ deadlineMs, ...buttonProps }) {
  const { t } = useTranslation();
  const remainingSeconds = useCountdown(deadlineMs);

  if (remainingSeconds === 0) {
    return <Button label={t("signIn.code.resend")} icon="refresh" {...buttonProps} />;
  }

  return (
    <View style={styles.countdown}>
      <Icon name="timer-outline" size={18} color={COLORS.textMuted} />
      <AppText color={COLORS.textMuted} style={styles.text}>
        {t("signIn.code.resendIn")}{" "}
        <AppText variant="bodyBold">{formatCountdown(remainingSeconds)}</AppText>
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: {
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
  },
  text: { flexShrink: 1, fontVariant: ["tabular-nums"] },
});
