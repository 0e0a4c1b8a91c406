import { Group } from "@mantine/core";
import { useTranslation } from "react-i18next";
import { StatusBadge } from "./StatusBadge.jsx";

const TONES_BY_STATUS = {
  draft: "neutral",
  pending: "warning",
  approved: "success",
  rejected: "neutral",
  suspended: "danger",
};

export function CourierBadges({ courier: { status, isOnline } }) {
  const { t } = useTranslation();
  return (
    <Group gap={6}>
      <StatusBadge tone={TONES_BY_STATUS[status]}>{t(`couriers.statuses.${status}`)}</StatusBadge>
      {isOnline && <StatusBadge tone="brand">{t("couriers.statuses.online")}</StatusBadge>}
    </Group>
  );
}
