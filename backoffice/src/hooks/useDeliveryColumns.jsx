import { formatAmount, formatShortId } from "@kolikry/domain";
import { Text } from "@mantine/core";
import { useTranslation } from "react-i18next";
import { CourierLink } from "../components/CourierLink.jsx";
import { DeliveryBadges } from "../components/DeliveryBadges.jsx";
import { RowLink } from "../components/RowLink.jsx";
import { MISSING_VALUE } from "../utils/details.js";
import { useFormatters } from "./useFormatters.js";

export function useDeliveryColumns() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return [
    {
      key: "reference",
      header: t("deliveries.columns.reference"),
      render: ({ id, createdAt }) => (
        <>
          <RowLink to={`/deliveries/${id}`}>{formatShortId(id)}</RowLink>
          <Text size="xs" c="dimmed" w="max-content">
            {formatDateTime(createdAt)}
          </Text>
        </>
      ),
    },
    {
      key: "trip",
      header: t("deliveries.columns.trip"),
      width: "30%",
      render: ({ merchantName, dropAddress }) => (
        <>
          <Text fw={600} lineClamp={1}>
            {merchantName}
          </Text>
          <Text size="xs" c="dimmed" lineClamp={1}>
            {dropAddress}
          </Text>
        </>
      ),
    },
    {
      key: "courier",
      header: t("deliveries.columns.courier"),
      render: ({ courierId, courierName }) =>
        courierId ? <CourierLink courierId={courierId} name={courierName} /> : MISSING_VALUE,
    },
    {
      key: "earning",
      header: t("deliveries.columns.earning"),
      align: "right",
      visibleFrom: "md",
      render: ({ earningGnf, state }) =>
        state === "cancelled" ? MISSING_VALUE : <Text fw={700}>{formatAmount(earningGnf)}</Text>,
    },
    {
      key: "state",
      header: t("deliveries.columns.state"),
      render: ({ state, flags }) => <DeliveryBadges state={state} flags={flags} />,
    },
  ];
}
