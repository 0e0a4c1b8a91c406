import { formatGnf } from "@kolikry/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../constants/theme.js";
import { useFormatters } from "../hooks/useFormatters.js";
import { KeyValueRow } from "./KeyValueRow.js";

/** The two parts of the earning of `delivery`, from its stored amounts and not today's rates. */
export function EarningBreakdown({ delivery }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();

  return (
    <View style={styles.rows}>
      <KeyValueRow label={t("delivery.earning.base")} value={formatGnf(delivery.baseEarningGnf)} />
      <KeyValueRow
        label={t("delivery.earning.trip", { distance: formatDistance(delivery.tripMeters) })}
        value={formatGnf(delivery.earningGnf - delivery.baseEarningGnf)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.md },
});
