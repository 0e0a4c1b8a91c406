import { STORED_DELIVERY_FLAGS } from "@kolikry/domain";
import { Button } from "@mantine/core";
import { mdiFlagOutline } from "@mdi/js";
import { useTranslation } from "react-i18next";
import { api } from "../../api/client.js";
import { ActionCard } from "../../components/ActionCard.jsx";
import { useApiMutation } from "../../hooks/useApiMutation.js";

export function FlagCard({ deliveryId, flag }) {
  const { t } = useTranslation();
  const handling = useApiMutation(
    () => api.post(`/admin/deliveries/${deliveryId}/handled-flags`, { flag }),
    {
      successMessage: t("deliveries.handle.success"),
    },
  );
  const handleButton = (
    <Button
      variant="light"
      size="sm"
      loading={handling.isPending}
      onClick={() => handling.mutate()}
    >
      {t("deliveries.handle.action")}
    </Button>
  );
  return (
    <ActionCard
      icon={mdiFlagOutline}
      tone="danger"
      title={t(`deliveries.flags.${flag}.label`)}
      description={t(`deliveries.flags.${flag}.advice`)}
      action={STORED_DELIVERY_FLAGS.includes(flag) && handleButton}
    />
  );
}
