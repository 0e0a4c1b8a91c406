import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Amount } from "../../../components/Amount.js";
import { Badge } from "../../../components/Badge.js";
import { ListRow } from "../../../components/ListRow.js";
import { ROUTES } from "../../../constants/routes.js";
import { useFormatters } from "../../../hooks/useFormatters.js";

export const DeliveryRow = memo(function DeliveryRow({ delivery }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance, formatTime } = useFormatters();
  const time = formatTime(delivery.endedAt);
  const openDetail = () => navigation.navigate(ROUTES.deliveryDetail, { deliveryId: delivery.id });

  if (delivery.state === "cancelled") {
    return (
      <ListRow
        icon="close"
        tone="danger"
        title={delivery.merchantName}
        maxTitleLineCount={2}
        subtitle={`${time} · ${t(`delivery.reasons.${delivery.cancelReason}`)}`}
        trailing={<Badge label={t("history.cancelled")} tone="danger" />}
        onPress={openDetail}
      />
    );
  }
  return (
    <ListRow
      icon="check"
      tone="success"
      title={delivery.merchantName}
      maxTitleLineCount={2}
      subtitle={`${time} · ${formatDistance(delivery.tripMeters)}`}
      trailing={<Amount amountGnf={delivery.earningGnf} hasCurrency={false} />}
      onPress={openDetail}
    />
  );
});
