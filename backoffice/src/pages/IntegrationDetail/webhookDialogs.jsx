// Each dialog calls `onSuccess` with the server's response, which can hold a new `secret`.
import { MAX_WEBHOOK_URL_LENGTH } from "@kolikry/domain";
import { Text, TextInput } from "@mantine/core";
import { useForm } from "@mantine/form";
import { useTranslation } from "react-i18next";
import { api } from "../../api/client.js";
import { ConfirmDialog } from "../../components/ConfirmDialog.jsx";
import { useApiMutation } from "../../hooks/useApiMutation.js";
import { useValidators } from "../../hooks/useValidators.js";

export function WebhookUrlDialog({ merchant, onSuccess, onClose }) {
  const { t } = useTranslation();
  const { createTextValidator } = useValidators();
  const form = useForm({
    initialValues: { url: merchant.webhookUrl ?? "" },
    validate: { url: createTextValidator(MAX_WEBHOOK_URL_LENGTH) },
  });
  const update = useApiMutation(
    (values) => api.put(`/admin/merchants/${merchant.id}/webhook`, values),
    {
      form,
      successMessage: t("integrations.webhook.saved"),
      onSuccess,
    },
  );
  return (
    <ConfirmDialog
      title={t("integrations.webhook.dialogTitle")}
      confirmLabel={t("common.save")}
      mutation={update}
      onConfirm={form.onSubmit((values) => update.mutate(values))}
      onClose={onClose}
    >
      <Text c="dimmed">{t("integrations.webhook.urlHint")}</Text>
      <TextInput
        type="url"
        label={t("integrations.webhook.url")}
        placeholder="https://"
        data-autofocus
        {...form.getInputProps("url")}
      />
    </ConfirmDialog>
  );
}

export function SecretRotationDialog({ merchant, onSuccess, onClose }) {
  const { t } = useTranslation();
  const rotation = useApiMutation(
    () => api.post(`/admin/merchants/${merchant.id}/webhook/secret`),
    {
      isErrorInline: true,
      onSuccess,
    },
  );
  return (
    <ConfirmDialog
      title={t("integrations.webhook.rotate.title")}
      confirmLabel={t("integrations.webhook.rotate.label")}
      mutation={rotation}
      onConfirm={rotation.mutate}
      onClose={onClose}
    >
      <Text c="dimmed">{t("integrations.webhook.rotate.description")}</Text>
    </ConfirmDialog>
  );
}

export function WebhookRemovalDialog({ merchant, onSuccess, onClose }) {
  const { t } = useTranslation();
  const removal = useApiMutation(() => api.delete(`/admin/merchants/${merchant.id}/webhook`), {
    successMessage: t("integrations.webhook.remove.success"),
    isErrorInline: true,
    onSuccess,
  });
  return (
    <ConfirmDialog
      title={t("integrations.webhook.remove.title")}
      confirmLabel={t("integrations.webhook.remove.label")}
      isDanger
      mutation={removal}
      onConfirm={removal.mutate}
      onClose={onClose}
    >
      <Text c="dimmed">{t("integrations.webhook.remove.description")}</Text>
    </ConfirmDialog>
  );
}
