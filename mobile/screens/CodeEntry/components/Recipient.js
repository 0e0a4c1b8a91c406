import { formatPhoneNumber } from "@kolikry/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText.js";
import { Touchable } from "../../../components/Touchable.js";
import { COLORS, SIZES, SPACING } from "../../../constants/theme.js";

export function Recipient({ phone, onEdit }) {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <View accessible style={styles.text}>
        <AppText variant="secondary" color={COLORS.textMuted}>
          {t("signIn.code.sentTo")}
        </AppText>
        <AppText variant="bodyBold">{formatPhoneNumber(phone)}</AppText>
      </View>
      <Touchable
        accessibilityLabel={t("signIn.code.editNumber")}
        onPress={onEdit}
        style={styles.editButton}
      >
        <AppText variant="bodyBold" color={COLORS.brandText}>
          {t("signIn.code.edit")}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  text: { flex: 1 },
  editButton: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    justifyContent: "center",
  },
});
