import { Group } from "@mantine/core";
import { useTranslation } from "react-i18next";
import { StatusBadge } from "./StatusBadge.jsx";

const TONES_BY_STATE = {
  open: "warning",
  offered: "warning",
  accepted: "brand",
  at_pickup: "brand",
  picked_up: "brand",
  delivered: "success",
  cancelled: "neutral",
};

export function DeliveryBadges({ state, flags = [] }) {
  const { t } = useTranslation();
  return (
    <Group gap={6}>
      <StatusBadge tone={TONES_BY_STATE[state]}>{t(`deliveries.states.${state}`)}</StatusBadge>
      {flags.map((flag) => (
        <StatusBadge key={flag} tone="danger">
          {t(`deliveries.flags.${flag}.label`)}
        </StatusBadge>
      ))}
    </Group>
  );
}
