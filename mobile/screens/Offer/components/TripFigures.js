import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText.js";
import { COLORS, RADII, SPACING } from "../../../constants/theme.js";
import { useFormatters } from "../../../hooks/useFormatters.js";

export function TripFigures({ offer }) {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormatters();
  const figures = [
    { value: formatDistance(offer.distanceToPickupMeters), label: t("offer.toPickup") },
    { value: formatDistance(offer.delivery.tripMeters), label: t("offer.trip") },
    { value: formatDuration(offer.delivery.tripSeconds), label: t("offer.duration") },
  ];

  return (
    <View style={styles.row}>
      {figures.map(({ value, label }, index) => (
        <View key={label} accessible style={[styles.figure, index > 0 && styles.divided]}>
          <AppText variant="heading" align="center" numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </AppText>
          <AppText variant="caption" color={COLORS.textMuted} align="center">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    paddingVertical: SPACING.sm,
    borderRadius: RADII.option,
    backgroundColor: COLORS.background,
  },
  figure: { flex: 1, paddingHorizontal: SPACING.xxs },
  divided: { borderLeftWidth: 1, borderLeftColor: COLORS.border },
});
