import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { COLORS, SPACING } from "../constants/theme.js";
import { AppText } from "./AppText.js";

const DOT_SIZE = 12;

/** The pickup and drop-off of `delivery`. Addresses wrap and are never truncated. */
export function RouteStops({ delivery }) {
  const { t } = useTranslation();

  return (
    <View>
      <View accessible style={styles.stop}>
        <View style={styles.track}>
          <View style={styles.dot} />
          <View style={styles.line} />
        </View>
        <View style={[styles.text, styles.pickupText]}>
          <AppText variant="label" color={COLORS.textMuted}>
            {[t("delivery.pickup"), delivery.parcelDescription].filter(Boolean).join(" · ")}
          </AppText>
          <AppText variant="bodyStrong">{delivery.merchantName}</AppText>
          <AppText variant="secondary" color={COLORS.textMuted}>
            {delivery.pickupAddress}
          </AppText>
        </View>
      </View>
      <View accessible style={styles.stop}>
        <View style={[styles.dot, styles.dropOffDot]} />
        <View style={styles.text}>
          <AppText variant="label" color={COLORS.brandText}>
            {t("delivery.dropOff")}
          </AppText>
          <AppText variant="bodyStrong">{delivery.dropAddress}</AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stop: { flexDirection: "row", gap: SPACING.md },
  track: { alignItems: "center" },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginVertical: SPACING.xxs,
    borderRadius: DOT_SIZE / 2,
    backgroundColor: COLORS.text,
  },
  dropOffDot: { backgroundColor: COLORS.brand },
  line: { flex: 1, width: 2, backgroundColor: COLORS.border },
  text: { flex: 1, gap: SPACING.xxs },
  pickupText: { paddingBottom: SPACING.md },
});
