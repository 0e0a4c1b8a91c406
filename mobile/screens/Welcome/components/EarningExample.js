import { calculateEarning } from "@kolikry/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Amount } from "../../../components/Amount.js";
import { ListRow } from "../../../components/ListRow.js";
import { COLORS, RADII, SHADOWS, SPACING } from "../../../constants/theme.js";
import { useFormatters } from "../../../hooks/useFormatters.js";

const EXAMPLE_TRIP_METERS = 3600;

/** Illustrates what a typical trip pays, with the real earning formula. */
export function EarningExample() {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();

  return (
    <ListRow
      icon="check-bold"
      tone="success"
      title={t("signIn.welcome.exampleTitle")}
      subtitle={t("signIn.welcome.exampleTrip", { distance: formatDistance(EXAMPLE_TRIP_METERS) })}
      trailing={
        <Amount
          amountGnf={calculateEarning(EXAMPLE_TRIP_METERS)}
          color={COLORS.successText}
          isSigned
        />
      }
      style={styles.card}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    marginBottom: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: COLORS.surface,
    transform: [{ rotate: "-3deg" }],
    ...SHADOWS.floating,
  },
});
