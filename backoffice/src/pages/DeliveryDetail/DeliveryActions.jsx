import { canMarkDelivered, formatGnf } from "@kolikry/domain";
import { Button, Text } from "@mantine/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { api } from "../../api/client.js";
import { ConfirmDialog } from "../../components/ConfirmDialog.jsx";
import { useApiMutation } from "../../hooks/useApiMutation.js";

const REQUESTS_BY_ACTION = {
  cancel: ({ id, courierId }) =>
    api.post(`/admin/deliveries/${id}/cancel`, { expectedCourierId: courierId }),
  deliver: ({ id }) => api.post(`/admin/deliveries/${id}/deliver`),
};

function ActionDialog({ action, delivery, onClose }) {
  const { t } = useTranslation();
  const mutation = useApiMutation(REQUESTS_BY_ACTION[action], {
    isErrorInline: true,
    successMessage: t(`deliveries.${action}.success`),
    onSuccess: onClose,
  });
  const description = t(`deliveries.${action}.description`, {
    context: delivery.courierId ? undefined : "unassigned",
    name: delivery.courierName,
    amount: formatGnf(delivery.earningGnf),
  });
  return (
    <ConfirmDialog
      title={t(`deliveries.${action}.title`)}
      confirmLabel={t(`deliveries.${action}.confirm`)}
      isDanger={action === "cancel"}
      mutation={mutation}
      onConfirm={() => mutation.mutate(delivery)}
      onClose={onClose}
    >
      <Text>{description}</Text>
    </ConfirmDialog>
  );
}

export function DeliveryActions({ delivery }) {
  const { t } = useTranslation();
  // The dialog keeps the delivery that it opened with, so the server can refuse a stale cancellation.
  const [dialogProps, setDialogProps] = useState(null);
  const openDialog = (action) => setDialogProps({ action, delivery });
  const hasCourierAccount = delivery.courierName !== null;
  return (
    <>
      {!delivery.endedAt && (
        <Button variant="default" color="danger" onClick={() => openDialog("cancel")}>
          {t("deliveries.cancel.action")}
        </Button>
      )}
      {canMarkDelivered(delivery) && hasCourierAccount && (
        <Button onClick={() => openDialog("deliver")}>{t("deliveries.deliver.action")}</Button>
      )}
      {dialogProps && <ActionDialog {...dialogProps} onClose={() => setDialogProps(null)} />}
    </>
  );
}
