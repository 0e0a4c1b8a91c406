import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText.js";
import { Icon } from "../../../components/Icon.js";
import { COLORS, SPACING } from "../../../constants/theme.js";

const MARKER_SIZE = 30;

export function StepIndicator({ stepIndex, stepCount }) {
  const { t } = useTranslation();

  return (
    <View
      accessible
      accessibilityLabel={t("application.progress", { step: stepIndex + 1, stepCount })}
      aria-live="polite"
      style={styles.track}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.marker, index === stepIndex && styles.currentMarker]}>
          {index < stepIndex ? (
            <Icon name="check" size={18} color={COLORS.textOnDark} />
          ) : (
            <AppText
              variant="secondaryBold"
              color={index === stepIndex ? COLORS.brandText : COLORS.textOnDark}
            >
              {index + 1}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    gap: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: MARKER_SIZE / 2 + SPACING.xs,
    backgroundColor: COLORS.surfaceOnBrand,
  },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: MARKER_SIZE / 2,
    backgroundColor: COLORS.surfaceOnBrand,
  },
  currentMarker: { backgroundColor: COLORS.surface },
});
