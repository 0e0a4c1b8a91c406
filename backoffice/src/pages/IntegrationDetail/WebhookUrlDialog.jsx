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
