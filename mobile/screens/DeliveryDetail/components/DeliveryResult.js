import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Amount } from "../../../components/Amount.js";
import { AppText } from "../../../components/AppText.js";
import { COLORS } from "../../../constants/theme.js";
import { useFormatters } from "../../../hooks/useFormatters.js";

/** What `delivery` earned and when it ended, for a dark header. */
export function DeliveryResult({ delivery }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();

  return (
    <View accessible>
      {delivery.state === "delivered" ? (
        <Amount
          amountGnf={delivery.earningGnf}
          isSigned
          variant="amount"
          color={COLORS.textOnDark}
          align="center"
        />
      ) : (
        <AppText variant="title" color={COLORS.textOnDark} align="center">
          {t("history.detail.noEarning")}
        </AppText>
      )}
      <AppText variant="secondary" color={COLORS.textMutedOnDark} align="center">
        {formatDateTime(delivery.endedAt)}
      </AppText>
    </View>
  );
}
