import { canMarkDelivered, formatGnf } from "@kolikry/domain";
import { Button } from "@mantine/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { api } from "../../api/client.js";
import { RequestDialog } from "../../components/RequestDialog.jsx";

const REQUESTS_BY_ACTION = {
  cancel: ({ id, courierId }) =>
    api.post(`/admin/deliveries/${id}/cancel`, { expectedCourierId: courierId }),
  deliver: ({ id }) => api.post(`/admin/deliveries/${id}/deliver`),
};

function ActionDialog({ action, delivery, onClose }) {
  return (
    <RequestDialog
      keyPrefix={delivery.courierId ? `deliveries.${action}` : "deliveries.cancelUnassigned"}
      textValues={{ name: delivery.courierName, amount: formatGnf(delivery.earningGnf) }}
      sendRequest={() => REQUESTS_BY_ACTION[action](delivery)}
      isDanger={action === "cancel"}
      onClose={onClose}
    />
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
