import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText.js";
import { Icon } from "../../../components/Icon.js";
import { COLORS, RADII, SPACING } from "../../../constants/theme.js";

/** The order reference and parcel description, in a size that the merchant can read too. */
export function ParcelCard({ delivery: { orderReference, parcelDescription } }) {
  const { t } = useTranslation();

  return (
    <View accessible style={styles.card}>
      <Icon name="package-variant-closed" size={32} color={COLORS.brandText} />
      <View style={styles.text}>
        <AppText variant="label" color={COLORS.brandText}>
          {t("delivery.askForParcel")}
        </AppText>
        <AppText variant="subtitle">
          {orderReference
            ? t("delivery.order", { reference: orderReference })
            : t("delivery.defaultParcel")}
        </AppText>
        {Boolean(parcelDescription) && <AppText variant="secondary">{parcelDescription}</AppText>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.option,
    backgroundColor: COLORS.brandTint,
  },
  text: { flex: 1 },
});
